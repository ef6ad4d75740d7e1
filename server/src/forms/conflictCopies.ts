import { and, eq, isNull, ne, not, or, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { hasBeenAssignedTo, isFormVisibleTo, type Actor } from './access';
import type { FormWrite } from './schemas';
import type { WritableForm } from './statements';
import { forms, isOpenForm, type FormRow } from './tables';

type FormSource = Pick<FormRow, 'sourceFormId' | 'sourceKind' | 'originalFormId'>;

const NO_SOURCE: FormSource = { sourceFormId: null, sourceKind: null, originalFormId: null };

/** A source that the user cannot reach is dropped: it is no reason to refuse their work. */
export async function resolveSource(
  transaction: Transaction,
  user: Actor,
  { sourceFormId, isConflictCopy }: FormWrite,
): Promise<FormSource> {
  if (!sourceFormId) {
    return NO_SOURCE;
  }
  const [source] = await transaction
    .select({ originalFormId: forms.originalFormId })
    .from(forms)
    .where(and(eq(forms.id, sourceFormId), or(hasBeenAssignedTo(user), isFormVisibleTo(user))));
  if (!source) {
    return NO_SOURCE;
  }
  return isConflictCopy
    ? {
        sourceFormId,
        sourceKind: 'conflictCopy',
        originalFormId: source.originalFormId ?? sourceFormId,
      }
    : { sourceFormId, sourceKind: 'followUp', originalFormId: null };
}

/** Whether the same job has been submitted and routed as the original or as a conflict copy. */
export async function isPossibleDuplicate(
  transaction: Transaction,
  form: WritableForm,
): Promise<boolean> {
  const originalId = form.originalFormId ?? form.id;
  // Without the lock, two copies that are submitted together would not see each other.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${originalId}, 0))`);
  const routedCopyCount = await transaction.$count(
    forms,
    and(
      or(eq(forms.id, originalId), eq(forms.originalFormId, originalId)),
      ne(forms.id, form.id),
      not(isOpenForm),
      not(forms.deleted),
      or(isNull(forms.duplicateStatus), eq(forms.duplicateStatus, 'released')),
    ),
  );
  return routedCopyCount > 0;
}
