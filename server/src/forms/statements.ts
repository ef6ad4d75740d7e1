import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { formOperations, formParticipants, forms, type FormRow } from './tables';

// The prepared statements of a device's write, which is the server's busiest path.

const CREATION_COLUMNS = [
  'id',
  'orgId',
  'templateId',
  'templateVersion',
  'ownerId',
  'createdAt',
  'sourceFormId',
  'sourceKind',
  'originalFormId',
] as const;

const MUTABLE_COLUMNS = [
  'assigneeId',
  'status',
  'values',
  'title',
  'workOrder',
  'signedAt',
  'syncRev',
  'duplicateStatus',
  'sentById',
  'note',
  'startedAt',
  'rejectionComment',
  'rejectedById',
  'rejectedAt',
  'submittedById',
  'submittedAt',
  'updatedAt',
] as const;

/** The columns that a device's write can set. */
export type WritableForm = Pick<
  FormRow,
  (typeof CREATION_COLUMNS)[number] | (typeof MUTABLE_COLUMNS)[number]
>;

const isThisForm = eq(forms.id, sql.placeholder('id'));

const selectFormForUpdate = definePreparedQuery(db =>
  db.select().from(forms).where(isThisForm).for('no key update').prepare('select_form_for_update'),
);

/** Not scoped to an organisation: a device chooses the id, and it may collide with any form. */
export async function lockForm(transaction: Transaction, id: string): Promise<FormRow | undefined> {
  const [form] = await selectFormForUpdate(transaction).execute({ id });
  return form;
}

const insertFormRow = definePreparedQuery(db =>
  db
    .insert(forms)
    .values(createPlaceholders([...CREATION_COLUMNS, ...MUTABLE_COLUMNS]))
    .prepare('insert_form'),
);

const updateFormRow = definePreparedQuery(db =>
  db
    .update(forms)
    .set(createPlaceholders(MUTABLE_COLUMNS))
    .where(isThisForm)
    .prepare('update_form'),
);

export async function insertForm(transaction: Transaction, form: WritableForm): Promise<void> {
  await insertFormRow(transaction).execute(form);
}

export async function updateForm(transaction: Transaction, form: WritableForm): Promise<void> {
  await updateFormRow(transaction).execute(form);
}

export type OperationKey = Pick<typeof formOperations.$inferSelect, 'formId' | 'id' | 'userId'>;

const selectOperation = definePreparedQuery(db =>
  db
    .select({ syncRev: formOperations.syncRev })
    .from(formOperations)
    .where(
      and(
        eq(formOperations.formId, sql.placeholder('formId')),
        eq(formOperations.id, sql.placeholder('id')),
        eq(formOperations.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_operation'),
);

/** The revision that the operation produced, if it has been applied. */
export async function findOperationRevision(
  transaction: Transaction,
  operation: OperationKey,
): Promise<number | undefined> {
  const [row] = await selectOperation(transaction).execute(operation);
  return row?.syncRev;
}

const insertOperation = definePreparedQuery(db => {
  const { formId, id, userId, syncRev, submittedAt } = createPlaceholders([
    'formId',
    'id',
    'userId',
    'syncRev',
    'submittedAt',
  ]);
  const operation = db
    .$with('operation')
    .as(db.insert(formOperations).values({ formId, id, userId, syncRev }));
  return db
    .with(operation)
    .insert(formParticipants)
    .values({ formId, userId, hasHandled: true, submittedAt })
    .onConflictDoUpdate({
      target: [formParticipants.formId, formParticipants.userId],
      set: { hasHandled: true, submittedAt },
    })
    .prepare('insert_operation');
});

/** Records the operation for a repeat, and its user as having handled the form. */
export async function recordOperation(
  transaction: Transaction,
  operation: OperationKey,
  { syncRev, submittedAt }: WritableForm,
): Promise<void> {
  await insertOperation(transaction).execute({ ...operation, syncRev, submittedAt });
}

const upsertArchiveRows = definePreparedQuery(db => {
  const { id, ownerId, submittedAt } = createPlaceholders(['id', 'ownerId', 'submittedAt']);
  return db
    .insert(formParticipants)
    .select(
      sql`select ${id}::uuid, user_id, true, ${submittedAt}::timestamptz
          from (
            select user_id from ${formParticipants} where form_id = ${id} and has_handled
            union select ${ownerId}::uuid
          ) as handlers`,
    )
    .onConflictDoUpdate({
      target: [formParticipants.formId, formParticipants.userId],
      set: { hasHandled: true, submittedAt },
    })
    .prepare('upsert_archive_rows');
});

/** Lists a submitted form in the archive of its owner and of everyone who has handled it. */
export async function addToArchives(transaction: Transaction, form: WritableForm): Promise<void> {
  await upsertArchiveRows(transaction).execute(form);
}
