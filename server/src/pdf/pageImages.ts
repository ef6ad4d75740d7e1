import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

import { UnprocessableError } from '../http/errors';

export interface PageImageRequest {
  pdfBytes: Uint8Array;
  format: 'png' | 'jpeg';
  /** The length of each image's longer edge, in pixels. */
  longEdge: number;
  firstPageIndex?: number;
  maxPageCount?: number;
}

export interface PageImage {
  width: number;
  height: number;
  content: Uint8Array;
}

export interface PageImages {
  /** The page count of the whole document. */
  pageCount: number;
  images: PageImage[];
}

let libraryPromise: Promise<PDFiumLibrary> | undefined;

async function renderPages({
  pdfBytes,
  format,
  longEdge,
  firstPageIndex = 0,
  maxPageCount = Infinity,
}: PageImageRequest): Promise<PageImages> {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(pdfBytes);
  try {
    const pageCount = document.getPageCount();
    const endIndex = Math.min(pageCount, firstPageIndex + maxPageCount);
    const images: PageImage[] = [];
    for (let pageIndex = firstPageIndex; pageIndex < endIndex; pageIndex++) {
      const page = document.getPage(pageIndex);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = longEdge / Math.max(originalWidth, originalHeight);
      const { width, height, data } = await page.render({
        width: Math.max(1, Math.round(originalWidth * scale)),
        height: Math.max(1, Math.round(originalHeight * scale)),
        scale: 1,
        render: 'bitmap',
      });
      const bitmap = sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
      const encoder =
        format === 'png' ? bitmap.png() : bitmap.jpeg({ quality: 85, chromaSubsampling: '4:4:4' });
      images.push({ width, height, content: await encoder.toBuffer() });
    }
    return { pageCount, images };
  } finally {
    document.destroy();
  }
}

/** Rasterises pages as displayed, that is, cropped and rotated. */
export async function renderPageImages(request: PageImageRequest): Promise<PageImages> {
  try {
    return await renderPages(request);
  } catch (error) {
    if (error instanceof Error && error.name === 'RuntimeError') {
      // PDFium aborts when an allocation fails, and that instance cannot be used again.
      libraryPromise = undefined;
      throw new UnprocessableError('processingMemoryLimit', `PDFium failed: ${error.message}`);
    }
    throw error;
  }
}
