import {
  applyTimestamps,
  evaluateForm,
  getInvalidFieldIds,
  getMissingFieldIds,
  sanitizeText,
} from '@triplicate/form-engine';
import type { PinnedTemplate } from '../templates/TemplateCache';
import type { QueueResult } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { toOrigin } from './auditEntries';
import type { PendingAction } from './FormSummary';
import { applyEdit, commitEdits } from './formTransitions';
import { canDeleteForm, canReopenForm, isEditable, type LocalForm } from './LocalForm';

/** Runs `act` on the current form, after photos and signatures being written have reached it. */
async function actOnEditableForm(
  { attachmentQueue, forms, position, templates }: WorkspaceContext,
  formId: string,
  act: (form: LocalForm, template: PinnedTemplate) => QueueResult,
): Promise<QueueResult> {
  const listedForm = forms.getForm(formId);
  const template = listedForm && (await templates.loadFormTemplate(listedForm));
  return attachmentQueue(() => {
    const form = forms.getForm(formId);
    return form && template && isEditable(form)
      ? act(commitEdits(form, template, position.getEditOrigin()), template)
      : { status: 'unavailable' };
  });
}

function queueAction(
  { forms }: WorkspaceContext,
  form: LocalForm,
  pendingAction: PendingAction,
): QueueResult {
  forms.putForm({ ...form, pendingAction, syncError: null });
  return { status: 'queued' };
}

export function submitForm(context: WorkspaceContext, formId: string): Promise<QueueResult> {
  return actOnEditableForm(context, formId, (form, template) => {
    const origin = context.position.getEditOrigin();
    const enteredState = evaluateForm(template.compiled, form.values);
    const state = applyTimestamps(template.compiled, enteredState, 'submit', origin.at);
    const missingFieldIds = getMissingFieldIds(state);
    const invalidFieldIds = getInvalidFieldIds(state);
    if (missingFieldIds.length > 0 || invalidFieldIds.length > 0) {
      return { status: 'incomplete', missingFieldIds, invalidFieldIds };
    }
    const stampedForm =
      state === enteredState ? form : commitEdits(applyEdit(form, state), template, origin, state);
    return queueAction(context, stampedForm, { kind: 'submit', origin: toOrigin(origin) });
  });
}

export function handOverForm(
  context: WorkspaceContext,
  formId: string,
  recipientId: string,
  note: string | null,
): Promise<QueueResult> {
  return actOnEditableForm(context, formId, form => {
    const recipient = context.accountStore
      .getState()
      .coworkers.find(({ id }) => id === recipientId);
    if (!recipient) {
      return { status: 'unavailable' };
    }
    return queueAction(context, form, {
      kind: 'handOver',
      recipientId,
      recipientName: recipient.displayName,
      note: sanitizeText(note ?? '').trim() || null,
      origin: toOrigin(context.position.getEditOrigin()),
    });
  });
}

export function deleteForm(context: WorkspaceContext, formId: string): Promise<QueueResult> {
  return actOnEditableForm(context, formId, form => {
    if (!canDeleteForm(form, context.userId)) {
      return { status: 'unavailable' };
    }
    const mayExistOnServer = form.syncRev > 0 || form.request !== null;
    if (mayExistOnServer) {
      return queueAction(context, form, { kind: 'delete' });
    }
    context.forms.removeForm(formId);
    return { status: 'queued' };
  });
}

export function reopenForm({ forms }: WorkspaceContext, formId: string): boolean {
  const form = forms.getForm(formId);
  if (!form || !canReopenForm(form)) {
    return false;
  }
  // A refusal stays visible until the next edit, because it says what to correct.
  const syncError = form.syncError?.isRefusal ? form.syncError : null;
  forms.putForm({ ...form, pendingAction: null, syncError });
  return true;
}
