import { inArray } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { groupBy } from '../groupBy';
import { users } from '../users/tables';
import type { FormDetail } from './schemas';
import { auditEntries, formEvents, type FormRow } from './tables';

type AuditEntryRow = typeof auditEntries.$inferSelect;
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

function toFormDetail(
  form: FormRow,
  entries: AuditEntryRow[],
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
    auditEntries: entries
      // A write may have committed since `form` was read.
      .filter(entry => entry.syncRev <= form.syncRev)
      .map(({ formId, syncRev, at, receivedAt, ...entry }) => ({
        ...entry,
        userName: getUserName(entry.userId),
        at: at.toISOString(),
        receivedAt: receivedAt.toISOString(),
      })),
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
  const entries = await db
    .select()
    .from(auditEntries)
    .where(inArray(auditEntries.formId, formIds))
    .orderBy(auditEntries.syncRev, auditEntries.sequence);
  const events = await db
    .select()
    .from(formEvents)
    .where(inArray(formEvents.formId, formIds))
    .orderBy(formEvents.id);
  const getUserName = await loadUserNames(db, [
    ...forms.flatMap(form => [form.ownerId, form.sentById, form.rejectedById]),
    ...entries.map(entry => entry.userId),
    ...events.flatMap(event => [event.userId, event.targetUserId]),
  ]);
  const entriesByForm = groupBy(entries, entry => entry.formId);
  const eventsByForm = groupBy(events, event => event.formId);
  return forms.map(form =>
    toFormDetail(
      form,
      entriesByForm.get(form.id) ?? [],
      eventsByForm.get(form.id) ?? [],
      getUserName,
    ),
  );
}
