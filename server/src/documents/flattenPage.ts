import {
  componentsToColor,
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFObject,
  type PDFPage,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import type { Box } from '../pdf/visibleBox';
import type { PageAnnotation } from './annotations';

function readNumbers(dict: PDFDict, key: string): number[] {
  const array = dict.lookupMaybe(PDFName.of(key), PDFArray);
  return Array.from(
    { length: array?.size() ?? 0 },
    (_, index) => array?.lookup(index, PDFNumber).asNumber() ?? 0,
  );
}

/** Returns the appearance's bounding box after its own matrix has been applied. */
function getAppearanceBox(appearance: PDFStream): Box {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = readNumbers(appearance.dict, 'BBox');
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readNumbers(appearance.dict, 'Matrix');
  const corners = [x1, x2].flatMap(x =>
    [y1, y2].map(y => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  return {
    left: Math.min(...xs),
    bottom: Math.min(...ys),
    right: Math.max(...xs),
    top: Math.max(...ys),
  };
}

function drawAppearance(page: PDFPage, appearance: PDFStream, box: Box): void {
  const { context } = page.doc;
  const source = getAppearanceBox(appearance);
  const scaleX = (box.right - box.left) / (source.right - source.left);
  const scaleY = (box.top - box.bottom) / (source.top - source.bottom);
  if (!Number.isFinite(scaleX * scaleY)) {
    return;
  }
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      scaleX,
      0,
      0,
      scaleY,
      box.left - source.left * scaleX,
      box.bottom - source.bottom * scaleY,
    ),
    drawObject(page.node.newXObject('Annotation', context.register(appearance))),
    popGraphicsState(),
  );
}

/** Draws an input's border and background without the value that its appearance may hold. */
function drawEmptyBox(page: PDFPage, annotation: PDFWidgetAnnotation, box: Box): void {
  const characteristics = annotation.getAppearanceCharacteristics();
  const color = componentsToColor(characteristics?.getBackgroundColor());
  const borderColor = componentsToColor(characteristics?.getBorderColor());
  const borderWidth = borderColor ? (annotation.getBorderStyle()?.getWidth() ?? 1) : 0;
  const isUnderline = annotation.BS()?.lookup(PDFName.of('S')) === PDFName.of('U');
  const { left, bottom, right, top } = box;
  const rectangle = { x: left, y: bottom, width: right - left, height: top - bottom };
  if (color) {
    page.drawRectangle({ ...rectangle, color });
  }
  if (borderWidth > 0) {
    page.drawRectangle({
      ...rectangle,
      ...(isUnderline && { height: 0 }),
      borderColor,
      borderWidth,
    });
  }
}

/** A checkbox or radio button has one appearance per state; only its "off" state is blank. */
function findBlankAppearance({ annotation, kind }: PageAnnotation): PDFObject | undefined {
  const normal = annotation.AP()?.lookup(PDFName.of('N'));
  if (normal instanceof PDFDict) {
    return normal.lookup(PDFName.of('Off'));
  }
  return kind === 'content' ? normal : undefined;
}

/** Turns the page into its blank printed form, with no annotation, action or script left. */
export function flattenPage(page: PDFPage, annotations: PageAnnotation[]): void {
  for (const entry of annotations.filter(({ kind }) => kind === 'input' || kind === 'content')) {
    const appearance = findBlankAppearance(entry);
    if (appearance instanceof PDFStream) {
      drawAppearance(page, appearance, entry.box);
    } else {
      drawEmptyBox(page, entry.annotation, entry.box);
    }
  }
  page.node.delete(PDFName.of('Annots'));
  page.node.delete(PDFName.of('AA'));
}
