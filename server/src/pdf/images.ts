import type { Pdf } from './text';

/** An image that pdfkit has parsed, which `pdf.image` accepts in place of bytes. */
export type OpenedImage = Buffer & { width: number; height: number };

/** @types/pdfkit does not declare `openImage`. */
type PdfWithImages = Pdf & { openImage(source: Uint8Array): OpenedImage };

const imagesByPdf = new WeakMap<Pdf, Map<Uint8Array, OpenedImage>>();

/** Parses a PNG or JPEG once per document, so that an image drawn twice is embedded once. */
export function openImage(pdf: Pdf, bytes: Uint8Array): OpenedImage {
  const images = imagesByPdf.get(pdf) ?? new Map<Uint8Array, OpenedImage>();
  const image = images.get(bytes) ?? (pdf as PdfWithImages).openImage(bytes);
  imagesByPdf.set(pdf, images.set(bytes, image));
  return image;
}
