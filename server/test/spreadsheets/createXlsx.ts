import writeXlsxFile from 'write-excel-file/node';

/** Builds a workbook from `{ sheetName: rows }`. A cell is a value or a write-excel-file cell. */
export function createXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}
