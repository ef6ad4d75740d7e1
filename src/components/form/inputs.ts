import {
  type CellValue,
  type Field,
  type FieldState,
  type FieldValue,
  type FormState,
  getField,
  getFieldState,
  getFieldValue,
  hasValue,
  isFieldLocked,
  setTableCell,
  type TableColumn,
  type TableRow,
} from '@triplicate/form-engine';
import type { EditSession, EditSessionState } from '../../services/editing/EditSession';
import type { InputAddress } from './formViewStore';

export type InputDefinition = Field | TableColumn;

export type InputState = Pick<FieldState, 'value' | 'issue' | 'warning' | 'options' | 'isMissing'>;

/** `locked` is read-only because of a signature, in a form that is otherwise editable. */
export type InputAccess = 'editable' | 'locked' | 'readOnly';

export function requireField({ template }: Pick<FormState, 'template'>, fieldId: string): Field {
  const field = getField(template, fieldId);
  if (!field) {
    throw new RangeError(`fieldId "${fieldId}" is not in the template`);
  }
  return field;
}

export function getInputDefinition(session: EditSession, address: InputAddress): InputDefinition {
  const field = requireField(session, address.fieldId);
  return field.columns?.find(column => column.id === address.columnId) ?? field;
}

/** Undefined for a cell whose row has been removed. */
export function getInputState(formState: FormState, address: InputAddress): InputState | undefined {
  const fieldState = getFieldState(formState, address.fieldId);
  if (address.rowId === undefined) {
    return fieldState;
  }
  const { columns = [] } = requireField(formState, address.fieldId);
  const row = fieldState.rows.find(({ id }) => id === address.rowId);
  return row?.cells[columns.findIndex(column => column.id === address.columnId)];
}

export function getInputAccess(state: EditSessionState, fieldId: string): InputAccess {
  if (state.isReadOnly) {
    return 'readOnly';
  }
  return isFieldLocked(state.formState, fieldId) ? 'locked' : 'editable';
}

/** False for what the app fills in, and for static text. */
export function isEnteredByUser(definition: InputDefinition): boolean {
  if (definition.type === 'timestamp') {
    return (definition.timestampTrigger ?? 'tap') === 'tap';
  }
  return definition.type !== 'calculated' && hasValue(definition);
}

export function getTableRows(session: EditSession, fieldId: string): TableRow[] {
  return (getFieldValue(session.store.getState().formState, fieldId) as TableRow[] | null) ?? [];
}

export function setInputValue(
  session: EditSession,
  { fieldId, rowId, columnId }: InputAddress,
  value: FieldValue | null,
): void {
  if (rowId === undefined || columnId === undefined) {
    session.setValue(fieldId, value);
    return;
  }
  const rows = getTableRows(session, fieldId);
  session.setValue(fieldId, setTableCell(rows, rowId, columnId, value as CellValue | null));
}

export function commitInputValue(
  session: EditSession,
  address: InputAddress,
  value: FieldValue | null,
): void {
  setInputValue(session, address, value);
  session.commitEdits();
}

export function getSelectedValues(value: FieldValue | null): string[] {
  return value === null ? [] : ([value].flat() as string[]);
}

export function isMultiSelect(definition: InputDefinition): boolean {
  return 'multiple' in definition && definition.multiple === true;
}

export function isMultiline(definition: InputDefinition): boolean {
  return 'multiline' in definition && definition.multiline === true;
}

/** Returns the value after a tap on an option. A second tap deselects it. */
export function toggleOption(
  definition: InputDefinition,
  value: FieldValue | null,
  optionValue: string,
): FieldValue | null {
  const selectedValues = getSelectedValues(value);
  const isSelected = selectedValues.includes(optionValue);
  if (!isMultiSelect(definition)) {
    return isSelected ? null : optionValue;
  }
  return isSelected
    ? selectedValues.filter(item => item !== optionValue)
    : [...selectedValues, optionValue];
}
