import {
  diffFormValues,
  getAttachmentReferences,
  getFormValues,
  type FormValues,
} from '@triplicate/form-engine';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/connection';
import { UnprocessableError } from '../http/errors';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { assertActiveRecipients } from '../users/queries';
import { users } from '../users/tables';
import { canApplyAction, isFormOpen } from '../workflows/formStateMachine';
import { isFormVisibleTo, type Actor } from './access';
import { createServerEntries, insertAuditEntries } from './auditTrail';
import { addFormEvents } from './events';
import { forms, type FormRow, type NewFormEvent } from './tables';
import { evaluateClientValues, summarizeForm } from './valueChecks';

export interface Job {
  /** Chosen by the client, so that a repeated request creates nothing. */
  id: string;
  assigneeId: string;
  dueDate: string | null;
  note?: string | null;
  values: FormValues;
}

export type AssignmentRefusal = 'notFound' | 'alreadySubmitted' | 'notAssigned' | 'alreadyStarted';

export interface AssignmentResult {
  formId: string;
  /** Null if the form was changed. */
  refusal: AssignmentRefusal | null;
}

type AssignedForm = Pick<FormRow, 'id' | 'status' | 'assignedById' | 'startedAt'> & {
  assigneeName: string;
};

interface AssignmentChange {
  findRefusal?(form: AssignedForm): AssignmentRefusal | null;
  columns: PgUpdateSetSource<typeof forms>;
  describeEvent(form: AssignedForm): Omit<NewFormEvent, 'formId'>;
}

/**
 * Creates pre-filled forms that their assignees own, and returns the ids of those that did not
 * exist yet.
 */
export async function createAssignedForms(
  transaction: Transaction,
  actor: Actor,
  version: { templateId: string; templateVersion: number },
  jobs: Job[],
): Promise<string[]> {
  if (jobs.length === 0) {
    return [];
  }
  const { orgId } = actor;
  const { templateId, templateVersion } = version;
  const template = await getCompiledTemplate(transaction, { orgId, templateId, templateVersion });
  await assertActiveRecipients(
    transaction,
    orgId,
    jobs.map(job => job.assigneeId),
  );
  const rows = jobs.map(job => {
    const state = evaluateClientValues(template, job.values);
    const [attachment] = getAttachmentReferences(template, job.values);
    if (attachment) {
      const { fieldId, kind } = attachment;
      throw new UnprocessableError('invalidValue', `A job cannot pre-fill ${kind} ${fieldId}`, {
        fieldId,
      });
    }
    return {
      id: job.id,
      assigneeId: job.assigneeId,
      values: getFormValues(state),
      ...summarizeForm(state),
      dueDate: job.dueDate,
      // jsonb refuses a lone surrogate.
      note: job.note?.toWellFormed() ?? null,
    };
  });

  // One JSON parameter, because drizzle needs longer to build a multi-row insert than it takes to run.
  const { rows: insertedRows } = await transaction.execute<{ id: string }>(sql`
    insert into ${forms} (id, org_id, template_id, template_version, owner_id, assignee_id, status,
      "values", title, work_order, signed_at, due_date, note, sent_by_id, assigned_by_id, assigned_at)
    select id, ${orgId}, ${templateId}, ${templateVersion}, "assigneeId", "assigneeId", 'assigned',
      "values", title, "workOrder", "signedAt", "dueDate", note, ${actor.id}, ${actor.id}, ${new Date()}
    from jsonb_to_recordset(${JSON.stringify(rows)}) as job(id uuid, "assigneeId" uuid, "values" jsonb,
      title text, "workOrder" text, "signedAt" timestamptz, "dueDate" date, note text)
    on conflict do nothing
    returning id`);
  const insertedIds = new Set(insertedRows.map(row => row.id));
  // `delete` keeps only the first of several jobs that share an id, as the insert did.
  const newRows = rows.filter(row => insertedIds.delete(row.id));
  await insertAuditEntries(
    transaction,
    newRows.map(row => ({
      formId: row.id,
      syncRev: 1,
      userId: actor.id,
      entries: createServerEntries(diffFormValues({}, row.values)),
    })),
  );
  await addFormEvents(
    transaction,
    newRows.map(row => ({
      formId: row.id,
      kind: 'assigned',
      userId: actor.id,
      targetUserId: row.assigneeId,
      comment: row.note,
      details: { dueDate: row.dueDate },
    })),
  );
  return newRows.map(row => row.id);
}

