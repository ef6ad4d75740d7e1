import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { addFormEvents } from '../forms/events';
import { forms, type FormRow, type NewFormEvent } from '../forms/tables';
import type { FormStatus } from './formStateMachine';

/** A workflow step that is decided but not stored, so that a submit can store it with the form. */
export interface Transition {
  changes: Pick<FormRow, 'status'> & Partial<Pick<FormRow, 'routeId' | 'distributedAt'>>;
  events: NewFormEvent[];
  /** Runs in the same transaction, once `changes` and `events` are stored. */
  createDependentRows?: (transaction: Transaction) => Promise<void>;
}

/** Stores `transition` for an existing form and returns the new status. */
export async function applyTransition(
  transaction: Transaction,
  formId: string,
  { changes, events, createDependentRows }: Transition,
): Promise<FormStatus> {
  await transaction.update(forms).set(changes).where(eq(forms.id, formId));
  await addFormEvents(transaction, events);
  await createDependentRows?.(transaction);
  return changes.status;
}
