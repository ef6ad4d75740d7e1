import { and, eq, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import {
  buildAuditInsert,
  serializeAuditBatches,
  type AuditBatch,
  type NewAuditEntry,
} from './auditTrail';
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
  db: Database,
  operation: OperationKey,
): Promise<number | undefined> {
  const [row] = await selectOperation(db).execute(operation);
  return row?.syncRev;
}

const parameters = createPlaceholders([
  'id',
  'operationId',
  'userId',
  'syncRev',
  'ownerId',
  'isSubmit',
  'submittedAt',
  'templateId',
  'orgId',
  'title',
  'workOrder',
]);

interface Revision {
  form: WritableForm;
  isNew: boolean;
  isSubmit: boolean;
  operation: OperationKey;
  entries: NewAuditEntry[];
  events: NewFormEvent[];
}

interface PreparedWrite {
  execute(parameters: Record<string, unknown>): Promise<unknown>;
}

/** One statement, because each round trip costs Node more than the rows cost PostgreSQL. */
function prepareFormWrite(
  db: Database,
  name: string,
  formStatement: SQL,
  handlerIds: SQL,
): PreparedWrite {
  const { id: formId, operationId, userId, syncRev, submittedAt, templateId, orgId } = parameters;
  const searchText = sql`case when ${parameters.isSubmit}
    then get_search_text(${parameters.title}, ${parameters.workOrder}) end`;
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
    .select(
      sql`select ${formId}::uuid, user_id, true, ${submittedAt}::timestamptz, ${templateId}::uuid,
            ${orgId}::uuid, ${searchText}
          from (${handlerIds}) as handlers (user_id)`,
    )
    .onConflictDoUpdate({
      target: [formParticipants.formId, formParticipants.userId],
      set: {
        hasHandled: true,
        submittedAt: sql`excluded.submitted_at`,
        templateId: sql`excluded.template_id`,
        orgId: sql`excluded.org_id`,
        searchText: sql`excluded.search_text`,
      },
    })
    .prepare(name);
}

const writeNewForm = definePreparedQuery(db => {
  const columns = createPlaceholders([...CREATION_COLUMNS, ...MUTABLE_COLUMNS]);
  const insert = db.insert(forms).values(columns);
  const handlerIds = sql`select ${parameters.userId}::uuid`;
  return prepareFormWrite(db, 'write_new_form', insert.getSQL(), handlerIds);
});

const writeStoredForm = definePreparedQuery(db => {
  const { id, userId, ownerId, isSubmit } = parameters;
  const update = db.update(forms).set(createPlaceholders(MUTABLE_COLUMNS)).where(isThisForm);
  const handlerIds = sql`select ${userId}::uuid
    union select ${ownerId}::uuid where ${isSubmit}
    union select user_id from ${formParticipants} where ${isSubmit} and form_id = ${id} and has_handled`;
  return prepareFormWrite(db, 'write_stored_form', update.getSQL(), handlerIds);
});

/**
 * Stores a form with its history, the operation for a repeat, and its user as a handler. A submit
 * lists the form in the archive of its owner and of everyone who has handled it.
 */
export async function storeRevision(
  db: Database,
  { form, isNew, isSubmit, operation, entries, events }: Revision,
): Promise<void> {
  const batch: AuditBatch = { formId: form.id, syncRev: form.syncRev, entries };
  await (isNew ? writeNewForm : writeStoredForm)(db).execute({
    isSubmit,
    operationId: operation.id,
    userId: operation.userId,
    batchesJson: serializeAuditBatches([batch]),
    eventsJson: serializeEvents(events),
    // Last, because V8 is slow to add properties after a spread.
    ...form,
  });
}