async function changeOpenForms(
  transaction: Transaction,
  actor: Actor,
  formIds: string[],
  change: AssignmentChange,
): Promise<AssignmentResult[]> {
  const lockedForms = await transaction
    .select({
      id: forms.id,
      status: forms.status,
      assignedById: forms.assignedById,
      startedAt: forms.startedAt,
      assigneeName: sql<string>`(select ${users.displayName} from ${users} where ${users}.id = ${forms.assigneeId})`,
    })
    .from(forms)
    .where(and(inArray(forms.id, formIds), isFormVisibleTo(actor)))
    .orderBy(forms.id)
    .for('no key update');
  const refusals = new Map(
    lockedForms.map(form => [
      form.id,
      isFormOpen(form.status) ? (change.findRefusal?.(form) ?? null) : 'alreadySubmitted',
    ]),
  );
  const changedForms = lockedForms.filter(form => refusals.get(form.id) === null);
  await transaction
    .update(forms)
    .set({ ...change.columns, syncRev: sql`${forms.syncRev} + 1`, updatedAt: new Date() })
    .where(
      inArray(
        forms.id,
        changedForms.map(form => form.id),
      ),
    );
  await addFormEvents(
    transaction,
    changedForms.map(form => ({
      formId: form.id,
      userId: actor.id,
      ...change.describeEvent(form),
    })),
  );
  return formIds.map(formId => {
    const refusal = refusals.get(formId);
    return { formId, refusal: refusal === undefined ? 'notFound' : refusal };
  });
}

/** Makes `assigneeId` the owner and assignee of open forms, the actor's own drafts included. */
export async function reassignForms(
  transaction: Transaction,
  actor: Actor,
  formIds: string[],
  {
    assigneeId,
    dueDate,
    note,
  }: { assigneeId: string; dueDate?: string | null; note?: string | null },
): Promise<AssignmentResult[]> {
  await assertActiveRecipients(transaction, actor.orgId, [assigneeId]);
  return changeOpenForms(transaction, actor, formIds, {
    columns: {
      status: 'assigned',
      ownerId: assigneeId,
      assigneeId,
      dueDate,
      note,
      sentById: actor.id,
      assignedById: actor.id,
      assignedAt: new Date(),
      // Preparing a draft does not count as work on the job.
      startedAt: sql`case when ${eq(forms.status, 'draft')} then null else ${forms.startedAt} end`,
    },
    describeEvent: form => ({
      kind: form.status === 'draft' ? 'assigned' : 'reassigned',
      targetUserId: assigneeId,
      comment: note,
      details: { previousAssigneeName: form.assigneeName, ...(dueDate && { dueDate }) },
    }),
  });
}

/** Turns assignments that nobody has worked on into drafts of the actor. */
export function recallForms(
  transaction: Transaction,
  actor: Actor,
  formIds: string[],
): Promise<AssignmentResult[]> {
  return changeOpenForms(transaction, actor, formIds, {
    findRefusal(form) {
      if (!canApplyAction(form.status, 'recall') || form.assignedById === null) {
        return 'notAssigned';
      }
      return form.startedAt === null ? null : 'alreadyStarted';
    },
    columns: {
      status: 'draft',
      ownerId: actor.id,
      assigneeId: actor.id,
      dueDate: null,
      note: null,
      sentById: null,
      assignedById: null,
      assignedAt: null,
    },
    describeEvent: form => ({
      kind: 'recalled',
      details: { previousAssigneeName: form.assigneeName },
    }),
  });
}

export function setDueDate(
  transaction: Transaction,
  actor: Actor,
  formIds: string[],
  dueDate: string | null,
): Promise<AssignmentResult[]> {
  return changeOpenForms(transaction, actor, formIds, {
    columns: { dueDate },
    describeEvent: () => ({ kind: 'dueDateChanged', details: { dueDate } }),
  });
}
