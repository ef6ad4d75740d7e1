import { randomUUID } from 'node:crypto';
import {
  evaluateForm,
  getAttachmentReferences,
  getFormTitle,
  getFormValues,
  getInvalidFieldIds,
  getMissingFieldIds,
  getSignedAt,
  getSubmittedValues,
  getWorkOrder,
  verifySignatures,
  type FormState,
  type FormValues,
} from '@triplicate/form-engine';
import type { FormEvent, Schemas, User } from '../../src/services/api/apiTypes';
import {
  isOpen,
  Refusal,
  toFormDetail,
  type MemoryDatabase,
  type MemoryForm,
  type MemoryTemplate,
} from './MemoryDatabase';

export type FormOperation =
  | { kind: 'save' | 'submit'; body: Schemas['FormWrite'] }
  | { kind: 'handover'; body: Schemas['FormHandOver'] }
  | { kind: 'delete'; body: Schemas['FormOperation'] };

function createForm(id: string, template: MemoryTemplate, owner: User): MemoryForm {
  const now = new Date().toISOString();
  return {
    id,
    templateId: template.id,
    templateVersion: template.version,
    status: 'draft',
    title: null,
    workOrder: null,
    ownerId: owner.id,
    ownerName: owner.displayName,
    assigneeId: owner.id,
    participantIds: new Set([owner.id]),
    duplicateStatus: null,
    syncRev: 0,
    deleted: false,
    values: {},
    signedAt: null,
    sourceFormId: null,
    isConflictCopy: false,
    createdAt: now,
    updatedAt: now,
    submittedAt: null,
    dueDate: null,
    sender: null,
    rejection: null,
    auditEntries: [],
    events: [],
  };
}

function addEvent(form: MemoryForm, event: Pick<FormEvent, 'kind'> & Partial<FormEvent>): void {
  const defaults = { userName: null, targetUserName: null, comment: null, details: {} };
  form.events.push({
    id: form.events.length + 1,
    at: new Date().toISOString(),
    ...defaults,
    ...event,
  });
}

function setValues(form: MemoryForm, state: FormState, values: FormValues): void {
  Object.assign(form, {
    values,
    title: getFormTitle(state),
    workOrder: getWorkOrder(state),
    signedAt: getSignedAt(state),
  });
}

function setAssignee(form: MemoryForm, assignee: User): void {
  form.status = 'assigned';
  form.assigneeId = assignee.id;
  form.participantIds.add(assignee.id);
}

function validateState(
  database: MemoryDatabase,
  formId: string,
  state: FormState,
  isSubmit: boolean,
): void {
  const attachmentIds = getAttachmentReferences(state.template, getFormValues(state))
    .map(({ id }) => id)
    .filter(id => database.attachments.get(id)?.formId !== formId);
  const missingFieldIds = getMissingFieldIds(state);
  const invalidFieldIds = getInvalidFieldIds(state);
  if (verifySignatures(state).length > 0) {
    throw new Refusal(422, 'signatureMismatch');
  }
  if (isSubmit && missingFieldIds.length + invalidFieldIds.length > 0) {
    throw new Refusal(422, 'formIncomplete', { missingFieldIds, invalidFieldIds });
  }
  if (attachmentIds.length > 0) {
    throw new Refusal(422, 'attachmentMissing', { attachmentIds });
  }
}

