import {
  getFields,
  GRID_COLUMN_COUNT,
  type Field,
  type PageRect,
  type Section,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import type { Schemas } from '../services/api/apiTypes';
import { areRectsOverlapping, createRect, groupIntoLines, transformRect } from './pageRects';
import { createLabel, createName, getTakenNames } from './templateEdits/names';
import { createSection, updateSection } from './templateEdits/sectionEdits';
import { findSectionOfField } from './templateEdits/selection';

export type ImportedDocument = Schemas['ImportedDocument'];

const MAX_FIELD_COUNT_PER_ROW = 4;
const DEFAULT_RECT = { margin: 36, width: 160, height: 24 };

/** Splits a long line into rows of nearly equal length. */
function splitLine(line: Field[]): Field[][] {
  const rowCount = Math.ceil(line.length / MAX_FIELD_COUNT_PER_ROW);
  const rowLength = Math.ceil(line.length / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    line.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

/** Derives the order and grid layout, which the list view uses, from the positions on the page. */
function layOutFields(fields: Field[]): Field[] {
  return groupIntoLines(fields)
    .flatMap(splitLine)
    .flatMap((row, y) => {
      const w = GRID_COLUMN_COUNT / row.length;
      return row.map((field, index) => ({ ...field, layout: { x: index * w, y, w, h: 1 } }));
    });
}

/** Appends each page of `document` as a section. A template without fields loses its empty sections. */
export function addPaperForm(
  definition: TemplateDefinition,
  document: ImportedDocument,
): TemplateDefinition {
  const takenNames = getTakenNames(definition);
  const takenLabels = getFields(definition).map(field => field.label);
  const textIdsByKey = new Map<string, string>();

  function convertField({ key, ...importedField }: Schemas['ImportedField']): Field {
    const label = createLabel(importedField.label, takenLabels);
    const id = createName(label.replace(/^\d\w?\.(\w\.)? |^\w\. /, ''), takenNames);
    takenLabels.push(label);
    takenNames.add(id);
    const base = { id, label, layout: { x: 0, y: 0, w: GRID_COLUMN_COUNT, h: 1 } };
    const sourceId = textIdsByKey.get(key);
    if (sourceId !== undefined) {
      // The PDF shows one answer in several boxes, so the later ones repeat the first.
      return { ...base, type: 'calculated', formula: sourceId, pageRect: importedField.pageRect };
    }
    if (importedField.type === 'text') {
      textIdsByKey.set(key, id);
    }
    return { ...importedField, ...base };
  }

  const hasFields = getFields(definition).length > 0;
  const sections = definition.sections.filter(section => hasFields || section.page);
  for (const [pageIndex, { width, height, fields }] of document.pages.entries()) {
    const pageNumber = sections.filter(section => section.page).length + 1;
    sections.push({
      ...createSection({ ...definition, sections }, `Page ${pageNumber}`),
      page: { documentId: document.id, pageIndex, width, height },
      fields: layOutFields(groupIntoLines(fields).flat().map(convertField)),
    });
  }
  return { ...definition, sections };
}

/** Returns the first free box down the page's left margin, or the top one if none is free. */
function findFreeRect({ fields, page }: Section): PageRect | undefined {
  if (!page) {
    return undefined;
  }
  const { margin, width, height } = DEFAULT_RECT;
  const candidateCount = Math.max(1, Math.floor((page.height - margin) / height));
  const candidates = Array.from({ length: candidateCount }, (_, index) => {
    const y = margin + index * height;
    return createRect({ x: margin, y }, { x: margin + width, y: y + height }, page);
  });
  const isFree = (rect: PageRect): boolean =>
    !fields.some(({ pageRect }) => pageRect && areRectsOverlapping(pageRect, rect));
  return candidates.find(isFree) ?? candidates[0];
}

/** The boxes of a field's options move and resize with it. */
function positionField(field: Field, pageRect: PageRect | undefined): Field {
  const oldRect = field.pageRect;
  const options = field.options?.map(option =>
    option.pageRect && oldRect && pageRect
      ? { ...option, pageRect: transformRect(option.pageRect, oldRect, pageRect) }
      : option,
  );
  return { ...field, ...(options && { options }), pageRect };
}

export function addPageField(
  definition: TemplateDefinition,
  sectionId: string,
  field: Field,
  rect?: PageRect,
): TemplateDefinition {
  return updateSection(definition, sectionId, section => ({
    ...section,
    fields: layOutFields([...section.fields, positionField(field, rect ?? findFreeRect(section))]),
  }));
}

export function setPageRect(
  definition: TemplateDefinition,
  fieldId: string,
  rect: PageRect,
): TemplateDefinition {
  const sectionId = findSectionOfField(definition, fieldId)?.id ?? '';
  return updateSection(definition, sectionId, section => ({
    ...section,
    fields: layOutFields(
      section.fields.map(field => (field.id === fieldId ? positionField(field, rect) : field)),
    ),
  }));
}
