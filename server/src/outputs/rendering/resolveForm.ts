import {
  compileTemplate,
  evaluateForm,
  formatFieldValue,
  getColumnTotal,
  getFieldState,
  getFieldValue,
  isSectionVisible,
  sortInReadingOrder,
  type Field,
  type FieldValue,
  type FormState,
  type Section,
  type TableColumn,
} from '@triplicate/form-engine';

import type { RegionalSettings } from './formatting';
import type { OutputForm } from './types';

export interface CellAnswer {
  column: TableColumn;
  value: FieldValue | null;
  text: string;
}

export interface TableAnswer {
  rows: { id: string; cells: CellAnswer[] }[];
  /** In column order; null for a column without a total. */
  totals: (CellAnswer | null)[];
}

export interface Answer {
  field: Field;
  value: FieldValue | null;
  /** The value as people read it. */
  text: string;
  table: TableAnswer | null;
}

export interface ResolvedSection {
  section: Section;
  answers: Answer[];
}

export interface ResolvedForm extends OutputForm {
  sections: ResolvedSection[];
}

function resolveTable(state: FormState, field: Field, regional: RegionalSettings): TableAnswer {
  const columns = field.columns ?? [];
  const createCell = (column: TableColumn, value: FieldValue | null): CellAnswer => ({
    column,
    value,
    text: formatFieldValue(column, value, regional),
  });
  return {
    rows: getFieldState(state, field.id).rows.map(row => ({
      id: row.id,
      cells: columns.map((column, index) => createCell(column, row.cells[index].value)),
    })),
    totals: columns.map(column =>
      column.showTotal ? createCell(column, getColumnTotal(state, field.id, column.id)) : null,
    ),
  };
}

function resolveAnswer(state: FormState, field: Field, regional: RegionalSettings): Answer {
  const value = getFieldValue(state, field.id);
  return {
    field,
    value,
    text: formatFieldValue(field, field.type === 'checkbox' ? value === true : value, regional),
    table: field.type === 'table' ? resolveTable(state, field, regional) : null,
  };
}

/** Returns the visible sections and answers, evaluated by the engine that the editor uses. */
export function resolveSections(
  { definition, values }: Pick<OutputForm, 'definition' | 'values'>,
  regional: RegionalSettings,
): ResolvedSection[] {
  const state = evaluateForm(compileTemplate(definition), values);
  return definition.sections
    .filter(section => isSectionVisible(state, section.id))
    .map(section => ({
      section,
      answers: sortInReadingOrder(section.fields).map(field =>
        resolveAnswer(state, field, regional),
      ),
    }));
}

export function resolveForm(form: OutputForm, regional: RegionalSettings): ResolvedForm {
  return { ...form, sections: resolveSections(form, regional) };
}
