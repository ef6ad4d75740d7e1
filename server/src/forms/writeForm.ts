import {
  diffFormValues,
  getAttachmentReferences,
  getFormValues,
  getSubmittedValues,
  sanitizeValue,
  type CompiledTemplate,
  type FormState,
  type FormValues,
} from '@triplicate/form-engine';
import { min } from 'date-fns';
import type { Pool } from 'pg';
import { assertAttachmentsUploaded } from '../attachments/queries';
import { runInTransaction, type Transaction } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { UnprocessableError } from '../http/errors';
import { getCompiledTemplate } from '../templates/compiledTemplates';
import { assertActiveRecipients } from '../users/queries';
import { getNextStatus, type FormStatus } from '../workflows/formStateMachine';
import { routeSubmittedForm } from '../workflows/routeSubmittedForm';
import type { Actor } from './access';
import {
  createServerEntries,
  findStoredEntryIds,
  findUnauditedChanges,
  insertAuditEntries,
  orderNewEntries,
  type NewAuditEntry,
} from './auditTrail';
import { isPossibleDuplicate, resolveSource } from './conflictCopies';
import { addFormEvent } from './events';
import type { FormWrite, FormWriteResult } from './schemas';
import {
  addToArchives,
  findOperationRevision,
  insertForm,
  lockForm,
  recordOperation,
  updateForm,
  type WritableForm,
} from './statements';
import { assertFormCurrent } from './syncConflicts';
import type { FormRow } from './tables';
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
  | { kind: 'submit' };

export interface WriteRequest {
  user: Actor;
  formId: string;
  body: FormWrite;
  action: WriteAction;
}

/** A request together with its transaction and the locked row, which is missing for a new form. */
interface Write extends WriteRequest {
  transaction: Transaction;
  storedForm: FormRow | undefined;
}

async function createBlankForm({ transaction, user, formId, body }: Write): Promise<WritableForm> {
  const now = new Date();
  return {
    id: formId,
    orgId: user.orgId,
    templateId: body.templateId,
    templateVersion: body.templateVersion,
    ownerId: user.id,
    assigneeId: user.id,
    ...(await resolveSource(transaction, user, body)),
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
    createdAt: body.createdAt ? min([body.createdAt, now]) : now,
    updatedAt: now,
  };
}

async function getPinnedTemplate(
  { transaction, body }: Write,
  form: WritableForm,
): Promise<CompiledTemplate> {
  if (form.templateId !== body.templateId || form.templateVersion !== body.templateVersion) {
    throw new UnprocessableError(
      'templateMismatch',
      `Form ${form.id} is pinned to template ${form.templateId} version ${form.templateVersion}`,
    );
  }
  return getCompiledTemplate(transaction, form);
}

/** The device's new entries, then one for each change that they omit. */
async function collectAuditEntries(
  { transaction, formId, body, storedForm }: Write,
  template: CompiledTemplate,
  values: FormValues,
): Promise<NewAuditEntry[]> {
  const storedIds = storedForm
    ? await findStoredEntryIds(transaction, formId, body.auditEntries)
    : [];
  const entries = orderNewEntries(body.auditEntries, storedIds);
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
  { transaction, user, storedForm }: Write,
  form: WritableForm,
  state: FormState,
): Promise<WritableForm> {
  assertFormComplete(state);
  // A form that is new to the server has no copies, unless it is one.
  const mayHaveCopies = storedForm !== undefined || form.originalFormId !== null;
  const isReleased = form.duplicateStatus === 'released';
  const isHeld = mayHaveCopies && !isReleased && (await isPossibleDuplicate(transaction, form));
  return {
    ...form,
    status: getNextStatus(form.status, 'submit'),
    values: getSubmittedValues(state),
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
  const { transaction, user, action } = write;
  switch (action.kind) {
    case 'save':
      return form;
    case 'handOver':
      await assertActiveRecipients(transaction, user.orgId, [action.recipientId]);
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

/** Records the action as a workflow step and returns the status that it leads to. */
async function completeAction(
  write: Write,
  form: WritableForm,
  state: FormState,
): Promise<FormStatus> {
  const { transaction, user, formId, action } = write;
  if (action.kind === 'handOver') {
    await addFormEvent(transaction, {
      formId,
      kind: 'handedOver',
      userId: user.id,
      targetUserId: action.recipientId,
      comment: action.note,
    });
  }
  if (action.kind !== 'submit') {
    return form.status;
  }
  if (write.storedForm) {
    await addToArchives(transaction, form);
  }
  await addFormEvent(transaction, { formId, kind: 'submitted', userId: user.id });
  if (form.duplicateStatus === 'held') {
    await addFormEvent(transaction, { formId, kind: 'duplicateHeld' });
    return form.status;
  }
  return routeSubmittedForm(transaction, { form, state });
}

async function applyWrite(
  transaction: Transaction,
  request: WriteRequest,
): Promise<FormWriteResult> {
  const { user, formId, body } = request;
  const operation = { formId, id: body.operationId, userId: user.id };
  const storedForm = await lockForm(transaction, formId);
  if (storedForm) {
    const syncRev = await findOperationRevision(transaction, operation);
    if (syncRev !== undefined) {
      return { id: formId, syncRev, status: storedForm.status };
    }
    await assertFormCurrent(transaction, user, storedForm, body.syncRev);
  }

  const write = { ...request, transaction, storedForm };
  const previousForm = storedForm ?? (await createBlankForm(write));
  const template = await getPinnedTemplate(write, previousForm);
  const state = evaluateClientValues(template, body.values);
  assertSignaturesIntact(state, storedForm, user.id);

  const now = new Date();
  const values = getFormValues(state);
  const editedForm = {
    ...previousForm,
    ...summarizeForm(state),
    values,
    syncRev: previousForm.syncRev + 1,
    startedAt: previousForm.startedAt ?? now,
    updatedAt: now,
  };
  const form = await applyAction(write, editedForm, state);
  const references = getAttachmentReferences(template, values);
  await assertAttachmentsUploaded(transaction, { orgId: user.orgId, formId }, references);
  const entries = [
    ...(await collectAuditEntries(write, template, values)),
    // Submit clears hidden values.
    ...createServerEntries(diffFormValues(values, form.values)),
  ];

  await (storedForm ? updateForm : insertForm)(transaction, form);
  await insertAuditEntries(transaction, user.id, [{ formId, syncRev: form.syncRev, entries }]);
  await recordOperation(transaction, operation, form);
  return { id: formId, syncRev: form.syncRev, status: await completeAction(write, form, state) };
}

/** Applies a device's save, hand-over or submit exactly once, in one transaction. */
export async function writeForm(pool: Pool, request: WriteRequest): Promise<FormWriteResult> {
  const attemptWrite = (): Promise<FormWriteResult> =>
    runInTransaction(pool, transaction => applyWrite(transaction, request));
  try {
    return await attemptWrite();
  } catch (error) {
    // A new form has no row to lock, so a concurrent request may have inserted it first.
    if (isUniqueViolation(error)) {
      return attemptWrite();
    }
    throw error;
  }
}
