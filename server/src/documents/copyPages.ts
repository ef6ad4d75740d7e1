import { PDFDocument } from '@cantoo/pdf-lib';
import { NotFoundError } from '../http/errors';

/** Copying only the pages leaves behind the document's scripts, attachments and field values. */
export async function copyPages(source: PDFDocument, pageIndexes: number[]): Promise<Uint8Array> {
  await source.flush();
  const document = await PDFDocument.create();
  for (const page of await document.copyPages(source, pageIndexes)) {
    document.addPage(page);
  }
  return document.save();
}

/** Returns a PDF of some pages of a stored document. Runs in a worker process. */
export async function extractPages({
  pdfBytes,
  pageIndexes,
}: {
  pdfBytes: Uint8Array;
  pageIndexes: number[];
}): Promise<Uint8Array> {
  const source = await PDFDocument.load(pdfBytes);
  if (Math.max(...pageIndexes) >= source.getPageCount()) {
    throw new NotFoundError(`The document has no pageIndex ${Math.max(...pageIndexes)}`);
  }
  return copyPages(source, pageIndexes);
}
