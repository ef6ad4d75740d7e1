import {
  compileTemplate,
  evaluateForm,
  getFields,
  getFormTitle,
  getWorkOrder,
  hasValue,
  type CellValue,
  type Field,
  type FieldValue,
  type SignatureDrawing,
  type TableColumn,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import sharp from 'sharp';

import type { OutputForm } from './rendering/types';

const SAMPLE_ID = '00000000-0000-4000-8000-000000000000';
const PHOTO_ID = 'sample-photo';
const SIGNATURE_ID = 'sample-signature';
const PHOTO_SIZE = { width: 800, height: 600 };
const USER_NAME = 'Alex Example';
export const SAMPLE_WORK_ORDER = 'WO-1001';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#dbeafe"/><circle cx="610" cy="160" r="62" fill="#fde68a"/>
  <path d="M0 600 270 230 470 480 570 370 800 600Z" fill="#94a3b8"/></svg>`;

/** A row of shrinking loops, which reads as handwriting. */
const SIGNATURE_DRAWING: SignatureDrawing = {
  width: 400,
  height: 120,
  strokes: [
    Array.from({ length: 120 }, (_, step) => [
      30 + step * 2.6 + 16 * Math.sin(step / 2.8),
      60 + (45 - step / 3.4) * Math.cos(step / 2.8),
    ]).flat(),
  ],
};

function createSampleNumber({ min, max, isCurrency }: Field | TableColumn, index: number): string {
  const preferredNumber = isCurrency ? 45 + 35 * index : 2 + index;
  return String(Math.min(max ?? Infinity, Math.max(min ?? -Infinity, preferredNumber)));
}

function createSampleCell(
  input: Field | TableColumn,
  index: number,
  now: string,
): CellValue | undefined {
  switch (input.type) {
    case 'text':
      return `Sample item ${index + 1}`;
    case 'number':
      return createSampleNumber(input, index);
    case 'date':
      return now.slice(0, 10);
    case 'checkbox':
      return true;
    case 'option':
      return input.lookup ? `Sample item ${index + 1}` : input.options?.[0]?.value;
    default:
      return undefined;
  }
}

function createSampleText(field: Field, definition: TemplateDefinition): string {
  if (field.id === definition.workOrderFieldId) {
    return SAMPLE_WORK_ORDER;
  }
  if (field.id === definition.titleFieldId) {
    return 'Example Customer Ltd';
  }
  const textsByFormat = { email: 'name@example.com', phone: '555 0100', plain: 'Sample answer' };
  return textsByFormat[field.textFormat ?? 'plain'];
}

function omitUndefined<Value>(entries: [string, Value | undefined][]): Record<string, Value> {
  return Object.fromEntries(
    entries.filter((entry): entry is [string, Value] => entry[1] !== undefined),
  );
}

function createSampleValue(
  field: Field,
  definition: TemplateDefinition,
  now: string,
): FieldValue | undefined {
  switch (field.type) {
    case 'text':
      return createSampleText(field, definition);
    case 'timestamp':
      return now;
    case 'gps':
      return { lat: 51.47788, lon: -0.00148, accuracyM: 8, capturedAt: now };
    case 'photo':
      return [{ id: PHOTO_ID, ...PHOTO_SIZE, byteCount: 1, annotations: [] }];
    case 'signature':
      return { id: SIGNATURE_ID, signedAt: now, signerName: 'Sam Sample', lockedValuesHash: null };
    case 'table':
      return [0, 1].map(index => ({
        id: `sample-row-${index}`,
        cells: omitUndefined(
          (field.columns ?? []).map(column => [column.id, createSampleCell(column, index, now)]),
        ),
      }));
    default: {
      const value = createSampleCell(field, 0, now);
      return field.multiple && typeof value === 'string' ? [value] : value;
    }
  }
}

/** Fills a template with made-up answers, so that a format can be previewed before any form exists. */
export function createSampleForm(
  template: { name: string; version: number; definition: TemplateDefinition },
  includesAuditTrail: boolean,
): OutputForm {
  const { definition } = template;
  const now = new Date().toISOString();
  const values = omitUndefined(
    getFields(definition)
      .filter(hasValue)
      .map(field => [field.id, createSampleValue(field, definition, now)]),
  );
  const state = evaluateForm(compileTemplate(definition), values);
  const auditEntry = { userName: USER_NAME, at: now, lat: null, lon: null, oldValue: null };
  return {
    id: SAMPLE_ID,
    templateId: SAMPLE_ID,
    templateName: template.name,
    templateVersion: template.version,
    definition,
    values,
    title: getFormTitle(state),
    workOrder: getWorkOrder(state),
    submittedAt: now,
    submittedBy: USER_NAME,
    approvedAt: null,
    approvedBy: null,
    invoice: null,
    auditEntries: includesAuditTrail
      ? Object.entries(values).map(([fieldId, newValue]) => ({ ...auditEntry, fieldId, newValue }))
      : [],
  };
}

export async function createSampleAttachments(): Promise<Map<string, Uint8Array>> {
  return new Map([
    [PHOTO_ID, await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer()],
    [SIGNATURE_ID, Buffer.from(JSON.stringify(SIGNATURE_DRAWING))],
  ]);
}
