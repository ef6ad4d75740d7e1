import sharp from 'sharp';

import { renderPageImages, type PageImage } from '../../pdf/pageImages';
import type { OutputPreview } from '../schemas';
import { PDF_CONTENT_TYPE, PNG_CONTENT_TYPE, renderOutput } from './renderOutput';
import type { RenderedFile, RenderRequest } from './types';

const PAGES_PER_RESPONSE = 3;
const PREVIEW_LONG_EDGE = 1754;
const MAX_TEXT_LENGTH = 20_000;

function toPreviewPage(image: PageImage, contentType: string): OutputPreview['pages'][number] {
  const uri = `data:${contentType};base64,${Buffer.from(image.content).toString('base64')}`;
  return { width: image.width, height: image.height, uri };
}

async function readPng({ content }: RenderedFile): Promise<PageImage> {
  const { width, height } = await sharp(content).metadata();
  return { width, height, content };
}

/** Returns a few pages of rendered files as images, or the start of a text file. */
export async function previewFiles(input: {
  files: RenderedFile[];
  firstPageIndex: number;
}): Promise<OutputPreview> {
  const { files, firstPageIndex } = input;
  const [{ contentType, content }] = files;
  if (contentType === PDF_CONTENT_TYPE) {
    const { pageCount, images } = await renderPageImages({
      pdfBytes: content,
      format: 'jpeg',
      longEdge: PREVIEW_LONG_EDGE,
      firstPageIndex,
      maxPageCount: PAGES_PER_RESPONSE,
    });
    const pages = images.map(image => toPreviewPage(image, 'image/jpeg'));
    return { pageCount, pages, text: null, isTextTruncated: false };
  }
  if (contentType === PNG_CONTENT_TYPE) {
    const pageFiles = files.slice(firstPageIndex, firstPageIndex + PAGES_PER_RESPONSE);
    const images = await Promise.all(pageFiles.map(readPng));
    const pages = images.map(image => toPreviewPage(image, contentType));
    return { pageCount: files.length, pages, text: null, isTextTruncated: false };
  }
  const text = new TextDecoder().decode(content);
  const isTextTruncated = text.length > MAX_TEXT_LENGTH;
  return { pageCount: 0, pages: [], text: text.slice(0, MAX_TEXT_LENGTH), isTextTruncated };
}

export async function renderPreview(input: {
  request: RenderRequest;
  firstPageIndex: number;
}): Promise<OutputPreview> {
  const { request, firstPageIndex } = input;
  // An image output has the pages of the PDF, and only the requested ones need rasterising.
  const kind = request.format.kind === 'image' ? 'pdf' : request.format.kind;
  const files = await renderOutput({ ...request, format: { ...request.format, kind } });
  return previewFiles({ files, firstPageIndex });
}
