import type { AnnotationColor } from '../types';

interface Size {
  width: number;
  height: number;
}

export const ANNOTATION_COLORS: Readonly<Record<AnnotationColor, string>> = {
  red: '#ef4444',
  yellow: '#facc15',
  blue: '#2563eb',
};

export const SIGNATURE_INK_COLOR = '#1a237e';

/** Sizes in pixels of the photo, so that marks look the same on screen and in every output. */
export function getAnnotationSizes(photo: Size): { strokeWidth: number; fontSize: number } {
  const longEdge = Math.max(photo.width, photo.height);
  return { strokeWidth: longEdge / 150, fontSize: longEdge / 24 };
}

/** In the units of the drawing's box. */
export function getSignatureStrokeWidth(drawing: Size): number {
  return Math.max(drawing.width, drawing.height) / 180;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/**
 * Builds a smooth SVG path through `[x0, y0, x1, y1, ...]`. Draw it with round caps, which make a
 * single point a dot.
 */
export function buildStrokePath(points: readonly number[]): string {
  const pointCount = Math.floor(points.length / 2);
  if (pointCount === 0) {
    return '';
  }
  const getX = (index: number): number => points[index * 2] ?? 0;
  const getY = (index: number): number => points[index * 2 + 1] ?? 0;
  const commands = [`M${formatPoint(getX(0), getY(0))}`];
  for (let index = 1; index < pointCount - 1; index += 1) {
    const control = formatPoint(getX(index), getY(index));
    const midX = (getX(index) + getX(index + 1)) / 2;
    const midY = (getY(index) + getY(index + 1)) / 2;
    commands.push(`Q${control} ${formatPoint(midX, midY)}`);
  }
  // Some renderers skip a path of zero length.
  const dotLength = pointCount === 1 ? 0.01 : 0;
  commands.push(`L${formatPoint(getX(pointCount - 1) + dotLength, getY(pointCount - 1))}`);
  return commands.join(' ');
}
