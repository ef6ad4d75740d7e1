const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photosPerField: 10,
  photoLongEdge: 2048,
  attachmentBytesPerForm: 20 * MEGABYTE,
  /** The part of `attachmentBytesPerForm` that photos may not use. */
  signatureReserveBytes: MEGABYTE,
  templateFields: 5000,
  tableRows: 500,
  expressionLength: 10000,
  expressionDepth: 50,
  inputDigits: 30,
  resultDigits: 60,
  decimals: 20,
  idLength: 100,
  textLength: 20000,
  importedPdfBytes: 25 * MEGABYTE,
  importedPdfPages: 30,
  spreadsheetBytes: 20 * MEGABYTE,
  spreadsheetRows: 50000,
} as const;
