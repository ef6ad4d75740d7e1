import { isRefusal } from '../sync/syncErrors';
import { createReadOnlySession } from '../editing/createReadOnlySession';
import type { PinnedTemplate } from '../templates/TemplateCache';
import type { FormHistory, FormView, HistoryEntry, HistoryEvent } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { createPulledForm } from './formTransitions';
import { isOpenForm, type CachedHistory, type LocalForm } from './LocalForm';
import { summarizeForm } from './summarizeForm';

interface LoadedForm {
  form: LocalForm;
  template: PinnedTemplate;
  history: CachedHistory;
}

async function readCachedForm(context: WorkspaceContext, form: LocalForm): Promise<LoadedForm> {
  const [template, history] = await Promise.all([
    context.templates.loadFormTemplate(form),
    context.documents.readDocument<CachedHistory>(context.partition.getHistoryKey(form.id)),
  ]);
  return { form, template, history: history ?? { auditEntries: [], events: [] } };
}

/** The device has the newest state of an open form; for any other form the server has. */
export async function loadForm(context: WorkspaceContext, formId: string): Promise<LoadedForm> {
  const cachedForm = context.forms.getForm(formId);
  if (cachedForm && (isOpenForm(cachedForm) || context.syncStore.getState().isOffline)) {
    return readCachedForm(context, cachedForm);
  }
  try {
    const detail = await context.api.get('/forms/{id}', { path: { id: formId } });
    const template = await context.templates.loadFormTemplate(detail);
    return { form: createPulledForm(template, detail, cachedForm), template, history: detail };
  } catch (error) {
    if (cachedForm && !isRefusal(error)) {
      return readCachedForm(context, cachedForm);
    }
    throw error;
  }
}

export async function loadFormView(context: WorkspaceContext, formId: string): Promise<FormView> {
  const { form, template } = await loadForm(context, formId);
  return {
    summary: summarizeForm(form, context.userId),
    session: createReadOnlySession({
      template: template.compiled,
      values: form.values,
      attachments: context.attachmentFiles.createSource(() => formId),
      platformAdapters: context.platformAdapters,
    }),
  };
}

function listPendingEvents({ pendingAction }: LocalForm, userName: string): HistoryEvent[] {
  if (!pendingAction || pendingAction.kind === 'delete') {
    return [];
  }
  const event = { at: null, userName, details: pendingAction.origin ?? {} };
  if (pendingAction.kind === 'submit') {
    return [{ ...event, kind: 'submitted', targetUserName: null, comment: null }];
  }
  const { recipientName, note } = pendingAction;
  return [{ ...event, kind: 'handedOver', targetUserName: recipientName, comment: note }];
}

export async function loadHistory(context: WorkspaceContext, formId: string): Promise<FormHistory> {
  const { form, template, history } = await loadForm(context, formId);
  const { user } = context.accountStore.getState();
  const localEntries = form.auditEntries.map((entry): HistoryEntry => ({
    ...entry,
    userId: user.id,
    userName: user.displayName,
    receivedAt: null,
  }));
  return {
    template: template.compiled,
    auditEntries: [...history.auditEntries, ...localEntries],
    events: [...history.events, ...listPendingEvents(form, user.displayName)],
    attachments: context.attachmentFiles.createSource(() => formId),
  };
}
