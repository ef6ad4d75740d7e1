import { spacing } from '../../config/theme';

/** The line height of a value. With `VALUE_PADDING`, one line is as high as a text box. */
export const VALUE_LINE_HEIGHT = 22;
export const VALUE_PADDING = 1;

/** The widest digit of the system fonts at a value's size; most letters are narrower. */
const CHARACTER_WIDTH = 10;

/** Estimates the width of a box that shows `characterCount` characters on one line. */
export function estimateBoxWidth(characterCount: number): number {
  return characterCount * CHARACTER_WIDTH + 2 * spacing.md;
}
