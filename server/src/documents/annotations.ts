import {
  AnnotationFlags,
  createPDFAcroField,
  PDFAcroPushButton,
  PDFAcroTerminal,
  PDFAcroText,
  AcroFieldFlags,
  PDFDict,
  PDFName,
  PDFRef,
  PDFWidgetAnnotation,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { toBox, type Box } from '../pdf/visibleBox';

/** `content` is part of the printed page: a stamp, a note, or a read-only text with a fixed value. */
export type PageAnnotation = { annotation: PDFWidgetAnnotation; box: Box } & (
  { kind: 'content' } | { kind: 'input' | 'button' | 'hidden'; field: PDFAcroTerminal }
);

export function hasScript(dict: PDFDict): boolean {
  return dict.has(PDFName.of('AA'));
}

function isHidden(annotation: PDFWidgetAnnotation): boolean {
  return annotation.hasFlag(AnnotationFlags.Hidden) || annotation.hasFlag(AnnotationFlags.NoView);
}

/** A widget with a name is its own field; otherwise it is one of its parent's boxes. */
function findField(dict: PDFDict, entry: unknown): PDFAcroTerminal | null {
  const parentEntry = dict.get(PDFName.of('Parent'));
  const isOwnField = dict.has(PDFName.of('T')) || parentEntry === undefined;
  const fieldDict = isOwnField ? dict : dict.lookup(PDFName.of('Parent'), PDFDict);
  const ref = isOwnField ? entry : parentEntry;
  const field = createPDFAcroField(
    fieldDict,
    ref instanceof PDFRef ? ref : dict.context.register(fieldDict),
  );
  return field instanceof PDFAcroTerminal ? field : null;
}

function isFixedText(field: PDFAcroTerminal): boolean {
  return (
    field instanceof PDFAcroText &&
    field.hasFlag(AcroFieldFlags.ReadOnly) &&
    !hasScript(field.dict) &&
    Boolean(field.getValue()?.decodeText())
  );
}

function classifyAnnotation(dict: PDFDict, entry: unknown): PageAnnotation | null {
  const annotation = PDFWidgetAnnotation.fromDict(dict);
  const position = { annotation, box: toBox(annotation.getRectangle()) };
  if (dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Widget')) {
    const isPrinted = annotation.hasFlag(AnnotationFlags.Print) && !isHidden(annotation);
    return isPrinted ? { ...position, kind: 'content' } : null;
  }
  const field = findField(dict, entry);
  if (!field) {
    return null;
  }
  if (field instanceof PDFAcroPushButton) {
    return { ...position, kind: 'button', field };
  }
  if (isHidden(annotation)) {
    return { ...position, kind: 'hidden', field };
  }
  return isFixedText(field)
    ? { ...position, kind: 'content' }
    : { ...position, kind: 'input', field };
}

/** Reads the page and not the document's field list, which merged files often lose. */
export function readAnnotations(page: PDFPage): PageAnnotation[] {
  return (page.node.Annots()?.asArray() ?? []).flatMap(entry => {
    const dict = page.doc.context.lookup(entry);
    return (dict instanceof PDFDict && classifyAnnotation(dict, entry)) || [];
  });
}
