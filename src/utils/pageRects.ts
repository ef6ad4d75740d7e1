import type { PageRect } from '@triplicate/form-engine';

export interface PageSize {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

/** In points; about the size of a printed tick box. */
const MIN_RECT_EDGE = 6;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function moveRect(rect: PageRect, offset: Offset, page: PageSize): PageRect {
  return {
    ...rect,
    x: clamp(rect.x + offset.x, 0, page.width - rect.width),
    y: clamp(rect.y + offset.y, 0, page.height - rect.height),
  };
}

/** Moves the bottom-right corner by `offset`. */
export function resizeRect(rect: PageRect, offset: Offset, page: PageSize): PageRect {
  return {
    ...rect,
    width: clamp(rect.width + offset.x, MIN_RECT_EDGE, page.width - rect.x),
    height: clamp(rect.height + offset.y, MIN_RECT_EDGE, page.height - rect.y),
  };
}

/** Returns the rectangle between two corners, within the page. */
export function createRect(start: Offset, end: Offset, page: PageSize): PageRect {
  const x = clamp(Math.min(start.x, end.x), 0, page.width - MIN_RECT_EDGE);
  const y = clamp(Math.min(start.y, end.y), 0, page.height - MIN_RECT_EDGE);
  const size = { x: Math.max(start.x, end.x) - x, y: Math.max(start.y, end.y) - y };
  return resizeRect({ x, y, width: 0, height: 0 }, size, page);
}

/** Applies to `rect` the move and resize that turned `source` into `target`. */
export function transformRect(rect: PageRect, source: PageRect, target: PageRect): PageRect {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return {
    x: target.x + (rect.x - source.x) * scaleX,
    y: target.y + (rect.y - source.y) * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

export function areRectsOverlapping(first: PageRect, second: PageRect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

const EMPTY_RECT: PageRect = { x: 0, y: 0, width: 0, height: 0 };
/** In points. Boxes of one printed line rarely start at exactly the same height. */
const LINE_TOLERANCE = 6;

/** Groups items into the lines of the page, from top to bottom and from left to right. */
export function groupIntoLines<Item extends { pageRect?: PageRect }>(items: Item[]): Item[][] {
  const getRect = (item: Item): PageRect => item.pageRect ?? EMPTY_RECT;
  const lines: Item[][] = [];
  for (const item of [...items].sort((first, second) => getRect(first).y - getRect(second).y)) {
    const line = lines.at(-1);
    if (line && getRect(item).y - getRect(line[0]).y <= LINE_TOLERANCE) {
      line.push(item);
    } else {
      lines.push([item]);
    }
  }
  return lines.map(line => line.sort((first, second) => getRect(first).x - getRect(second).x));
}
