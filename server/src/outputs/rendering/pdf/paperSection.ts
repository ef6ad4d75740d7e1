import type { PageBackground, PageRect, SignatureValue } from '@triplicate/form-engine';

import {
  createLineBlock,
  drawBlocks,
  getLineHeight,
  measureText,
  truncateText,
  wrapText,
  type Pdf,
  type TextLine,
  type TextStyle,
} from '../../../pdf/text';
import { PDF_COLORS } from '../../../pdf/theme';
import type { Answer } from '../resolveForm';
import type { PdfContext } from './context';
import { drawSignature, drawTick } from './drawings';

const FONT_SIZES = [10, 9, 8, 7, 6];
const MIN_FONT_SIZE = FONT_SIZES[FONT_SIZES.length - 1];
const MAX_TICK_SIZE = 14;
const PADDING = 1.5;
/** Text is centred vertically in a low box, and starts this far down in a tall one. */
const MAX_TOP_OFFSET = 4;

const getAnswerStyle = (size: number): TextStyle => ({ size, color: PDF_COLORS.primary });

function insetRect({ x, y, width, height }: PageRect): PageRect {
  return { x: x + PADDING, y, width: Math.max(1, width - 2 * PADDING), height };
}

/** The leading above the first line and below the last one may lie outside the box. */
function getMaxLineCount(rect: PageRect, style: TextStyle): number {
  return Math.floor((rect.height - style.size) / getLineHeight(style)) + 1;
}

function drawLines(pdf: Pdf, lines: TextLine[], style: TextStyle, rect: PageRect): void {
  const freeHeight = rect.height - lines.length * getLineHeight(style);
  const offset = Math.min(freeHeight / 2, MAX_TOP_OFFSET);
  const blocks = lines.map(line => createLineBlock(pdf, line, style, rect.width));
  drawBlocks(blocks, rect.x, rect.y + offset);
}

/** Draws `text` at the largest size that fits `rect`. Returns false if no size does. */
function drawFittedText(pdf: Pdf, text: string, rect: PageRect, canWrap: boolean): boolean {
  for (const size of FONT_SIZES) {
    const style = getAnswerStyle(size);
    const lines = wrapText(pdf, text, style, rect.width);
    if (lines.length <= Math.min(getMaxLineCount(rect, style), canWrap ? Infinity : 1)) {
      drawLines(pdf, lines, style, rect);
      return true;
    }
  }
  return false;
}

/** Draws as much of `text` as fits, then a reference to the note that holds all of it. */
function drawNoteReference(pdf: Pdf, text: string, noteNumber: number, rect: PageRect): void {
  const style = getAnswerStyle(MIN_FONT_SIZE + 1);
  const fullReference = `[see note ${noteNumber}]`;
  const reference =
    measureText(pdf, fullReference, style) <= rect.width ? fullReference : `[${noteNumber}]`;
  const lines = wrapText(pdf, text, style, rect.width);
  const lastIndex = Math.max(0, Math.min(getMaxLineCount(rect, style), lines.length) - 1);
  const freeWidth = rect.width - measureText(pdf, ` ${reference}`, style);
  const lastText =
    text !== '' && freeWidth > 4 * style.size
      ? `${truncateText(pdf, `${lines[lastIndex].text}\n`, style, freeWidth)} ${reference}`
      : reference;
  drawLines(
    pdf,
    [...lines.slice(0, lastIndex), { ...lines[lastIndex], text: lastText }],
    style,
    rect,
  );
}

function drawBoxTick(pdf: Pdf, rect: PageRect): void {
  const size = Math.min(rect.width, rect.height, MAX_TICK_SIZE);
  const x = rect.x + (rect.width - size) / 2;
  const y = rect.y + (rect.height - size) / 2;
  drawTick(pdf, { x, y, width: size, height: size }, PDF_COLORS.primary);
}

/** Returns false, and draws nothing, if the answer needs an added page. */
function drawAnswerOnPage({ flow: { pdf }, attachments }: PdfContext, answer: Answer): boolean {
  const { field, value, text } = answer;
  const selectedOptions = (field.options ?? []).filter(option =>
    [value].flat().includes(option.value),
  );
  if (selectedOptions.length > 0 && selectedOptions.every(option => option.pageRect)) {
    selectedOptions.forEach(option => option.pageRect && drawBoxTick(pdf, option.pageRect));
    return true;
  }
  if (!field.pageRect || field.type === 'photo' || field.type === 'table') {
    return false;
  }
  const rect = insetRect(field.pageRect);
  if (field.type === 'checkbox') {
    if (value === true) {
      drawBoxTick(pdf, field.pageRect);
    }
    return true;
  }
  if (field.type === 'signature') {
    const json = attachments.get((value as SignatureValue).id);
    drawSignature(pdf, json, { ...rect, y: rect.y + 1, height: Math.max(1, rect.height - 2) });
    return true;
  }
  const isNumber =
    field.type === 'number' || (field.type === 'calculated' && !isNaN(Number(value)));
  return drawFittedText(pdf, field.staticText ?? text, rect, !isNumber);
}

/**
 * Adds a page with the answers in their boxes; the original page is placed beneath it later.
 * Appends the answers that need an added page to `notes`.
 */
export function drawPaperSection(
  context: PdfContext,
  page: PageBackground,
  answers: Answer[],
  notes: Answer[],
): void {
  context.flow.addBarePage(page.width, page.height);
  for (const answer of answers) {
    const { field, value, text } = answer;
    if ((value === null && !field.staticText) || drawAnswerOnPage(context, answer)) {
      continue;
    }
    notes.push(answer);
    if (field.pageRect) {
      // The first digits of a number would read as another number, so only text has an excerpt.
      const excerpt = field.type === 'text' ? text : '';
      drawNoteReference(context.flow.pdf, excerpt, notes.length, insetRect(field.pageRect));
    }
  }
}
