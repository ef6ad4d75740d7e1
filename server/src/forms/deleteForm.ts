import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { UnprocessableError } from '../http/errors';
import { isParticipant, type Actor } from './access';
import { addFormEvent } from './events';
import { lockForm } from './statements';
import { assertFormCurrent } from './syncConflicts';
import { forms } from './tables';

/**
 * Marks a draft as deleted and returns its revision. The row stays, so that another device with
 * unsynced edits learns what happened. A repeat succeeds, as does a form that was never uploaded.
 */
export async function deleteDraft(
  transaction: Transaction,
  user: Actor,
  formId: string,
  baseRevision: number,
): Promise<number> {
  const form = await lockForm(transaction, formId);
  if (!form || !(await isParticipant(transaction, user, formId))) {
    return 0;
  }
  if (form.deleted) {
    return form.syncRev;
  }
  await assertFormCurrent(transaction, user, form, baseRevision);
  if (form.status !== 'draft' || form.ownerId !== user.id || form.submittedAt !== null) {
    throw new UnprocessableError(
      'formNotDeletable',
      `Form ${formId} is not a draft of user ${user.id} that was never submitted`,
    );
  }
  const syncRev = form.syncRev + 1;
  await transaction
    .update(forms)
    .set({ deleted: true, syncRev, updatedAt: new Date() })
    .where(eq(forms.id, formId));
  await addFormEvent(transaction, { formId, kind: 'deleted', userId: user.id });
  return syncRev;
}
