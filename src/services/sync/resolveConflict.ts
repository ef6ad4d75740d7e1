import {
  areValuesEqual,
  diffFormValues,
  getAttachmentReferences,
  getInvalidFieldIds,
  getMissingFieldIds,
  getOwnValue,
  mergeFormValues,
  type MergeResult,
} from '@triplicate/form-engine';
import { v4 as createUuid } from 'uuid';
import type { FormDetail } from '../api/apiTypes';
import {
  copyAttachments,
  copySignedValues,
  findUsedAttachments,
} from '../attachments/copyAttachments';
import { appendAuditEntries, type ValueChange } from '../forms/auditEntries';
import type { ConflictReason, FormNotice } from '../forms/FormSummary';
import { commitEdits, createDraftForm, createPulledForm } from '../forms/formTransitions';
import { isOpenForm, type LocalForm } from '../forms/LocalForm';
import { createFormDisplay } from '../forms/summarizeForm';
import type { PinnedTemplate } from '../templates/TemplateCache';
import { isEditableBy, storeHistory } from './pullForms';
import type { SyncRun } from './SyncRun';

type Merge = Extract<MergeResult, { status: 'merged' }>;

interface Conflict {
  run: SyncRun;
  template: PinnedTemplate;
  /** Its edits are committed, and its `auditEntries` are only those that the server lacks. */
  local: LocalForm;
  server: FormDetail;
}

function getMergeNotice({ local }: Conflict, merge: Merge): FormNotice | null {
  const issueCount =
    getMissingFieldIds(merge.state).length + getInvalidFieldIds(merge.state).length;
  if (local.pendingAction?.kind === 'delete') {
    return { kind: 'deleteCancelled' };
  }
  if (local.pendingAction?.kind === 'submit' && issueCount > 0) {
    return { kind: 'incompleteAfterMerge' };
  }
  const replacedFieldCount = merge.displacedValues.length;
  const isUnchanged = replacedFieldCount === 0 && areValuesEqual(merge.values, local.values);
  return isUnchanged ? null : { kind: 'merged', replacedFieldCount };
}

/**
 * Fields with local entries that the merge returned to the server's value without a conflict, such
 * as a total whose input was displaced. The server sees no change in them and adds no entry.
 */
function listRevertedValues({ local, server }: Conflict, merge: Merge): ValueChange[] {
  const fieldIds = new Set(local.auditEntries.map(({ fieldId }) => fieldId));
  merge.displacedValues.forEach(({ fieldId }) => fieldIds.delete(fieldId));
  diffFormValues(server.values, merge.values).forEach(({ fieldId }) => fieldIds.delete(fieldId));
  return diffFormValues(local.values, merge.values)
    .filter(({ fieldId }) => fieldIds.has(fieldId))
    .map(change => ({ ...change, kind: 'merge' }));
}

function storeMerge(conflict: Conflict, merge: Merge): void {
  const { run, template, local, server } = conflict;
  const { forms, position } = run.context;
  const notice = getMergeNotice(conflict, merge);
  const isActionCancelled = notice !== null && notice.kind !== 'merged';
  const mergeNotes = merge.displacedValues.map(
    ({ fieldId, displacedValue, keptValue }): ValueChange => ({
      kind: 'merge',
      fieldId,
      oldValue: displacedValue,
      newValue: keptValue,
    }),
  );
  const changes = [...mergeNotes, ...listRevertedValues(conflict, merge)];
  forms.putForm({
    ...createPulledForm(template, server, local),
    values: merge.values,
    baseValues: server.values,
    auditEntries: appendAuditEntries(local.auditEntries, changes, position.getEditOrigin()),
    pendingAction: isActionCancelled ? null : local.pendingAction,
    notice: notice ?? local.notice,
    display: createFormDisplay(template, merge.state),
  });
  storeHistory(run.context, server);
  const needsReview = isActionCancelled || (mergeNotes.length > 0 && !local.pendingAction);
  run.result.conflictCount += Number(needsReview);
}

function storeConflictCopy({ run, template, local }: Conflict, reason: ConflictReason): string {
  const { accountStore, forms } = run.context;
  const usedAttachments = findUsedAttachments(template.compiled, local.values, local.attachments);
  // Unsynced entries can refer to an attachment that is no longer used, such as a cleared signature.
  const entriesJson = JSON.stringify(local.auditEntries);
  const auditedAttachments = local.attachments.filter(
    ({ id, kind }) =>
      kind === 'signature' &&
      entriesJson.includes(id) &&
      !usedAttachments.some(used => used.id === id),
  );
  const copies = copyAttachments([...usedAttachments, ...auditedAttachments]);
  const values = copySignedValues(template.compiled, local.values, copies);
  const copy: LocalForm = {
    ...createDraftForm(template, accountStore.getState().user, values),
    sourceFormId: local.id,
    isConflictCopy: true,
    attachments: copies.attachments,
    auditEntries: copies
      .replaceIds(local.auditEntries)
      .map(entry => ({ ...entry, id: createUuid() })),
    notice: { kind: 'conflictCopy', reason },
  };
  forms.putForm(copy);
  // The pull downloads the original again if the user still has access to it.
  forms.removeForm(local.id, copy.id);
  run.result.conflictCount += 1;
  return copy.id;
}

/** Only the owner may do so, and the form may have had another owner when it was cleared. */
function removesSignature({ template, server }: Conflict, merge: Merge): boolean {
  return getAttachmentReferences(template.compiled, server.values).some(
    ({ kind, fieldId }) =>
      kind === 'signature' &&
      !areValuesEqual(getOwnValue(server.values, fieldId), getOwnValue(merge.values, fieldId)),
  );
}

function getConflictReason(server: FormDetail): ConflictReason {
  if (server.deleted) {
    return 'deleted';
  }
  return isOpenForm(server) ? 'reassigned' : 'submitted';
}

function hasWorkToKeep({ local, server }: Conflict): boolean {
  const actionKind = local.pendingAction?.kind;
  const isSubmitLost = actionKind === 'submit' && getConflictReason(server) !== 'submitted';
  const hasEdits =
    local.auditEntries.length > 0 ||
    !areValuesEqual(local.values, local.baseValues ?? local.values);
  return actionKind !== 'delete' && (hasEdits || isSubmitLost);
}

/** Handles a 409. Returns the id of the form that now holds the local work. */
export function resolveConflict(
  run: SyncRun,
  template: PinnedTemplate,
  server: FormDetail,
): string {
  const { forms, position, userId } = run.context;
  const storedForm = forms.getForm(server.id);
  if (!storedForm) {
    return server.id;
  }
  const form = commitEdits(storedForm, template, position.getEditOrigin());
  const local = { ...form, auditEntries: form.auditEntries.slice(form.sentEntryCount) };
  const conflict = { run, template, local, server };

  if (isEditableBy(userId, server)) {
    const base = local.baseValues ?? local.values;
    const merge = mergeFormValues(template.compiled, base, local.values, server.values);
    if (merge.status === 'bothSigned') {
      return storeConflictCopy(conflict, 'bothSigned');
    }
    if (server.ownerId !== userId && removesSignature(conflict, merge)) {
      return storeConflictCopy(conflict, 'reassigned');
    }
    storeMerge(conflict, merge);
  } else if (hasWorkToKeep(conflict)) {
    return storeConflictCopy(conflict, getConflictReason(server));
  } else {
    forms.removeForm(local.id);
  }
  return local.id;
}
