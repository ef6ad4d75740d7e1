import type { Transaction } from '../database/connection';
import { ConflictError, NotFoundError } from '../http/errors';
import { isFormOpen } from '../workflows/formStateMachine';
import { isParticipant, type Actor } from './access';
import { loadFormDetails } from './details';
import type { FormRow } from './tables';

/** Throws a conflict with the server's version unless `user` may change `form` at `syncRev`. */
export async function assertFormCurrent(
  transaction: Transaction,
  user: Actor,
  form: FormRow,
  syncRev: number,
): Promise<void> {
  const isEditable = form.assigneeId === user.id && isFormOpen(form.status) && !form.deleted;
  if (isEditable && form.syncRev === syncRev) {
    return;
  }
  if (!(await isParticipant(transaction, user, form.id))) {
    throw new NotFoundError(`Form ${form.id} does not exist`);
  }
  const [detail] = await loadFormDetails(transaction, [form]);
  throw new ConflictError(
    'syncConflict',
    isEditable
      ? `syncRev ${syncRev} is stale for form ${form.id}; current syncRev is ${form.syncRev}`
      : `Form ${form.id} was submitted, deleted or reassigned; current syncRev is ${form.syncRev}`,
    { form: detail },
  );
}
