import { PDFDocument, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import { LIMITS } from '@triplicate/form-engine';
import { ApiError, UnprocessableError } from '../http/errors';
import { renderPageImages } from '../pdf/pageImages';
import { getVisibleBox } from '../pdf/visibleBox';
import { readAnnotations, type PageAnnotation } from './annotations';
import { convertImageToPdf } from './convertImageToPdf';
import { copyPages } from './copyPages';
import { flattenPage } from './flattenPage';
import { checkEmbeddedImageSizes } from './imageLimit';
import { toPageRect } from './pageGeometry';
import { countOmissions, readFields } from './readFields';
import type { ImportedPage, Omissions } from './schemas';

const PAGE_IMAGE_LONG_EDGE = 2200;
/** A PDF's header may follow other bytes within this distance. */
const HEADER_BYTE_COUNT = 1024;
const IMAGE_SIGNATURES = ['\xff\xd8\xff', '\x89PNG'];

export interface DocumentImport {
  pdfBytes: Uint8Array;
  pageImages: Uint8Array[];
  pages: ImportedPage[];
  omissions: Omissions;
}

async function loadPdf(bytes: Buffer): Promise<PDFDocument> {
  const document = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  if (document.isEncrypted) {
    throw new UnprocessableError('documentEncrypted', 'The PDF is encrypted');
  }
  if (document.catalog.lookup(PDFName.of('NeedsRendering'))?.toString() === 'true') {
    throw new UnprocessableError('documentDynamic', 'The PDF is a dynamic XFA form without pages');
  }
  const pageCount = document.getPageCount();
  if (pageCount > LIMITS.importedPdfPages) {
    const message = `pageCount ${pageCount} exceeds ${LIMITS.importedPdfPages}`;
    throw new UnprocessableError('tooManyPages', message, { pageCount });
  }
  if (pageCount === 0 || !bytes.includes('%%EOF')) {
    throw new Error('The PDF is truncated or has no pages');
  }
  checkEmbeddedImageSizes(document);
  return document;
}

function loadDocument(bytes: Buffer): Promise<PDFDocument> {
  const header = bytes.toString('latin1', 0, HEADER_BYTE_COUNT);
  if (IMAGE_SIGNATURES.some(signature => header.startsWith(signature))) {
    return convertImageToPdf(bytes);
  }
  if (header.includes('%PDF-')) {
    return loadPdf(bytes);
  }
  throw new UnprocessableError('documentUnsupported', 'The file is not a PDF, JPEG or PNG');
}

function readPage(page: PDFPage, annotations: PageAnnotation[]): ImportedPage {
  const pageRect = toPageRect(page, getVisibleBox(page));
  if (!pageRect) {
    throw new Error('A page has no visible area');
  }
  return { width: pageRect.width, height: pageRect.height, fields: readFields(page, annotations) };
}

async function convertDocument(bytes: Buffer): Promise<DocumentImport> {
  const document = await loadDocument(bytes);
  const annotatedPages = document
    .getPages()
    .map(page => ({ page, annotations: readAnnotations(page) }));
  const pages = annotatedPages.map(({ page, annotations }) => readPage(page, annotations));
  const fieldCount = pages.flatMap(page => page.fields).length;
  if (fieldCount > LIMITS.templateFields) {
    const message = `fieldCount ${fieldCount} exceeds ${LIMITS.templateFields}`;
    throw new UnprocessableError('tooManyFields', message, { fieldCount });
  }
  const omissions = countOmissions(annotatedPages.flatMap(({ annotations }) => annotations));
  annotatedPages.forEach(({ page, annotations }) => flattenPage(page, annotations));
  const pdfBytes = await copyPages(document, document.getPageIndices());
  const { images } = await renderPageImages({
    pdfBytes,
    format: 'jpeg',
    longEdge: PAGE_IMAGE_LONG_EDGE,
  });
  return { pdfBytes, pageImages: images.map(image => image.content), pages, omissions };
}

/** Converts a PDF, photo or scan into blank pages and their fields. Runs in a worker process. */
export async function importDocument(bytes: Uint8Array): Promise<DocumentImport> {
  try {
    return await convertDocument(Buffer.from(bytes));
  } catch (error) {
    // The parsers report malformed input with many error types.
    throw error instanceof ApiError
      ? error
      : new UnprocessableError('documentDamaged', `The file cannot be read: ${String(error)}`);
  }
}
