import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';

import { getVisualRuns, isRightToLeftParagraph, splitGraphemes, type TextRun } from './textRuns';

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  /** By default, a paragraph starts at the side that its direction implies. */
  align?: 'left' | 'center' | 'right';
}

/** Content that is never split across pages. `draw` receives its top-left corner. */
export interface Block {
  height: number;
  draw: (x: number, y: number) => void;
}

export interface TextLine {
  text: string;
  isRightToLeft: boolean;
}

const LINE_HEIGHT_RATIO = 1.35;
const BASELINE_RATIO = 1.03;
/** Absorbs floating-point error when text is wrapped to its own measured width. */
const WIDTH_TOLERANCE = 0.01;

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_RATIO;
}

function setFont(pdf: Pdf, font: Font, size: number): Pdf {
  // pdfkit accepts a parsed fontkit font; @types/pdfkit does not declare that overload.
  return pdf.font(font as unknown as Buffer, size);
}

/** Right-to-left kerning moves glyphs backwards, which makes Chrome copy a word out of order. */
function getShapingOptions(run: TextRun): PDFKit.Mixins.TextOptions {
  // fontkit takes an object to turn a feature off; @types/pdfkit declares only the array form.
  const features = { kern: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];
  return run.isReversedByShaper ? { features } : {};
}

/** Returns the width of `text` on one line, in points. */
export function measureText(pdf: Pdf, text: string, style: TextStyle): number {
  return getVisualRuns(text, style.isBold ?? false, false).reduce(
    (width, run) =>
      width + setFont(pdf, run.font, style.size).widthOfString(run.text, getShapingOptions(run)),
    0,
  );
}

function wrapParagraph(pdf: Pdf, paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const fitsWidth = (width: number): boolean => width <= maxWidth + WIDTH_TOLERANCE;
  if (fitsWidth(measureText(pdf, paragraph, style))) {
    return [paragraph];
  }
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  const spaceWidth = measureText(pdf, ' ', style);
  // Subtracting the trailing spaces avoids shaping each word twice.
  const measureTrimmed = (text: string): number =>
    measureText(pdf, text, style) - (text.length - text.replace(/ +$/, '').length) * spaceWidth;
  for (const { substring: word } of new LineBreaker(paragraph)) {
    for (const segment of fitsWidth(measureTrimmed(word)) ? [word] : splitGraphemes(word)) {
      if (line !== '' && !fitsWidth(lineWidth + measureTrimmed(segment))) {
        lines.push(line);
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureText(pdf, segment, style);
    }
  }
  return [...lines, line];
}

/** Breaks `text` at line feeds, then between words, and inside a word wider than `maxWidth`. */
export function wrapText(pdf: Pdf, text: string, style: TextStyle, maxWidth: number): TextLine[] {
  return text
    .replaceAll('\t', '    ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap(paragraph => {
      const isRightToLeft = isRightToLeftParagraph(paragraph);
      const lines = wrapParagraph(pdf, paragraph, style, maxWidth);
      return lines.map(line => ({ text: line.trimEnd(), isRightToLeft }));
    });
}

/** Returns the first line of `text`, with an ellipsis if more follows. For running headers only. */
export function truncateText(pdf: Pdf, text: string, style: TextStyle, maxWidth: number): string {
  const [firstLine, ...otherLines] = wrapText(pdf, text, style, maxWidth - style.size);
  return `${firstLine?.text ?? ''}${otherLines.length > 0 ? '…' : ''}`;
}

export function createLineBlock(pdf: Pdf, line: TextLine, style: TextStyle, width: number): Block {
  const align = style.align ?? (line.isRightToLeft ? 'right' : 'left');
  return {
    height: getLineHeight(style),
    draw: (x, y) => {
      const freeWidth = align === 'left' ? 0 : width - measureText(pdf, line.text, style);
      let runX = x + (align === 'center' ? freeWidth / 2 : freeWidth);
      pdf.fillColor(style.color);
      for (const run of getVisualRuns(line.text, style.isBold ?? false, line.isRightToLeft)) {
        setFont(pdf, run.font, style.size).text(run.text, runX, y + style.size * BASELINE_RATIO, {
          ...getShapingOptions(run),
          lineBreak: false,
          baseline: 'alphabetic',
        });
        runX = pdf.x;
      }
    },
  };
}

/** Returns one block per line, and none for empty text. */
export function createTextBlocks(pdf: Pdf, text: string, style: TextStyle, width: number): Block[] {
  return text === ''
    ? []
    : wrapText(pdf, text, style, width).map(line => createLineBlock(pdf, line, style, width));
}

export function createSpacerBlock(height: number): Block {
  return { height, draw: () => undefined };
}

export function getBlocksHeight(blocks: Block[]): number {
  return blocks.reduce((height, block) => height + block.height, 0);
}

export function drawBlocks(blocks: Block[], x: number, y: number): void {
  let blockY = y;
  for (const block of blocks) {
    block.draw(x, blockY);
    blockY += block.height;
  }
}
