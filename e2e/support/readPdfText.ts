import { SERVER_DIRECTORY } from '../../dev/stack/paths';

/** Extracts the text of every page, with the PDF library of the server. */
export async function readPdfText(pdf: Uint8Array): Promise<string> {
  const { PDFiumLibrary } = require(
    require.resolve('@hyzyla/pdfium', { paths: [SERVER_DIRECTORY] }),
  );
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(pdf);
    return [...document.pages()].map(page => page.getText()).join('\n');
  } finally {
    library.destroy();
  }
}
