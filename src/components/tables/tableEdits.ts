import { createTableRow } from '@triplicate/form-engine';
import { formatISO } from 'date-fns';
import { v4 as createUuid } from 'uuid';
import type { EditSession } from '../../services/editing/EditSession';
import type { FormViewContextValue } from '../form/FormViewContext';
import { requestFocus } from '../form/formViewStore';
import { commitInputValue, getTableRows, isEnteredByUser, requireField } from '../form/inputs';

/** Appends a row and moves the focus to its first input. */
export function addTableRow({ session, viewStore }: FormViewContextValue, fieldId: string): void {
  const field = requireField(session, fieldId);
  const today = formatISO(new Date(), { representation: 'date' });
  const row = createTableRow(field, createUuid(), today);
  commitInputValue(session, { fieldId }, [...getTableRows(session, fieldId), row]);
  const firstColumn = field.columns?.find(isEnteredByUser);
  if (firstColumn) {
    requestFocus(viewStore, { fieldId, rowId: row.id, columnId: firstColumn.id });
  }
}

export function removeTableRow(session: EditSession, fieldId: string, rowId: string): void {
  const remainingRows = getTableRows(session, fieldId).filter(row => row.id !== rowId);
  commitInputValue(session, { fieldId }, remainingRows);
}

/** Removes an empty row at once, and asks before removing one that holds entries. */
export function requestRowRemoval(
  { session, viewStore }: FormViewContextValue,
  fieldId: string,
  rowId: string,
): void {
  const row = getTableRows(session, fieldId).find(({ id }) => id === rowId);
  if (row && Object.keys(row.cells).length > 0) {
    viewStore.setState({ dialog: { kind: 'removeRow', fieldId, rowId } });
  } else {
    removeTableRow(session, fieldId, rowId);
  }
}
