import {
  concatTransformationMatrix,
  drawObject,
  PDFContentStream,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { PageBackground } from '@triplicate/form-engine';

type Matrix = [number, number, number, number, number, number];

interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

function toBox({ x, y, width, height }: ReturnType<PDFPage['getCropBox']>): Box {
  return {
    left: Math.min(x, x + width),
    bottom: Math.min(y, y + height),
    right: Math.max(x, x + width),
    top: Math.max(y, y + height),
  };
}

/** A viewer displays the intersection of the crop box and the media box. */
function getVisibleBox(page: PDFPage): Box {
  const [crop, media] = [toBox(page.getCropBox()), toBox(page.getMediaBox())];
  return {
    left: Math.max(crop.left, media.left),
    bottom: Math.max(crop.bottom, media.bottom),
    right: Math.min(crop.right, media.right),
    top: Math.min(crop.top, media.top),
  };
}

/** Maps `box`, moved to the origin and turned clockwise by `angle`, onto a page of the given size. */
function getPlacement(box: Box, angle: number, { width, height }: PageBackground): Matrix {
  const [boxWidth, boxHeight] = [box.right - box.left, box.top - box.bottom];
  switch (((angle % 360) + 360) % 360) {
    case 90:
      return [0, -height / boxWidth, width / boxHeight, 0, 0, height];
    case 180:
      return [-width / boxWidth, 0, 0, -height / boxHeight, width, height];
    case 270:
      return [0, height / boxWidth, -width / boxHeight, 0, width, 0];
    default:
      return [width / boxWidth, 0, 0, height / boxHeight, 0, 0];
  }
}

/** Places original pages, as vector content, beneath the pages at the keys of `backgrounds`. */
export async function addPageBackgrounds(
  pdfBytes: Uint8Array,
  backgrounds: Map<number, PageBackground>,
  documents: Map<string, Uint8Array>,
): Promise<Uint8Array> {
  const output = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  const { context } = output;
  const backgroundsByDocumentId = [...documents].map(([documentId, documentBytes]) => ({
    documentBytes,
    entries: [...backgrounds].filter(([, background]) => background.documentId === documentId),
  }));

  for (const { documentBytes, entries } of backgroundsByDocumentId) {
    const source = await PDFDocument.load(documentBytes);
    // A page without content cannot be embedded, and has nothing to show.
    const sourcePages = [...new Set(entries.map(([, { pageIndex }]) => pageIndex))]
      .map(pageIndex => source.getPage(pageIndex))
      .filter(page => page.node.Contents() !== undefined);
    const embeddedPages = await output.embedPages(sourcePages, sourcePages.map(getVisibleBox));

    for (const [outputPageIndex, background] of entries) {
      const sourcePage = source.getPage(background.pageIndex);
      const embeddedPage = embeddedPages[sourcePages.indexOf(sourcePage)];
      if (!embeddedPage) {
        continue;
      }
      const { node } = output.getPage(outputPageIndex);
      const angle = sourcePage.getRotation().angle;
      const backgroundStream = PDFContentStream.of(context.obj({}), [
        pushGraphicsState(),
        concatTransformationMatrix(...getPlacement(getVisibleBox(sourcePage), angle, background)),
        drawObject(node.newXObject('Background', embeddedPage.ref)),
        popGraphicsState(),
      ]);
      node.normalizedEntries().Contents?.insert(0, context.register(backgroundStream));
    }
  }
  return output.save();
}
