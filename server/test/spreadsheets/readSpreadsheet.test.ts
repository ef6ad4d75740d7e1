import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { getCellText } from '../../src/spreadsheets/cells';
import { readSpreadsheet } from '../../src/spreadsheets/readSpreadsheet';
import { createXlsx } from './createXlsx';

async function readTexts(content, options = {}) {
  const { headers, rows } = await readSpreadsheet({ bytes: Buffer.from(content), ...options });
  return [headers, ...rows.map(row => row.cells.map(getCellText))];
}

async function createXlsxWithSheetData(sheetDataXml) {
  const parts = unzipSync(await createXlsx({ Parts: [['Code']] }));
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[path]).replace('</sheetData>', `${sheetDataXml}</sheetData>`);
  return zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 });
}

const EXPECTED_TABLE = [
  ['Code', 'Customer', 'Town'],
  ['007', 'Café Müller', 'Leeds'],
  ['012', 'Oak, Ash & Co', 'York'],
];
const CLEAN_CSV = 'Code,Customer,Town\n007,Café Müller,Leeds\n012,"Oak, Ash & Co",York\n';
const SEMICOLON_CSV = 'Code;Customer;Town\n007;Café Müller;Leeds\n012;Oak, Ash & Co;York\n';

describe('CSV', () => {
  test.each([
    ['commas', CLEAN_CSV],
    ['semicolons', SEMICOLON_CSV],
    ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
    ['a delimiter declaration', `sep=;\r\n${SEMICOLON_CSV}`],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['a title row', `Customers, March\n\n${SEMICOLON_CSV}`],
    ['a title row padded with delimiters', `Customers;;\n;;\n${SEMICOLON_CSV}`],
    ['export details above the header', `Exported by;Ann\nDate;2027-03-01\n${SEMICOLON_CSV}`],
    ['empty rows', `${CLEAN_CSV.replace('012', '\n,,\n012')},,\n\n`],
    ['a trailing delimiter', SEMICOLON_CSV.replaceAll('\n', ';\n')],
    ['spaces around values', SEMICOLON_CSV.replaceAll(';', ' ; ')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00a0')],
    ['Markdown fences', `\`\`\`csv\n${SEMICOLON_CSV}\`\`\`\n`],
    ['a totals row', `${CLEAN_CSV}Total,,2\n`],
  ])('reads a file with %s', async (_name, content) => {
    expect(await readTexts(content)).toEqual(EXPECTED_TABLE);
  });

  test('numbers rows as a spreadsheet application does', async () => {
    const { rows } = await readSpreadsheet({ bytes: Buffer.from('Title\n\nA,B\n"x\ny",1\n\nz,2') });

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test('keeps a quotation mark inside an unquoted value', async () => {
    expect(await readTexts('Part,Qty\n5" pipe,2')).toEqual([
      ['Part', 'Qty'],
      ['5" pipe', '2'],
    ]);
  });

  test('gives unnamed and repeated columns unique names', async () => {
    const [headers] = await readTexts('Name,,name,Town\na,b,c,d');

    expect(headers).toEqual(['Name', 'Column B', 'name (C)', 'Town']);
  });

  test('uses the header row that the caller selects', async () => {
    expect(await readTexts('From,Ann\nCode,Town\n1,York', { headerRowNumber: 2 })).toEqual([
      ['Code', 'Town'],
      ['1', 'York'],
    ]);
  });

  test('refuses a row that an unquoted delimiter has shifted', async () => {
    await expect(readTexts('Part,Price\nValve,12\nPipe,3,50\nTap,4')).rejects.toMatchObject({
      code: 'spreadsheetRowTooLong',
      details: { rowNumber: 3 },
    });
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(readTexts('Part,Qty\nValve,1\n"Pipe,2\nTap,3')).rejects.toMatchObject({
      code: 'spreadsheetUnclosedQuote',
      details: { rowNumber: 3 },
    });
  });

  test('accepts 50,000 rows', async () => {
    expect(await readTexts(`Code\n${'a\n'.repeat(50_000)}`)).toHaveLength(50_001);
  });
});

describe('XLSX', () => {
  test('reads the same table as from CSV', async () => {
    expect(
      await readTexts(await createXlsx({ Customers: [['Customers'], [], ...EXPECTED_TABLE] })),
    ).toEqual(EXPECTED_TABLE);
  });

  test.each([
    ['a date', new Date(Date.UTC(2027, 2, 1)), '2027-03-01'],
    ['a sum with binary rounding error', 0.1 + 0.2, '0.3'],
    ['a small number', 0.0000001, '0.0000001'],
    ['a number formatted with leading zeros', { value: 123, format: '00000' }, '00123'],
    ['a boolean', true, 'TRUE'],
    ['a percentage', { value: 0.07, format: '0%' }, '7%'],
    ['a negative percentage', { value: -0.175, format: '0.0%;[Red]-0.0%' }, '-17.5%'],
    ['a number with a literal percent sign', { value: 20, format: '0\\%' }, '20'],
    ['a number with a unit', { value: 3, format: '0 "odd days"' }, '3'],
  ])('reads %s as it is displayed', async (_name, cell, expectedText) => {
    expect(await readTexts(await createXlsx({ Sheet: [['Value'], [cell]] }))).toEqual([
      ['Value'],
      [expectedText],
    ]);
  });

  test.each([
    'dd/mm/yyyy',
    'yyyymmdd',
    'ddmmmyy',
    'dd.mm.yyy',
    'yyyy-mm-ddThh:mm',
    '[$-F800]dddd\\, mmmm dd\\, yyyy',
  ])('reads a date in the format %s as a date, not as its serial number', async format => {
    const bytes = await createXlsx({ Sheet: [['Value'], [{ value: 46447, format }]] });

    expect(await readTexts(bytes)).toEqual([['Value'], ['2027-03-01']]);
  });

  test('reads the result of a formula in a built-in percentage format', async () => {
    const parts = unzipSync(
      await createXlsxWithSheetData('<row r="2"><c r="A2" s="1"><f>1/5</f><v>0.2</v></c></row>'),
    );
    const styles =
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="9"/></cellXfs></styleSheet>';

    const bytes = zipSync({ ...parts, 'xl/styles.xml': strToU8(styles) });

    expect(await readTexts(bytes)).toEqual([['Code'], ['20%']]);
  });

  test('reads a formula error as its text, not as an empty cell', async () => {
    const bytes = await createXlsxWithSheetData('<row r="2"><c r="A2" t="e"><v>#N/A</v></c></row>');

    expect(await readTexts(bytes)).toEqual([['Code'], ['#N/A']]);
  });

  test('skips a cover sheet', async () => {
    const bytes = await createXlsx({
      Notes: [['Read me'], ['Updated weekly']],
      Customers: EXPECTED_TABLE,
    });

    expect(await readTexts(bytes)).toEqual(EXPECTED_TABLE);
  });

  test('reads the selected sheet', async () => {
    const bytes = await createXlsx({
      Parts: [
        ['Part', 'Qty'],
        ['Valve', 1],
      ],
      Customers: EXPECTED_TABLE,
    });

    expect(await readTexts(bytes, { sheetName: 'Customers' })).toEqual(EXPECTED_TABLE);
  });
});

test.each([
  ['an empty file', 'spreadsheetEmpty', () => ''],
  ['text that is not UTF-8', 'spreadsheetNotUtf8', () => Buffer.from(CLEAN_CSV, 'latin1')],
  ['an XLS workbook', 'spreadsheetLegacyOrEncrypted', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a PDF', 'spreadsheetUnsupported', () => '%PDF-1.7'],
  [
    'an archive without a workbook',
    'spreadsheetUnsupported',
    () => zipSync({ 'content.xml': strToU8('<a/>') }),
  ],
  [
    'a truncated workbook',
    'spreadsheetDamaged',
    async () => (await createXlsx({ Sheet: EXPECTED_TABLE })).subarray(0, 1500),
  ],
  ['50,001 rows', 'spreadsheetTooManyRows', () => `Code\n${'a\n'.repeat(50_001)}`],
  ['201 columns', 'spreadsheetTooManyColumns', () => 'a,'.repeat(200) + 'a'],
  [
    'a value in the last row of a sheet',
    'spreadsheetTooManyRows',
    () => createXlsxWithSheetData('<row r="1048576"><c r="A1048576"><v>1</v></c></row>'),
  ],
  [
    'a value in the last column of a sheet',
    'spreadsheetTooManyColumns',
    () => createXlsxWithSheetData('<row r="2"><c r="XFD2"><v>1</v></c></row>'),
  ],
  [
    'a workbook that decompresses to over 100 MB',
    'spreadsheetTooLarge',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 }),
  ],
])('refuses %s with %s', async (_name, code, createContent) => {
  await expect(readTexts(await createContent())).rejects.toMatchObject({ code });
});