function writeForm(
  database: MemoryDatabase,
  user: User,
  formId: string,
  operation: Exclude<FormOperation, { kind: 'delete' }>,
): MemoryForm {
  const { body } = operation;
  const template = database.getTemplate(body.templateId, body.templateVersion);
  const form = database.forms.get(formId) ?? {
    ...createForm(formId, template, user),
    sourceFormId: body.sourceFormId ?? null,
    isConflictCopy: body.isConflictCopy ?? false,
  };
  const state = evaluateForm(template.compiled, body.values);
  validateState(database, formId, state, operation.kind === 'submit');
  const receivedAt = new Date().toISOString();
  const userName = user.displayName;
  const details = body.origin ?? {};

  if (operation.kind === 'handover') {
    const recipient = database.users.find(({ id }) => id === operation.body.recipientId);
    if (!recipient) {
      throw new Refusal(422, 'recipientUnavailable');
    }
    const note = operation.body.note ?? null;
    setAssignee(form, recipient);
    form.sender = { name: userName, note };
    addEvent(form, {
      kind: 'handedOver',
      userName,
      targetUserName: recipient.displayName,
      comment: note,
      details,
    });
  } else if (operation.kind === 'submit') {
    Object.assign(form, { status: 'distributed', submittedAt: receivedAt, rejection: null });
    addEvent(form, { kind: 'submitted', userName, details });
  }
  setValues(form, state, isOpen(form) ? getFormValues(state) : getSubmittedValues(state));
  const knownIds = new Set(form.auditEntries.map(({ id }) => id));
  for (const entry of body.auditEntries.filter(({ id }) => !knownIds.has(id))) {
    form.auditEntries.push({ ...entry, userId: user.id, userName, receivedAt });
  }
  database.forms.set(formId, form);
  return form;
}

function deleteForm(user: User, form: MemoryForm): MemoryForm {
  if (form.status !== 'draft' || form.ownerId !== user.id) {
    throw new Refusal(422, 'formNotDeletable');
  }
  form.deleted = true;
  return form;
}

export function applyOperation(
  database: MemoryDatabase,
  user: User,
  id: string,
  operation: FormOperation,
): Schemas['FormWriteResult'] {
  const { operationId, syncRev } = operation.body;
  const stored = database.forms.get(id);
  const recordedRevision = database.revisionsByOperationId.get(operationId);
  if (
    recordedRevision !== undefined ||
    (operation.kind === 'delete' && stored?.deleted !== false)
  ) {
    return { id, syncRev: recordedRevision ?? syncRev, status: stored?.status ?? 'draft' };
  }
  if (stored && !stored.participantIds.has(user.id)) {
    throw new Refusal(404, 'notFound');
  }
  if (stored && (stored.syncRev !== syncRev || stored.assigneeId !== user.id || !isOpen(stored))) {
    throw new Refusal(409, 'syncConflict', { form: toFormDetail(stored) });
  }
  const form =
    operation.kind === 'delete'
      ? deleteForm(user, database.getForm(id))
      : writeForm(database, user, id, operation);
  form.syncRev += 1;
  form.updatedAt = new Date().toISOString();
  database.revisionsByOperationId.set(operationId, form.syncRev);
  return { id, syncRev: form.syncRev, status: form.status };
}

/** Stands in for the office, which prepares a form for `owner`. */
export function assignForm(
  database: MemoryDatabase,
  template: MemoryTemplate,
  owner: User,
  values: FormValues = {},
): MemoryForm {
  const form = { ...createForm(randomUUID(), template, owner), syncRev: 1 };
  const state = evaluateForm(template.compiled, values);
  setValues(form, state, getFormValues(state));
  setAssignee(form, owner);
  form.sender = { name: 'The office', note: null };
  database.forms.set(form.id, form);
  return form;
}

/** Stands in for the office, which gives an open form to `owner`. */
export function reassignForm(form: MemoryForm, owner: User): void {
  setAssignee(form, owner);
  Object.assign(form, {
    ownerId: owner.id,
    ownerName: owner.displayName,
    syncRev: form.syncRev + 1,
  });
}

/** Stands in for an approver, who returns a submitted form to its owner. */
export function rejectForm(form: MemoryForm, comment: string, byName: string): void {
  form.status = 'assigned';
  form.assigneeId = form.ownerId;
  form.rejection = { comment, byName, at: new Date().toISOString() };
  form.syncRev += 1;
  addEvent(form, { kind: 'rejected', userName: byName, comment });
}
