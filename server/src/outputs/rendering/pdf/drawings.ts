import {
  ANNOTATION_COLORS,
  buildStrokePath,
  getAnnotationSizes,
  SIGNATURE_INK_COLOR,
  type Annotation,
  type PageRect,
  type PhotoValue,
  type SignatureDrawing,
} from '@triplicate/form-engine';

import { openImage, type OpenedImage } from '../../../pdf/images';
import {
  createLineBlock,
  createTextBlocks,
  drawBlocks,
  getBlocksHeight,
  measureText,
  wrapText,
  type Pdf,
} from '../../../pdf/text';
import { PDF_COLORS, TEXT_STYLES } from '../../../pdf/theme';

const MAX_SIGNATURE_LINE_WIDTH = 1.1;
const MAX_LABEL_WIDTH_SHARE = 0.9;
const PHOTO_CORNER_RADIUS = 3;

/** As in the app: a filled box centred on the label's point, and shifted to stay on the photo. */
function drawLabel(
  pdf: Pdf,
  label: Extract<Annotation, { kind: 'label' }>,
  photo: PhotoValue,
  fontSize: number,
): void {
  const color = label.color === 'yellow' ? PDF_COLORS.text : PDF_COLORS.white;
  const style = { size: fontSize, color, isBold: true };
  const lines = wrapText(pdf, label.text, style, photo.width * MAX_LABEL_WIDTH_SHARE - fontSize);
  const textWidth = Math.max(...lines.map(line => measureText(pdf, line.text, style)));
  const blocks = lines.map(line => createLineBlock(pdf, line, style, textWidth));
  const width = textWidth + fontSize;
  const height = getBlocksHeight(blocks) + fontSize / 2;
  const x = Math.max(0, Math.min(label.x - width / 2, photo.width - width));
  const y = Math.max(0, Math.min(label.y - height / 2, photo.height - height));
  pdf.roundedRect(x, y, width, height, fontSize / 3).fill(ANNOTATION_COLORS[label.color]);
  drawBlocks(blocks, x + fontSize / 2, y + fontSize / 4);
}

function drawAnnotations(pdf: Pdf, photo: PhotoValue): void {
  const { strokeWidth, fontSize } = getAnnotationSizes(photo);
  for (const annotation of photo.annotations) {
    if (annotation.kind === 'stroke') {
      pdf
        .path(buildStrokePath(annotation.points))
        .lineWidth(strokeWidth)
        .stroke(ANNOTATION_COLORS[annotation.color]);
    } else {
      drawLabel(pdf, annotation, photo, fontSize);
    }
  }
}

/** Returns null for a damaged photo, which must not withhold the whole output. */
function openPhoto(pdf: Pdf, jpeg: Uint8Array): OpenedImage | null {
  try {
    return openImage(pdf, jpeg);
  } catch {
    return null;
  }
}

function drawMissingPhoto(pdf: Pdf, { x, y, width, height }: PageRect): void {
  pdf.rect(x, y, width, height).fill(PDF_COLORS.tint);
  const style = { ...TEXT_STYLES.label, align: 'center' } as const;
  drawBlocks(createTextBlocks(pdf, 'Photo unavailable', style, width), x, y + height / 2 - 5);
}

/** `rect` has the photo's aspect ratio. pdfkit applies the JPEG's EXIF orientation. */
export function drawPhoto(
  pdf: Pdf,
  photo: PhotoValue,
  jpeg: Uint8Array | undefined,
  rect: PageRect,
): void {
  const image = jpeg && openPhoto(pdf, jpeg);
  if (!image) {
    drawMissingPhoto(pdf, rect);
    return;
  }
  const { x, y, width, height } = rect;
  pdf.save().roundedRect(x, y, width, height, PHOTO_CORNER_RADIUS).clip();
  pdf.image(image, x, y, { width, height });
  pdf.translate(x, y).scale(width / photo.width);
  drawAnnotations(pdf.lineCap('round').lineJoin('round'), photo);
  pdf.restore();
}

function getStrokeBounds(strokes: number[][]): PageRect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const points of strokes) {
    for (let index = 0; index + 1 < points.length; index += 2) {
      left = Math.min(left, points[index]);
      right = Math.max(right, points[index]);
      top = Math.min(top, points[index + 1]);
      bottom = Math.max(bottom, points[index + 1]);
    }
  }
  return { x: left, y: top, width: Math.max(1, right - left), height: Math.max(1, bottom - top) };
}

/** Fits the strokes, without the pad's empty margins, into `rect` and keeps their aspect ratio. */
export function drawSignature(pdf: Pdf, json: Uint8Array | undefined, rect: PageRect): void {
  const drawing = json && (JSON.parse(new TextDecoder().decode(json)) as SignatureDrawing);
  const strokes = drawing?.strokes.filter(points => points.length >= 2) ?? [];
  if (strokes.length === 0) {
    return;
  }
  const bounds = getStrokeBounds(strokes);
  const scale = Math.min(rect.width / bounds.width, rect.height / bounds.height);
  pdf.save().translate(rect.x, rect.y + (rect.height - bounds.height * scale) / 2);
  pdf.scale(scale).translate(-bounds.x, -bounds.y);
  pdf
    .lineCap('round')
    .lineJoin('round')
    .lineWidth(Math.min(MAX_SIGNATURE_LINE_WIDTH, rect.height / 20) / scale);
  for (const points of strokes) {
    pdf.path(buildStrokePath(points)).stroke(SIGNATURE_INK_COLOR);
  }
  pdf.restore();
}

/** Draws a tick in the largest square at the centre of `rect`. */
export function drawTick(pdf: Pdf, rect: PageRect, color: string): void {
  const size = Math.min(rect.width, rect.height);
  pdf.save().translate(rect.x + (rect.width - size) / 2, rect.y + (rect.height - size) / 2);
  pdf.scale(size).lineCap('round').lineJoin('round').lineWidth(0.13);
  pdf.moveTo(0.22, 0.53).lineTo(0.42, 0.73).lineTo(0.79, 0.28).stroke(color).restore();
}
