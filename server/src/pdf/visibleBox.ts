import type { PDFPage } from '@cantoo/pdf-lib';

/** A rectangle in PDF user space, whose origin is at the bottom left. */
export interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** A PDF may give any two opposite corners, so `width` and `height` can be negative. */
export function toBox({ x, y, width, height }: ReturnType<PDFPage['getCropBox']>): Box {
  return {
    left: Math.min(x, x + width),
    bottom: Math.min(y, y + height),
    right: Math.max(x, x + width),
    top: Math.max(y, y + height),
  };
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    bottom: Math.max(first.bottom, second.bottom),
    right: Math.min(first.right, second.right),
    top: Math.min(first.top, second.top),
  };
}

/** A viewer displays the intersection of the crop box and the media box. */
export function getVisibleBox(page: PDFPage): Box {
  return intersectBoxes(toBox(page.getCropBox()), toBox(page.getMediaBox()));
}

/** Returns the page's clockwise rotation from 0 to 359 degrees. */
export function getPageAngle(page: PDFPage): number {
  return ((page.getRotation().angle % 360) + 360) % 360;
}
