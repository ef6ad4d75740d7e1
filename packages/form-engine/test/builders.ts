import {
  compileTemplate,
  evaluateForm,
  getFieldState,
  validateTemplate,
  type Field,
  type FormValues,
  type Section,
  type TableColumn,
  type TemplateDefinition,
} from '../src';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

export function createField(id: string, type: Field['type'], properties: Partial<Field> = {}) {
  return { id, label: id, type, layout: { x: 0, y: 0, w: 12, h: 1 }, ...properties } as Field;
}

export function createFormula(id: string, formula: string, properties: Partial<Field> = {}) {
  return createField(id, 'calculated', { formula, ...properties });
}

export function createOptions(...values: string[]) {
  return values.map(value => ({ value, label: value.toUpperCase() }));
}

export function createColumn(id: string, type: TableColumn['type'], properties = {}): TableColumn {
  return { id, label: id, type, ...properties };
}

export function createSection(id: string, fields: Field[], showIf: string | null = null): Section {
  return { id, title: id, showIf, fields };
}

export function createDefinition(
  content: Field[] | Section[],
  properties: Partial<TemplateDefinition> = {},
): TemplateDefinition {
  const sections = content.some(item => 'fields' in item)
    ? (content as Section[])
    : [createSection('main', content as Field[])];
  return { sections, signLockedFieldIds: [], ...properties };
}

export function createTemplate(content: Field[] | Section[], properties = {}) {
  return compileTemplate(createDefinition(content, properties));
}

export function createPhoto(id: string) {
  return { id, width: 800, height: 600, byteCount: 1000, annotations: [] };
}

export const damageField = createField('damage', 'option', { options: createOptions('yes', 'no') });

export const partsTable = createField('parts', 'table', {
  columns: [
    createColumn('qty', 'number', { required: true }),
    createColumn('price', 'number'),
    createColumn('amount', 'calculated', { formula: 'qty * price' }),
  ],
});

export const repairSections = [
  createSection('job', [createField('labour', 'number'), damageField]),
  createSection('details', [createField('repair', 'number', { required: true })], 'damage = yes'),
  createSection('totals', [
    createFormula('total', 'SUM(labour, repair)'),
    createField('notes', 'text'),
    createField('signature', 'signature'),
  ]),
];

export const repairTemplate = createTemplate(repairSections, { signLockedFieldIds: ['total'] });

const inputFields = [
  createField('a', 'number'),
  createField('b', 'number'),
  createField('name', 'text'),
  createField('due', 'date'),
  createField('start', 'timestamp'),
  createField('finish', 'timestamp'),
  createField('urgent', 'checkbox'),
  createField('photos', 'photo'),
  createField('trades', 'option', { multiple: true, options: createOptions('gas', 'water') }),
  damageField,
  partsTable,
];

/** The state of a calculated field with `formula`, in a form with one input of each type. */
export function evaluateFormula(formula: string, values: FormValues = {}, decimals = 2) {
  const template = createTemplate([...inputFields, createFormula('result', formula, { decimals })]);
  return getFieldState(evaluateForm(template, values), 'result');
}

export function isConditionTrue(condition: string, values: FormValues = {}) {
  return evaluateFormula(`IF(${condition}, "true", "false")`, values).value === 'true';
}

export function validateFormula(formula: string) {
  return validateTemplate(createDefinition([...inputFields, createFormula('result', formula)]));
}
