import { and, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { buildAuditInsert, type AuditBatch, type NewAuditEntry } from './auditTrail';
import { buildEventInsert, serializeEvents } from './events';
import { formOperations, formParticipants, forms, type FormRow, type NewFormEvent } from './tables';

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
  'routeId',
  'distributedAt',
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

const handlerColumns = { hasHandled: true, ...createPlaceholders(['submittedAt', 'templateId']) };

interface Revision {
  form: WritableForm;
  isNew: boolean;
  operation: OperationKey;
  entries: NewAuditEntry[];
  events: NewFormEvent[];
}

interface PreparedWrite {
  execute(parameters: Record<string, unknown>): Promise<unknown>;
}

/** One statement, because each round trip costs Node more than the rows cost PostgreSQL. */
function prepareFormWrite(db: Database, name: string, formStatement: SQL): PreparedWrite {
  const {
    id: formId,
    operationId,
    userId,
    syncRev,
  } = createPlaceholders(['id', 'operationId', 'userId', 'syncRev']);
  const statements = {
    form: formStatement,
    entries: buildAuditInsert(sql.placeholder('userId'), sql.placeholder('batchesJson')),
    events: buildEventInsert(sql.placeholder('eventsJson')),
    operation: db
      .insert(formOperations)
      .values({ formId, id: operationId, userId, syncRev })
      .getSQL(),
  };
  return db
    .with(
      ...Object.entries(statements).map(([alias, statement]) => db.$with(alias, {}).as(statement)),
    )
    .insert(formParticipants)
    .values({ formId, userId, ...handlerColumns })
    .onConflictDoUpdate({
      target: [formParticipants.formId, formParticipants.userId],
      set: handlerColumns,
    })
    .prepare(name);
}

const writeNewForm = definePreparedQuery(db => {
  const columns = createPlaceholders([...CREATION_COLUMNS, ...MUTABLE_COLUMNS]);
  return prepareFormWrite(db, 'write_new_form', db.insert(forms).values(columns).getSQL());
});

const writeStoredForm = definePreparedQuery(db => {
  const update = db.update(forms).set(createPlaceholders(MUTABLE_COLUMNS)).where(isThisForm);
  return prepareFormWrite(db, 'write_stored_form', update.getSQL());
});

/** Stores a form with its history, the operation for a repeat, and its user as a participant. */
export async function storeRevision(
  transaction: Transaction,
  { form, isNew, operation, entries, events }: Revision,
): Promise<void> {
  const batch: AuditBatch = { formId: form.id, syncRev: form.syncRev, entries };
  await (isNew ? writeNewForm : writeStoredForm)(transaction).execute({
    ...form,
    operationId: operation.id,
    userId: operation.userId,
    batchesJson: JSON.stringify([batch]),
    eventsJson: serializeEvents(events),
  });
}

const upsertArchiveRows = definePreparedQuery(db => {
  const { id, ownerId } = createPlaceholders(['id', 'ownerId']);
  const { submittedAt, templateId } = handlerColumns;
  return db
    .insert(formParticipants)
    .select(
      sql`select ${id}::uuid, user_id, true, ${submittedAt}::timestamptz, ${templateId}::uuid
          from (
            select user_id from ${formParticipants} where form_id = ${id} and has_handled
            union select ${ownerId}::uuid
          ) as handlers`,
    )
    .onConflictDoUpdate({
      target: [formParticipants.formId, formParticipants.userId],
      set: handlerColumns,
    })
    .prepare('upsert_archive_rows');
});

/** Lists a submitted form in the archive of its owner and of everyone who has handled it. */
export async function addToArchives(transaction: Transaction, form: WritableForm): Promise<void> {
  await upsertArchiveRows(transaction).execute(form);
}
