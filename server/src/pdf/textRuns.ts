import createBidi from 'bidi-js';
import type { Font } from 'fontkit';

import { getDefaultFont, selectFont } from './fonts';

/** Text that one font draws from left to right. */
export interface TextRun {
  text: string;
  font: Font;
  /** Whether the text is in a right-to-left script, which fontkit reverses by itself. */
  isReversedByShaper: boolean;
}

interface LogicalRun extends TextRun {
  startIndex: number;
  isRightToLeft: boolean;
}

/** Latin text and common punctuation, which need neither fallback fonts nor reordering. */
const SIMPLE_TEXT = /^[\u0020-\u024f\u2010-\u2022\u2026\u20ac]*$/;
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}\u0640]/u;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return SIMPLE_TEXT.test(text)
    ? [...text]
    : Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

export function isRightToLeftParagraph(text: string): boolean {
  return (
    RIGHT_TO_LEFT_SCRIPT.test(text) && bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1
  );
}

function splitLogicalRuns(text: string, levels: Uint8Array, isBold: boolean): LogicalRun[] {
  const runs: LogicalRun[] = [];
  let index = 0;
  for (const grapheme of splitGraphemes(text)) {
    const font = selectFont(grapheme, isBold);
    const level = levels[index] ?? 0;
    const isReversedByShaper = RIGHT_TO_LEFT_SCRIPT.test(grapheme);
    const run = runs.at(-1);
    if (
      run?.font === font &&
      levels[run.startIndex] === level &&
      run.isReversedByShaper === isReversedByShaper
    ) {
      run.text += grapheme;
    } else {
      const isRightToLeft = level % 2 === 1;
      runs.push({ text: grapheme, font, startIndex: index, isRightToLeft, isReversedByShaper });
    }
    index += grapheme.length;
  }
  return runs;
}

/**
 * fontkit reverses a run according to its script, not its bidi level. The two differ for
 * punctuation between right-to-left words and for Arabic-Indic digits.
 */
function getShaperInput({ text, isRightToLeft, isReversedByShaper }: LogicalRun): string {
  if (isRightToLeft === isReversedByShaper) {
    return text;
  }
  return splitGraphemes(text)
    .map(grapheme => (isRightToLeft && bidi.getMirroredCharacter(grapheme)) || grapheme)
    .reverse()
    .join('');
}

/** Splits one line into runs in visual order, with font fallback and bidi reordering. */
export function getVisualRuns(line: string, isBold: boolean, isRightToLeft: boolean): TextRun[] {
  if (!isRightToLeft && SIMPLE_TEXT.test(line)) {
    return [{ text: line, font: getDefaultFont(isBold), isReversedByShaper: false }];
  }
  const embedding = bidi.getEmbeddingLevels(line, isRightToLeft ? 'rtl' : 'ltr');
  const runsByStartIndex = new Map(
    splitLogicalRuns(line, embedding.levels, isBold).map(run => [run.startIndex, run]),
  );
  return bidi.getReorderedIndices(line, embedding).flatMap(index => {
    const run = runsByStartIndex.get(index);
    return run ? [{ ...run, text: getShaperInput(run) }] : [];
  });
}
