import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { checkImageSize } from './imageLimit';

const MAX_IMAGE_EDGE = 3000;
/** The long edge of A4, in points. */
const PAGE_LONG_EDGE = 842;

/** Returns a one-page PDF of the upright photo or scan. */
export async function convertImageToPdf(imageBytes: Buffer): Promise<PDFDocument> {
  const { width, height } = await sharp(imageBytes, { limitInputPixels: false }).metadata();
  checkImageSize(width, height);
  const jpegBytes = await sharp(imageBytes)
    .autoOrient()
    .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
  const document = await PDFDocument.create();
  const image = await document.embedJpg(new Uint8Array(jpegBytes));
  const size = image.scaleToFit(PAGE_LONG_EDGE, PAGE_LONG_EDGE);
  document.addPage([size.width, size.height]).drawImage(image, size);
  return document;
}
