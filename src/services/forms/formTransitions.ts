/* Pure functions that return the next state of a form. */
import {
  areValuesEqual,
  evaluateForm,
  getFormValues,
  type FormState,
  type FormValues,
} from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { FormDetail, User } from '../api/apiTypes';
import { findUsedAttachments } from '../attachments/copyAttachments';
import type { PinnedTemplate } from '../templates/TemplateCache';
import { appendAuditEntries, listEdits, type EditOrigin } from './auditEntries';
import type { LocalForm, OutstandingRequest } from './LocalForm';
import { createFormDisplay } from './summarizeForm';

const IDLE_SYNC_STATE = {
  committedValues: null,
  auditEntries: [],
  sentEntryCount: 0,
  pendingAction: null,
  request: null,
  syncError: null,
} satisfies Partial<LocalForm>;

/** The draft has no audit entries; `commitEdits` adds them if `committedValues` is set. */
export function createDraftForm(
  template: PinnedTemplate,
  owner: User,
  values: FormValues,
): LocalForm {
  const state = evaluateForm(template.compiled, values);
  const createdAt = new Date().toISOString();
  return {
    ...IDLE_SYNC_STATE,
    id: createUuid(),
    templateId: template.id,
    templateVersion: template.version,
    status: 'draft',
    ownerId: owner.id,
    ownerName: owner.displayName,
    sourceFormId: null,
    isConflictCopy: false,
    createdAt,
    updatedAt: createdAt,
    submittedAt: null,
    dueDate: null,
    sender: null,
    rejection: null,
    syncRev: 0,
    historyRev: 0,
    values: getFormValues(state),
    baseValues: {},
    attachments: [],
    notice: null,
    display: createFormDisplay(template, state),
  };
}

/** Returns the server's version of a form. `previous` passes on its files and its notice. */
export function createPulledForm(
  template: PinnedTemplate,
  detail: FormDetail,
  previous?: LocalForm,
): LocalForm {
  const { values } = detail;
  const knownAttachments = previous?.attachments ?? [];
  const newAttachments = findUsedAttachments(template.compiled, values, []).filter(
    ({ id }) => !knownAttachments.some(known => known.id === id),
  );
  return {
    ...IDLE_SYNC_STATE,
    id: detail.id,
    templateId: detail.templateId,
    templateVersion: detail.templateVersion,
    status: detail.status,
    ownerId: detail.ownerId,
    ownerName: detail.ownerName,
    sourceFormId: detail.sourceFormId,
    isConflictCopy: detail.isConflictCopy,
    createdAt: detail.createdAt,
    updatedAt: detail.updatedAt,
    submittedAt: detail.submittedAt,
    dueDate: detail.dueDate,
    sender: detail.sender,
    rejection: detail.rejection,
    syncRev: detail.syncRev,
    historyRev: detail.syncRev,
    values,
    baseValues: null,
    attachments: [...knownAttachments, ...newAttachments],
    notice: previous?.notice ?? null,
    display: createFormDisplay(template, evaluateForm(template.compiled, values)),
  };
}

export function applyEdit(form: LocalForm, state: FormState): LocalForm {
  return {
    ...form,
    values: getFormValues(state),
    baseValues: form.baseValues ?? form.values,
    committedValues: form.committedValues ?? form.values,
  };
}

/** Adds an audit entry for each field that changed since the last commit. */
export function commitEdits(
  form: LocalForm,
  template: PinnedTemplate,
  origin: EditOrigin,
  state?: FormState,
): LocalForm {
  if (!form.committedValues) {
    return form;
  }
  const edits = listEdits(template.compiled, form.committedValues, form.values);
  return {
    ...form,
    committedValues: null,
    auditEntries: appendAuditEntries(form.auditEntries, edits, origin),
    updatedAt: origin.at,
    syncError: null,
    display: createFormDisplay(template, state ?? evaluateForm(template.compiled, form.values)),
  };
}

/** Edits that were made while `request` was in flight stay unsynced, on the new base. */
export function acknowledgeRequest(
  form: LocalForm,
  request: OutstandingRequest,
  syncRev: number,
): LocalForm {
  const isComplete =
    !form.committedValues &&
    request.endEntryIndex === form.auditEntries.length &&
    areValuesEqual(request.values, form.values);
  return {
    ...form,
    syncRev,
    baseValues: isComplete ? null : request.values,
    sentEntryCount: request.endEntryIndex,
    request: null,
    syncError: null,
  };
}
