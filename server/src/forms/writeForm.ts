import {
  getAttachmentReferences,
  getFormValues,
  getHiddenValueChanges,
  getSubmittedValues,
  sanitizeValue,
  type CompiledTemplate,
  type FormState,
  type FormValues,
} from '@triplicate/form-engine';
import { min } from 'date-fns';
import type { Pool } from 'pg';
import { assertAttachmentsUploaded } from '../attachments/queries';
import { runInLazyTransaction, type LazyTransaction } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { ApiError, UnprocessableError } from '../http/errors';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { assertActiveRecipients } from '../users/queries';
import { getNextStatus } from '../workflows/formStateMachine';
import { planRouting } from '../workflows/planRouting';
import type { RouteRow } from '../workflows/tables';
import type { Transition } from '../workflows/transition';
import type { Actor } from './access';
import {
  createServerEntries,
  findUnauditedChanges,
  omitKnownEntries,
  type NewAuditEntry,
} from './auditTrail';
import { isPossibleDuplicate, resolveSource } from './conflictCopies';
import type { FormWrite, FormWriteResult } from './schemas';
import {
  findOperationRevision,
  insertForm,
  lockForm,
  updateForm,
  type WritableForm,
} from './statements';
import { assertFormCurrent } from './syncConflicts';
import type { FormRow, NewFormEvent } from './tables';
import {
  assertFormComplete,
  assertSignaturesIntact,
  assertValueFitsField,
  evaluateClientValues,
  summarizeForm,
} from './valueChecks';

export type WriteAction =
  | { kind: 'save' }
  | { kind: 'handOver'; recipientId: string; note: string | null }
  | { kind: 'submit'; routes: RouteRow[] };

export interface WriteRequest {
  user: Actor;
  formId: string;
  body: FormWrite;
  action: WriteAction;
}

/** One attempt to apply a request. */
interface Write extends WriteRequest, LazyTransaction {
  /** The locked row, which is missing for a new form. */
  storedForm: FormRow | undefined;
  /** Assumes that no part of the request is stored or repeated. A primary key refuses one that is. */
  isOptimistic: boolean;
}

async function createBlankForm({ db, user, formId, body }: Write): Promise<WritableForm> {
  const now = new Date();
  return {
    id: formId,
    orgId: user.orgId,
    templateId: body.templateId,
    templateVersion: body.templateVersion,
    ownerId: user.id,
    assigneeId: user.id,
    status: 'draft',
    values: {},
    syncRev: 0,
    title: null,
    workOrder: null,
    signedAt: null,
    duplicateStatus: null,
    sentById: null,
    note: null,
    startedAt: null,
    rejectionComment: null,
    rejectedById: null,
    rejectedAt: null,
    submittedById: null,
    submittedAt: null,
    routeId: null,
    distributedAt: null,
    createdAt: body.createdAt ? min([body.createdAt, now]) : now,
    updatedAt: now,
    ...(await resolveSource(db, user, body)),
  };
}

async function getPinnedTemplate(
  { db, body }: Write,
  form: WritableForm,
): Promise<CompiledTemplate> {
  if (form.templateId !== body.templateId || form.templateVersion !== body.templateVersion) {
    throw new UnprocessableError(
      'templateMismatch',
      `Form ${form.id} is pinned to template ${form.templateId} version ${form.templateVersion}`,
    );
  }
  return getCompiledTemplate(db, form);
}

/** The device's new entries, then one for each change that they omit. */
async function collectAuditEntries(
  { db, formId, body, storedForm, isOptimistic }: Write,
  template: CompiledTemplate,
  values: FormValues,
): Promise<NewAuditEntry[]> {
  const sentEntries = body.auditEntries.toSorted(
    (first, second) => first.sequence - second.sequence,
  );
  const entries = isOptimistic ? sentEntries : await omitKnownEntries(db, formId, sentEntries);
  for (const entry of entries) {
    assertValueFitsField(template, entry.fieldId, entry.oldValue);
    assertValueFitsField(template, entry.fieldId, entry.newValue);
    entry.oldValue = sanitizeValue(entry.oldValue);
    entry.newValue = sanitizeValue(entry.newValue);
  }
  const omittedChanges = findUnauditedChanges(template, storedForm?.values ?? {}, values, entries);
  return [...entries, ...createServerEntries(omittedChanges)];
}

async function applySubmit(
  { beginTransaction, user, storedForm }: Write,
  form: WritableForm,
  state: FormState,
): Promise<WritableForm> {
  assertFormComplete(state);
  // A form that is new to the server has no copies, unless it is one.
  const mayHaveCopies = storedForm !== undefined || form.originalFormId !== null;
  const isReleased = form.duplicateStatus === 'released';
  const isHeld =
    mayHaveCopies && !isReleased && (await isPossibleDuplicate(await beginTransaction(), form));
  return {
    ...form,
    status: getNextStatus(form.status, 'submit'),
    duplicateStatus: isHeld ? 'held' : form.duplicateStatus,
    submittedById: user.id,
    submittedAt: form.updatedAt,
    sentById: null,
    note: null,
    rejectionComment: null,
    rejectedById: null,
    rejectedAt: null,
  };
}

