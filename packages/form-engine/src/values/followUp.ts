import type { FormState } from '../evaluation/FormState';
import { getFieldValue } from '../evaluation/selectors';
import { hasValue } from '../template/fields';
import { getDeclaredOptions, getField, type CompiledTemplate } from '../template/graph';
import type { CellValue, Field, FieldValue, FormValues, TableColumn, TableRow } from '../types';
import { createInitialValues, type FormClock } from './initialValues';
import { getOwnValue } from './records';
import { isValueShapeValid } from './shapes';
import { buildInputCells } from './tables';

type Input = Field | TableColumn;

function isMultiSelect(input: Input): boolean {
  return input.type === 'option' && 'multiple' in input && input.multiple === true;
}

/** Whether a follow-up form can take `target` from `source`. Attachments are never copied. */
export function canPrefill(source: Input, target: Input): boolean {
  if (!hasValue(source) || !hasValue(target) || isMultiSelect(source) !== isMultiSelect(target)) {
    return false;
  }
  switch (target.type) {
    case 'signature':
    case 'photo':
    case 'calculated':
      return false;
    case 'text':
      return ['text', 'number', 'date', 'option', 'calculated'].includes(source.type);
    case 'number':
      return source.type === 'number' || source.type === 'calculated';
    default:
      return source.type === target.type;
  }
}

function convertRows(source: Field, target: Field, rows: TableRow[]): TableRow[] {
  const findColumn = (table: Field, columnId: string): TableColumn | undefined =>
    table.columns?.find(column => column.id === columnId);
  return rows.map(row => ({
    id: row.id,
    cells: buildInputCells(target, columnId => {
      const sourceColumn = findColumn(source, columnId);
      const cell = getOwnValue(row.cells, columnId) ?? null;
      return convertValue(sourceColumn, findColumn(target, columnId), cell) as CellValue | null;
    }),
  }));
}

function convertValue(
  source: Input | undefined,
  target: Input | undefined,
  value: FieldValue | null,
): FieldValue | null {
  if (!source || !target || value === null || !canPrefill(source, target)) {
    return null;
  }
  if (source.type === 'table' && target.type === 'table') {
    return convertRows(source, target, value as TableRow[]);
  }
  if (target.type === 'option' && !target.lookup) {
    const isOffered = (item: unknown): boolean =>
      getDeclaredOptions(target).some(option => option.value === item);
    const offeredValues = ([value].flat() as string[]).filter(isOffered);
    return Array.isArray(value) && offeredValues.length > 0
      ? offeredValues
      : (offeredValues[0] ?? null);
  }
  const converted = getDeclaredOptions(source).find(option => option.value === value)?.label;
  return isValueShapeValid(target, converted ?? value) ? (converted ?? value) : null;
}

/** The initial values of `targetTemplate`, overlaid with those that the source's map names. */
export function createFollowUpValues(
  sourceState: FormState,
  targetTemplate: CompiledTemplate,
  clock: FormClock,
): FormValues {
  const sourceTemplate = sourceState.template;
  const mappings = Object.entries(sourceTemplate.definition.prefillMap ?? {});
  const mappedEntries = mappings.flatMap(([sourceId, targetId]) => {
    const value = convertValue(
      getField(sourceTemplate, sourceId),
      getField(targetTemplate, targetId),
      getFieldValue(sourceState, sourceId),
    );
    return value === null ? [] : [[targetId, value] as const];
  });
  return Object.fromEntries([
    ...Object.entries(createInitialValues(targetTemplate, clock)),
    ...mappedEntries,
  ]);
}
