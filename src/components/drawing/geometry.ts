import type { SignatureDrawing } from '@triplicate/form-engine';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Points that are closer on screen than this add size to a stroke but no visible detail. */
const MIN_POINT_DISTANCE = 1.5;
const CROP_MARGIN = 12;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the factor at which `contentSize` just fits inside `availableSize`. */
export function getFitScale(contentSize: Size, availableSize: Size): number {
  return Math.min(
    availableSize.width / contentSize.width,
    availableSize.height / contentSize.height,
  );
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

/** Converts a point on screen to whole content units, clamped to `contentSize`. */
export function toContentPoint(viewPoint: Point, scale: number, contentSize: Size): Point {
  return {
    x: clampNumber(Math.round(viewPoint.x / scale), 0, contentSize.width),
    y: clampNumber(Math.round(viewPoint.y / scale), 0, contentSize.height),
  };
}

/** Returns `points` itself when `point` is too close to the last one at this `scale`. */
export function appendPoint(points: number[], point: Point, scale: number): number[] {
  const [lastX, lastY] = points.slice(-2);
  const isTooClose = Math.hypot(point.x - lastX, point.y - lastY) * scale < MIN_POINT_DISTANCE;
  return isTooClose ? points : [...points, point.x, point.y];
}

function getCropRange(coordinates: number[], minLength: number): { start: number; length: number } {
  const min = coordinates.reduce((a, b) => Math.min(a, b));
  const max = coordinates.reduce((a, b) => Math.max(a, b));
  const length = Math.max(max - min + 2 * CROP_MARGIN, minLength);
  return { start: Math.round((min + max - length) / 2), length };
}

/**
 * Crops the empty margin around non-empty `strokes`, so that they fill their box in the form and
 * in outputs. `minSize` keeps a small mark from being magnified.
 */
export function cropStrokes(strokes: number[][], minSize: Size): SignatureDrawing {
  const coordinates = strokes.flat();
  const horizontal = getCropRange(
    coordinates.filter((_, index) => index % 2 === 0),
    minSize.width,
  );
  const vertical = getCropRange(
    coordinates.filter((_, index) => index % 2 === 1),
    minSize.height,
  );
  return {
    width: horizontal.length,
    height: vertical.length,
    strokes: strokes.map(stroke =>
      stroke.map((value, index) => value - (index % 2 === 0 ? horizontal : vertical).start),
    ),
  };
}
