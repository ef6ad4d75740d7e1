import type { PDFPage } from '@cantoo/pdf-lib';
import type { PageRect } from '@triplicate/form-engine';
import { getPageAngle, getVisibleBox, intersectBoxes, type Box } from '../pdf/visibleBox';

/** Converts `box` to the page as displayed, clipped to it. Null if it lies outside the page. */
export function toPageRect(page: PDFPage, box: Box): PageRect | null {
  const visibleBox = getVisibleBox(page);
  const { left, bottom, right, top } = intersectBoxes(box, visibleBox);
  const [width, height] = [right - left, top - bottom];
  if (!(width > 0 && height > 0)) {
    return null;
  }
  const margins = {
    left: left - visibleBox.left,
    top: visibleBox.top - top,
    right: visibleBox.right - right,
    bottom: bottom - visibleBox.bottom,
  };
  switch (getPageAngle(page)) {
    case 90:
      return { x: margins.bottom, y: margins.left, width: height, height: width };
    case 180:
      return { x: margins.right, y: margins.bottom, width, height };
    case 270:
      return { x: margins.top, y: margins.right, width: height, height: width };
    default:
      return { x: margins.left, y: margins.top, width, height };
  }
}

export function getBoundingRect(rects: PageRect[]): PageRect {
  const x = Math.min(...rects.map(rect => rect.x));
  const y = Math.min(...rects.map(rect => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map(rect => rect.x + rect.width)) - x,
    height: Math.max(...rects.map(rect => rect.y + rect.height)) - y,
  };
}
