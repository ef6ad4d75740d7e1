import { PDFName, PDFNumber, PDFStream, type PDFDocument } from '@cantoo/pdf-lib';
import { UnprocessableError } from '../http/errors';

const MAX_PIXEL_COUNT = 120_000_000;

export function checkImageSize(width: number, height: number): void {
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `The image of ${width} × ${height} exceeds ${MAX_PIXEL_COUNT} pixels`;
    throw new UnprocessableError('documentTooComplex', message);
  }
}

/** An image can be decoded line by line, which takes a long time and stays within the memory limit. */
export function checkEmbeddedImageSizes({ context }: PDFDocument): void {
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFStream) {
      const [width, height] = ['Width', 'Height'].map(key => object.dict.lookup(PDFName.of(key)));
      if (width instanceof PDFNumber && height instanceof PDFNumber) {
        checkImageSize(width.asNumber(), height.asNumber());
      }
    }
  }
}
