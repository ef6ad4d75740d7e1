import type { Field, SignatureDrawing, TemplateDefinition } from '@triplicate/form-engine';

const fields: Omit<Field, 'layout'>[] = [
  { id: 'customer', label: 'Customer', type: 'text', required: true },
  { id: 'serial', label: 'Serial number', type: 'text' },
  { id: 'notes', label: 'Notes', type: 'text' },
  { id: 'hours', label: 'Hours', type: 'number' },
  { id: 'total', label: 'Total', type: 'calculated', formula: 'hours * 40', decimals: 2 },
  { id: 'callback', label: 'Callback needed', type: 'checkbox' },
  { id: 'reason', label: 'Reason', type: 'text', requiredIf: 'callback = yes' },
  {
    id: 'parts',
    label: 'Parts',
    type: 'table',
    columns: [
      { id: 'name', label: 'Name', type: 'text' },
      { id: 'bin', label: 'Bin', type: 'text' },
    ],
  },
  { id: 'photos', label: 'Photos', type: 'photo' },
  { id: 'site', label: 'Site', type: 'gps' },
  { id: 'signature', label: 'Customer signature', type: 'signature' },
  { id: 'witness', label: 'Witness signature', type: 'signature', locksForm: false },
];

export const JOB_SHEET: TemplateDefinition = {
  sections: [
    {
      id: 'job',
      title: 'Job',
      fields: fields.map((field, y) => ({ ...field, layout: { x: 0, y, w: 12, h: 1 } })),
    },
  ],
  signLockedFieldIds: ['customer', 'total', 'photos'],
  titleFieldId: 'customer',
  prefillMap: { customer: 'customer', serial: 'serial' },
};

export const DRAWING: SignatureDrawing = { width: 300, height: 100, strokes: [[10, 50, 290, 60]] };
