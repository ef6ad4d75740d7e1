import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { groupBy } from '../groupBy';
import { users } from '../users/tables';
import type { FormDetail } from './schemas';
import { auditEntries, formEvents, type FormRow } from './tables';

type AuditEntry = FormDetail['auditEntries'][number];
type FormEventRow = typeof formEvents.$inferSelect;
type GetUserName = (userId: string | null) => string;

async function loadUserNames(db: Database, userIds: (string | null)[]): Promise<GetUserName> {
  const rows = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, [...new Set(userIds.filter(id => id !== null))]));
  const names = new Map<string | null, string>(rows.map(row => [row.id, row.displayName]));
  return userId => names.get(userId) ?? '';
}

const ISO_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/**
 * Returns each form's entries, in the order of `forms` and up to its `syncRev`, since a write may
 * have committed after it was read. PostgreSQL builds the JSON, because mapping a batch's
 * thousands of rows would block the event loop.
 */
async function loadAuditEntries(db: Database, forms: FormRow[]): Promise<AuditEntry[][]> {
  const formIds = sql.param(forms.map(form => form.id));
  const syncRevs = sql.param(forms.map(form => form.syncRev));
  const { rows } = await db.execute<{ entries: AuditEntry[] }>(sql`
    select to_json(array(
      select entry from ${auditEntries} stored join ${users} author on author.id = stored.user_id,
        lateral (
          select stored.id, sequence, kind, field_id as "fieldId", user_id as "userId",
            display_name as "userName", lat, lon, accuracy_m as "accuracyM",
            old_value as "oldValue", new_value as "newValue",
            to_char(at at time zone 'UTC', ${ISO_INSTANT_FORMAT}) as at,
            to_char(received_at at time zone 'UTC', ${ISO_INSTANT_FORMAT}) as "receivedAt"
        ) entry
      where stored.form_id = form.id and stored.sync_rev <= form.sync_rev
      order by stored.sync_rev, stored.sequence
    )) as entries
    from unnest(${formIds}::uuid[], ${syncRevs}::integer[]) with ordinality form(id, sync_rev, position)
    order by position`);
  return rows.map(row => row.entries);
}

function toFormDetail(
  form: FormRow,
  entries: AuditEntry[],
  events: FormEventRow[],
  getUserName: GetUserName,
): FormDetail {
  return {
    id: form.id,
    templateId: form.templateId,
    templateVersion: form.templateVersion,
    status: form.status,
    title: form.title,
    workOrder: form.workOrder,
    ownerId: form.ownerId,
    ownerName: getUserName(form.ownerId),
    duplicateStatus: form.duplicateStatus,
    assigneeId: form.assigneeId,
    syncRev: form.syncRev,
    deleted: form.deleted,
    values: form.values,
    signedAt: form.signedAt?.toISOString() ?? null,
    sourceFormId: form.sourceFormId,
    isConflictCopy: form.sourceKind === 'conflictCopy',
    createdAt: form.createdAt.toISOString(),
    updatedAt: form.updatedAt.toISOString(),
    submittedAt: form.submittedAt?.toISOString() ?? null,
    dueDate: form.dueDate,
    sender: form.sentById === null ? null : { name: getUserName(form.sentById), note: form.note },
    rejection:
      form.rejectionComment === null
        ? null
        : {
            comment: form.rejectionComment,
            byName: getUserName(form.rejectedById),
            at: (form.rejectedAt ?? form.updatedAt).toISOString(),
          },
    auditEntries: entries,
    events: events.map(({ formId, userId, targetUserId, at, ...event }) => ({
      ...event,
      userName: userId && getUserName(userId),
      targetUserName: targetUserId && getUserName(targetUserId),
      at: at.toISOString(),
    })),
  };
}

/** Adds names and history with three queries, however many forms there are. */
export async function loadFormDetails(db: Database, forms: FormRow[]): Promise<FormDetail[]> {
  const formIds = forms.map(form => form.id);
  const entryLists = await loadAuditEntries(db, forms);
  const events = await db
    .select()
    .from(formEvents)
    .where(inArray(formEvents.formId, formIds))
    .orderBy(formEvents.id);
  const getUserName = await loadUserNames(db, [
    ...forms.flatMap(form => [form.ownerId, form.sentById, form.rejectedById]),
    ...events.flatMap(event => [event.userId, event.targetUserId]),
  ]);
  const eventsByForm = groupBy(events, event => event.formId);
  return forms.map((form, index) =>
    toFormDetail(form, entryLists[index], eventsByForm.get(form.id) ?? [], getUserName),
  );
}
