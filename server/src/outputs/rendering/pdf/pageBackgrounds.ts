import {
  concatTransformationMatrix,
  drawObject,
  PDFContentStream,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import type { PageBackground } from '@triplicate/form-engine';
import { getPageAngle, getVisibleBox, type Box } from '../../../pdf/visibleBox';

type Matrix = [number, number, number, number, number, number];

/** Maps `box`, moved to the origin and turned clockwise by `angle`, onto a page of the given size. */
function getPlacement(box: Box, angle: number, { width, height }: PageBackground): Matrix {
  const [boxWidth, boxHeight] = [box.right - box.left, box.top - box.bottom];
  switch (angle) {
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
      const angle = getPageAngle(sourcePage);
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
