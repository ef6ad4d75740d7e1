import {
  type Field,
  type FormState,
  getFieldState,
  getLayoutRows,
  isSectionVisible,
} from '@triplicate/form-engine';
import type { EditSessionState } from '../../services/editing/EditSession';
import { getInputKey, type InputAddress } from './formViewStore';
import { getInputAccess, getInputState, isEnteredByUser } from './inputs';

/** In reading order. */
function listVisibleFields(formState: FormState): Field[] {
  return formState.template.definition.sections
    .filter(section => isSectionVisible(formState, section.id))
    .flatMap(section => getLayoutRows(section).flatMap(row => row.fields));
}

function listCellAddresses(formState: FormState, field: Field): InputAddress[] {
  const columns = field.columns?.filter(isEnteredByUser) ?? [];
  return getFieldState(formState, field.id).rows.flatMap(row =>
    columns.map(column => ({ fieldId: field.id, rowId: row.id, columnId: column.id })),
  );
}

/** A table's own address, which is its Add row button, follows those of its cells. */
function listEditableAddresses(state: EditSessionState): InputAddress[] {
  return listVisibleFields(state.formState)
    .filter(field => isEnteredByUser(field) && getInputAccess(state, field.id) === 'editable')
    .flatMap(field => [...listCellAddresses(state.formState, field), { fieldId: field.id }]);
}

export function findAdjacentAddress(
  state: EditSessionState,
  key: string,
  step: 1 | -1,
): InputAddress | undefined {
  const addresses = listEditableAddresses(state);
  return addresses[addresses.findIndex(address => getInputKey(address) === key) + step];
}

/** The inputs that block Submit, in reading order. A table's cells stand in for the table. */
export function listProblemAddresses(formState: FormState): InputAddress[] {
  const hasProblem = (address: InputAddress): boolean => {
    const inputState = getInputState(formState, address);
    return Boolean(inputState?.isMissing || inputState?.issue);
  };
  return listVisibleFields(formState)
    .filter(field => hasProblem({ fieldId: field.id }))
    .flatMap(field => {
      const cellAddresses = listCellAddresses(formState, field).filter(hasProblem);
      return cellAddresses.length > 0 ? cellAddresses : [{ fieldId: field.id }];
    });
}
