import type { PhotoValue, SignatureValue } from '@triplicate/form-engine';

import {
  createSpacerBlock,
  createTextBlocks,
  getLineHeight,
  measureText,
  type Block,
  type TextStyle,
} from '../../../pdf/text';
import { PDF_COLORS, RULE_WIDTH, TEXT_STYLES } from '../../../pdf/theme';
import { formatTimestamp } from '../formatting';
import type { Answer } from '../resolveForm';
import type { PdfContext } from './context';
import { drawPhoto, drawSignature, drawTick } from './drawings';

const THUMBNAIL_HEIGHT = 88;
const PHOTO_GAP = 5;
const SIGNATURE_HEIGHT = 36;
const CHECKBOX_SIZE = 10;
const MIN_WORD_FONT_SIZE = 6.5;

/** Returns one block for each line of photos. */
export function createPhotoBlocks(
  { flow, attachments }: PdfContext,
  photos: PhotoValue[],
  width: number,
  maxPhotoHeight = THUMBNAIL_HEIGHT,
): Block[] {
  const lines: { photo: PhotoValue; x: number; width: number; height: number }[][] = [];
  let nextX = Infinity;
  for (const photo of photos) {
    const scale = Math.min(width / photo.width, maxPhotoHeight / photo.height);
    if (nextX + photo.width * scale > width + 0.01) {
      lines.push([]);
      nextX = 0;
    }
    lines
      .at(-1)
      ?.push({ photo, x: nextX, width: photo.width * scale, height: photo.height * scale });
    nextX += photo.width * scale + PHOTO_GAP;
  }
  return lines.map(line => ({
    height: Math.max(...line.map(item => item.height)) + PHOTO_GAP,
    draw: (x, y) => {
      for (const { photo, ...rect } of line) {
        const position = { x: x + rect.x, y: y + PHOTO_GAP / 2 };
        drawPhoto(flow.pdf, photo, attachments.get(photo.id), { ...rect, ...position });
      }
    },
  }));
}

function createSignatureBlocks(
  { flow, attachments, organisation }: PdfContext,
  signature: SignatureValue,
  width: number,
): Block[] {
  const caption = [signature.signerName, formatTimestamp(signature.signedAt, organisation)]
    .filter(Boolean)
    .join(' · ');
  const drawingBlock: Block = {
    height: SIGNATURE_HEIGHT + 8,
    draw: (x, y) => {
      const rect = { x: x + 2, y: y + 4, width: width - 4, height: SIGNATURE_HEIGHT };
      drawSignature(flow.pdf, attachments.get(signature.id), rect);
    },
  };
  return [drawingBlock, ...createTextBlocks(flow.pdf, caption, TEXT_STYLES.note, width)];
}

function createCheckboxBlock({ flow: { pdf } }: PdfContext, isChecked: boolean): Block {
  const [textBlock] = createTextBlocks(pdf, isChecked ? 'Yes' : 'No', TEXT_STYLES.value, Infinity);
  return {
    height: textBlock.height,
    draw: (x, y) => {
      const rect = { x, y: y + 1.5, width: CHECKBOX_SIZE, height: CHECKBOX_SIZE };
      pdf.roundedRect(rect.x, rect.y, rect.width, rect.height, 2);
      if (isChecked) {
        drawTick(pdf.fill(PDF_COLORS.primary), rect, PDF_COLORS.white);
      } else {
        pdf.lineWidth(RULE_WIDTH).stroke(PDF_COLORS.mutedText);
      }
      textBlock.draw(x + CHECKBOX_SIZE + 5, y);
    },
  };
}

/** A single word, such as a number or an email address, shrinks a little to stay on one line. */
function createValueTextBlocks(
  { flow: { pdf } }: PdfContext,
  text: string,
  style: TextStyle,
  width: number,
): Block[] {
  const fittingSize = /[ \n]/.test(text)
    ? style.size
    : (style.size * width) / measureText(pdf, text, style);
  const size = fittingSize < MIN_WORD_FONT_SIZE ? style.size : Math.min(style.size, fittingSize);
  return createTextBlocks(pdf, text, { ...style, size }, width);
}

function createValueBlocks(context: PdfContext, answer: Answer, width: number): Block[] {
  const { field, value, text } = answer;
  if (field.type === 'checkbox') {
    return [createCheckboxBlock(context, value === true)];
  }
  if (value === null) {
    const height = field.type === 'signature' ? SIGNATURE_HEIGHT : getLineHeight(TEXT_STYLES.value);
    return [createSpacerBlock(height)];
  }
  switch (field.type) {
    case 'photo':
      return createPhotoBlocks(context, value as PhotoValue[], width);
    case 'signature':
      return createSignatureBlocks(context, value as SignatureValue, width);
    case 'calculated':
      return createValueTextBlocks(context, text, TEXT_STYLES.strongValue, width);
    default:
      return createValueTextBlocks(context, text, TEXT_STYLES.value, width);
  }
}

/** Returns the content of a field's box: its label above its value. */
export function createAnswerBlocks(context: PdfContext, answer: Answer, width: number): Block[] {
  const { pdf } = context.flow;
  const { label, staticText } = answer.field;
  if (staticText) {
    return createTextBlocks(pdf, staticText, TEXT_STYLES.smallValue, width);
  }
  return [
    ...createTextBlocks(pdf, label, TEXT_STYLES.label, width),
    createSpacerBlock(1),
    ...createValueBlocks(context, answer, width),
  ];
}