async function applyAction(
  write: Write,
  form: WritableForm,
  state: FormState,
): Promise<WritableForm> {
  const { beginTransaction, user, action } = write;
  switch (action.kind) {
    case 'save':
      return form;
    case 'handOver':
      await assertActiveRecipients(await beginTransaction(), user.orgId, [action.recipientId]);
      return {
        ...form,
        status: getNextStatus(form.status, 'handOver'),
        assigneeId: action.recipientId,
        sentById: user.id,
        note: action.note,
      };
    case 'submit':
      return applySubmit(write, form, state);
  }
}

/** The workflow steps that the action records, and the status that they lead to. */
function planTransition(
  { user, formId, body, action }: Write,
  form: WritableForm,
  state: FormState,
): Transition {
  const changes = { status: form.status };
  if (action.kind === 'save') {
    return { changes, events: [] };
  }
  const userEvent = { formId, userId: user.id, details: body.origin };
  if (action.kind === 'handOver') {
    const { recipientId: targetUserId, note: comment } = action;
    return {
      changes,
      events: [{ kind: 'handedOver', targetUserId, comment, ...userEvent }],
    };
  }
  const submitEvent: NewFormEvent = { kind: 'submitted', ...userEvent };
  if (form.duplicateStatus === 'held') {
    return { changes, events: [submitEvent, { formId, kind: 'duplicateHeld' }] };
  }
  const routing = planRouting(action.routes, form, state);
  return { ...routing, events: [submitEvent, ...routing.events] };
}

async function applyWrite(write: Write): Promise<FormWriteResult> {
  const { db, user, formId, body, action, storedForm } = write;
  const operation = { formId, id: body.operationId, userId: user.id };
  if (storedForm) {
    const mayBeRepeat = !write.isOptimistic || storedForm.syncRev !== body.syncRev;
    const syncRev = mayBeRepeat ? await findOperationRevision(db, operation) : undefined;
    if (syncRev !== undefined) {
      return { id: formId, syncRev, status: storedForm.status };
    }
    await assertFormCurrent(db, user, storedForm, body.syncRev);
  }

  const previousForm = storedForm ?? (await createBlankForm(write));
  const template = await getPinnedTemplate(write, previousForm);
  const state = evaluateClientValues(template, body.values);
  assertSignaturesIntact(state, storedForm, user.id);

  const now = new Date();
  const values = getFormValues(state);
  const clearedValues = action.kind === 'submit' ? getHiddenValueChanges(state) : [];
  const editedForm = {
    ...previousForm,
    ...summarizeForm(state),
    values: clearedValues.length > 0 ? getSubmittedValues(state) : values,
    syncRev: previousForm.syncRev + 1,
    startedAt: previousForm.startedAt ?? now,
    updatedAt: now,
  };
  const form = await applyAction(write, editedForm, state);
  const references = getAttachmentReferences(template, values);
  await assertAttachmentsUploaded(db, { orgId: user.orgId, formId }, references);
  const entries = [
    ...(await collectAuditEntries(write, template, values)),
    ...createServerEntries(clearedValues),
  ];

  const { changes, events, createDependentRows } = planTransition(write, form, state);

  if (createDependentRows) {
    await write.beginTransaction();
  }
  const revision = {
    form: { ...form, ...changes },
    isSubmit: action.kind === 'submit',
    operation,
    entries,
    events,
  };
  await (storedForm ? updateForm(db, revision) : insertForm(write, revision));
  await createDependentRows?.(db);
  return { id: formId, syncRev: form.syncRev, status: changes.status };
}

/** Applies a device's save, hand-over or submit exactly once, and atomically. */
export async function writeForm(pool: Pool, request: WriteRequest): Promise<FormWriteResult> {
  const claimsNewForm = request.body.syncRev === 0;
  const attemptWrite = (isOptimistic: boolean): Promise<FormWriteResult> =>
    runInLazyTransaction(pool, async transaction => {
      const storedForm =
        isOptimistic && claimsNewForm
          ? undefined
          : await lockForm(await transaction.beginTransaction(), request.formId);
      return applyWrite({ storedForm, isOptimistic, ...request, ...transaction });
    });
  try {
    return await attemptWrite(true);
  } catch (error) {
    // The form, the operation or an audit entry may exist after all, from an earlier or concurrent
    // request. A repeat or a conflict then takes precedence over a refusal.
    if (isUniqueViolation(error) || (claimsNewForm && error instanceof ApiError)) {
      return attemptWrite(false);
    }
    throw error;
  }
}
