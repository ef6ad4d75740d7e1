import type { Field, PageRect } from '@triplicate/form-engine';
import type { ViewStyle } from 'react-native';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

const MAX_FONT_SIZE_POINTS = 11;
const FONT_SIZE_PER_BOX_HEIGHT = 0.72;

/** These need more room than a printed box has, so they are listed below the page. */
const LISTED_FIELD_TYPES: Field['type'][] = ['photo', 'gps', 'table'];

export function isFilledOnPage(field: Field): boolean {
  return field.pageRect !== undefined && !LISTED_FIELD_TYPES.includes(field.type);
}

/** Whether each option has a printed box of its own, as radio buttons do. */
export function hasOptionBoxes({
  options = [],
  lookup,
}: Pick<Field, 'options' | 'lookup'>): boolean {
  return !lookup && options.length > 0 && options.every(option => option.pageRect);
}

/** `scale` is screen points per point of the page. */
export function getRectStyle({ x, y, width, height }: PageRect, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

export function getPageFontSize(rect: PageRect, scale: number): number {
  return Math.min(MAX_FONT_SIZE_POINTS, rect.height * FONT_SIZE_PER_BOX_HEIGHT) * scale;
}

/** Returns the scroll offset that keeps the content under `focalOffset` still during a zoom. */
export function getZoomedOffset(offset: number, focalOffset: number, zoomRatio: number): number {
  return Math.max((offset + focalOffset) * zoomRatio - focalOffset, 0);
}
