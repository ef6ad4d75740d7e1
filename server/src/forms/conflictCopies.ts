import { and, count, eq, isNull, ne, not, or, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Transaction } from '../database/connection';
import { hasBeenAssignedTo, isFormVisibleTo, type Actor } from './access';
import type { FormWrite } from './schemas';
import type { WritableForm } from './statements';
import { forms, isOpenForm, type FormRow } from './tables';

type FormSource = Pick<FormRow, 'sourceFormId' | 'sourceKind' | 'originalFormId'>;

const NO_SOURCE: FormSource = { sourceFormId: null, sourceKind: null, originalFormId: null };

/** A source that the user cannot reach is dropped: it is no reason to refuse their work. */
export async function resolveSource(
  db: Database,
  user: Actor,
  { sourceFormId, isConflictCopy }: FormWrite,
): Promise<FormSource> {
  if (!sourceFormId) {
    return NO_SOURCE;
  }
  const [source] = await db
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

const lockCopies = definePreparedQuery(db =>
  db
    .select({ result: sql`result` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('originalId')}, 0)) result`)
    .prepare('lock_copies'),
);

const countRoutedCopies = definePreparedQuery(db => {
  const originalId = sql.placeholder('originalId');
  return db
    .select({ copyCount: count() })
    .from(forms)
    .where(
      and(
        or(eq(forms.id, originalId), eq(forms.originalFormId, originalId)),
        ne(forms.id, sql.placeholder('formId')),
        not(isOpenForm),
        not(forms.deleted),
        or(isNull(forms.duplicateStatus), eq(forms.duplicateStatus, 'released')),
      ),
    )
    .prepare('count_routed_copies');
});

/** Whether the same job has been submitted and routed as the original or as a conflict copy. */
export async function isPossibleDuplicate(
  transaction: Transaction,
  form: WritableForm,
): Promise<boolean> {
  const parameters = { formId: form.id, originalId: form.originalFormId ?? form.id };
  // Without the lock, two copies that are submitted together would not see each other.
  await lockCopies(transaction).execute(parameters);
  const [{ copyCount }] = await countRoutedCopies(transaction).execute(parameters);
  return copyCount > 0;
}
