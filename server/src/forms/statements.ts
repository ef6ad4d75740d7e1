import { and, eq, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { defineBatchedWrite } from '../database/batchedWrite';
import { definePreparedQuery, type Database, type Transaction } from '../database/connection';
import { buildAuditInsert, serializeAuditBatches, type NewAuditEntry } from './auditTrail';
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
const WRITABLE_COLUMNS = [...CREATION_COLUMNS, ...MUTABLE_COLUMNS];

type ColumnName = (typeof WRITABLE_COLUMNS)[number];

export type WritableForm = Pick<FormRow, ColumnName>;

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

interface Revision {
  form: WritableForm;
  isSubmit: boolean;
  operation: OperationKey;
  entries: NewAuditEntry[];
  events: NewFormEvent[];
}

interface PreparedWrite {
  execute(parameters: Record<string, unknown>): Promise<unknown>;
}

function joinColumns(names: readonly ColumnName[], format: (name: ColumnName) => string): SQL {
  return sql.raw(names.map(format).join(', '));
}

function listColumns(names: readonly ColumnName[]): SQL {
  return joinColumns(names, name => `"${toSnakeCase(name)}"`);
}

function listValues(names: readonly ColumnName[]): SQL {
  return joinColumns(names, name => `revisions."${name}"`);
}

/**
 * Stores forms with their history, the operation for a repeat, and the user as a handler. A submit
 * lists the form in the archive of its owner and of everyone who has handled it. It is one
 * statement, because each round trip costs Node more than the rows cost PostgreSQL.
 */
function prepareFormWrite(
  db: Database,
  name: string,
  formStatement: SQL,
  handlerIds: SQL,
): PreparedWrite {
  const formTypes = joinColumns(WRITABLE_COLUMNS, key => `"${key}" ${forms[key].getSQLType()}`);
  const statements = {
    revisions: sql`select * from jsonb_to_recordset(${sql.placeholder('revisionsJson')})
      as revision("isSubmit" boolean, "operationId" uuid, "userId" uuid, ${formTypes})`,
    form: formStatement,
    entries: buildAuditInsert(sql.placeholder('batchesJson')),
    events: buildEventInsert(sql.placeholder('eventsJson')),
    operation: sql`insert into ${formOperations} (form_id, id, user_id, sync_rev)
      select id, "operationId", "userId", "syncRev" from revisions`,
  };
  return db
    .with(
      ...Object.entries(statements).map(([alias, statement]) => db.$with(alias, {}).as(statement)),
    )
    .insert(formParticipants)
    .select(
      sql`select id, user_id, true, "submittedAt", "templateId", "orgId",
            case when "isSubmit" then get_search_text(title, "workOrder") end
          from revisions, lateral (${handlerIds}) as handlers (user_id)`,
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

const writeNewForms = definePreparedQuery(db => {
  const insert = sql`insert into ${forms} (${listColumns(WRITABLE_COLUMNS)})
    select ${listValues(WRITABLE_COLUMNS)} from revisions`;
  return prepareFormWrite(db, 'write_new_forms', insert, sql`select "userId"`);
});

const writeStoredForm = definePreparedQuery(db => {
  const update = sql`update ${forms} set (${listColumns(MUTABLE_COLUMNS)})
    = (select ${listValues(MUTABLE_COLUMNS)} from revisions) where ${isThisForm}`;
  const handlerIds = sql`select "userId"
    union select "ownerId" where "isSubmit"
    union select user_id from ${formParticipants}
      where "isSubmit" and form_id = ${sql.placeholder('id')} and has_handled`;
  return prepareFormWrite(db, 'write_stored_form', update, handlerIds);
});

function serializeRevisions(revisions: Revision[]): Record<string, string> {
  return {
    revisionsJson: JSON.stringify(
      revisions.map(({ form, isSubmit, operation }) => ({
        isSubmit,
        operationId: operation.id,
        userId: operation.userId,
        // Last, because V8 is slow to add properties after a spread.
        ...form,
      })),
    ),
    batchesJson: serializeAuditBatches(
      revisions.map(({ form, operation, entries }) => ({
        formId: form.id,
        syncRev: form.syncRev,
        userId: operation.userId,
        entries,
      })),
    ),
    eventsJson: serializeEvents(revisions.flatMap(revision => revision.events)),
  };
}

export const insertForm = defineBatchedWrite<Revision>(async (db, revisions) => {
  await writeNewForms(db).execute(serializeRevisions(revisions));
});

export async function updateForm(db: Database, revision: Revision): Promise<void> {
  await writeStoredForm(db).execute({ id: revision.form.id, ...serializeRevisions([revision]) });
}
