import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { createApiClient, type ApiClientOptions } from '../api/createApiClient';
import { AttachmentFiles } from '../attachments/AttachmentFiles';
import { openStoredSession } from '../editing/openStoredSession';
import { PositionTracker } from '../editing/PositionTracker';
import { createFormsStore } from '../forms/createFormsStore';
import { createDraft, createFollowUp } from '../forms/createForms';
import { FormDocuments } from '../forms/formDocuments';
import { FormRepository } from '../forms/FormRepository';
import { commitEdits } from '../forms/formTransitions';
import { loadFormView, loadHistory } from '../forms/loadFormView';
import { isEditable, isUnsynced } from '../forms/LocalForm';
import { deleteForm, handOverForm, reopenForm, submitForm } from '../forms/queueActions';
import { createResourceCache } from '../resources/createResourceCache';
import type { DocumentStore } from '../storage/DocumentStore';
import type { Partition } from '../storage/Partition';
import { SyncService } from '../sync/SyncService';
import { TemplateCache } from '../templates/TemplateCache';
import type { AccountState, QueueResult, SyncStatus, Workspace } from './Workspace';
import type { WorkspaceContext } from './WorkspaceContext';

interface WorkspaceOptions extends Required<
  Pick<ApiClientOptions, 'serverUrl' | 'getToken' | 'onUnauthorized'>
> {
  platformAdapters: PlatformAdapters;
  documents: DocumentStore;
  partition: Partition;
}

export interface WorkspaceHandle {
  workspace: Workspace;
  partition: Partition;
  /** Cancels requests, and resolves when the workspace has stopped writing. */
  closeWorkspace(): Promise<void>;
}

function createSyncStore(
  forms: FormRepository,
  documents: DocumentStore,
  lastSyncAt: string | null,
): StoreApi<SyncStatus> {
  const store = createStore<SyncStatus>(() => ({
    pendingCount: forms.listForms().filter(isUnsynced).length,
    isSyncing: false,
    progress: null,
    isOffline: false,
    lastSyncAt,
    lastResult: null,
    hasSaveFailed: documents.statusStore.getState().hasWriteFailed,
  }));
  forms.subscribe(({ previous, next }) => {
    const change = Number(!!next && isUnsynced(next)) - Number(!!previous && isUnsynced(previous));
    if (change !== 0) {
      store.setState(({ pendingCount }) => ({ pendingCount: pendingCount + change }));
    }
  });
  documents.statusStore.subscribe(({ hasWriteFailed }) =>
    store.setState({ hasSaveFailed: hasWriteFailed }),
  );
  return store;
}

async function loadContext(
  options: WorkspaceOptions,
  signal: AbortSignal,
): Promise<WorkspaceContext> {
  const { serverUrl, getToken, onUnauthorized, platformAdapters, documents, partition } = options;
  const { files, location, httpAdapter } = platformAdapters;
  const formDocuments = new FormDocuments(documents, partition);
  const [account, lastSyncAt, storedForms] = await Promise.all([
    documents.readDocument<AccountState>(partition.accountKey),
    documents.readDocument<string>(partition.lastSyncKey),
    formDocuments.readForms(),
  ]);
  if (!account) {
    throw new Error(`Document ${partition.accountKey} is missing`);
  }
  const forms = new FormRepository(formDocuments, storedForms);
  const syncStore = createSyncStore(forms, documents, lastSyncAt);
  const api = createApiClient({
    serverUrl,
    getToken,
    signal,
    httpAdapter,
    onUnauthorized,
    onReachabilityChange(isReachable) {
      if (syncStore.getState().isOffline === isReachable) {
        syncStore.setState({ isOffline: !isReachable });
      }
    },
  });
  return {
    userId: account.user.id,
    platformAdapters,
    api,
    documents,
    partition,
    forms,
    templates: new TemplateCache(api, documents, partition),
    attachmentFiles: new AttachmentFiles({ api, files, documents, partition, forms }),
    resources: createResourceCache(documents, files, partition),
    position: new PositionTracker(location),
    accountStore: createStore(() => account),
    syncStore,
    attachmentQueue: pLimit(1),
    openEditors: new Set(),
    hasToken: () => getToken() !== null,
  };
}

/** Audits the edits that were stored but not yet committed when the process ended. */
async function commitInterruptedEdits({ forms, templates }: WorkspaceContext): Promise<void> {
  for (const form of forms.listForms().filter(({ committedValues }) => committedValues)) {
    const template = await templates.loadFormTemplate(form);
    forms.putForm(commitEdits(form, template, { at: new Date().toISOString(), fix: null }));
  }
}

export async function openWorkspace(options: WorkspaceOptions): Promise<WorkspaceHandle> {
  const { serverUrl, documents, partition } = options;
  const abortController = new AbortController();
  const [context, interruptedFormId] = await Promise.all([
    loadContext(options, abortController.signal),
    documents.readDocument<string>(partition.openFormKey),
  ]);
  await commitInterruptedEdits(context);
  const { forms, position, templates } = context;
  const sync = new SyncService(context);
  let lastOpenFormId = interruptedFormId;
  if (interruptedFormId) {
    // It applies to this start only; an editor that opens stores it again.
    documents.writeDocument(partition.openFormKey, null);
  }

  async function syncIfQueued(queuing: Promise<QueueResult>): Promise<QueueResult> {
    const result = await queuing;
    if (result.status === 'queued') {
      void sync.requestRun('automatic');
    }
    return result;
  }

  const workspace: Workspace = {
    serverUrl,
    api: context.api,
    accountStore: context.accountStore,
    formsStore: createFormsStore(forms, context.userId),
    syncStore: context.syncStore,
    resources: context.resources,
    getLastOpenFormId() {
      const form = lastOpenFormId ? forms.getForm(lastOpenFormId) : undefined;
      return form && isEditable(form) ? form.id : null;
    },
    createDraft: templateId => createDraft(context, templateId),
    createFollowUp: sourceFormId => createFollowUp(context, sourceFormId),
    openEditSession(formId) {
      lastOpenFormId = null;
      return openStoredSession(context, formId);
    },
    submitForm: formId => syncIfQueued(submitForm(context, formId)),
    handOverForm: (formId, recipientId, note) =>
      syncIfQueued(handOverForm(context, formId, recipientId, note)),
    deleteForm: formId => syncIfQueued(deleteForm(context, formId)),
    reopenForm: formId => reopenForm(context, formId),
    dismissNotice: formId => forms.updateForm(formId, form => ({ ...form, notice: null })),
    syncNow: (trigger = 'manual') => sync.requestRun(trigger),
    setForeground: isForeground => position.setForeground(isForeground),
    saveNow: () => documents.flushWrites(),
    loadFormView: formId => loadFormView(context, formId),
    loadHistory: formId => loadHistory(context, formId),
    loadTemplate: async (id, version) => (await templates.loadTemplate(id, version)).compiled,
  };

  return {
    workspace,
    partition,
    closeWorkspace() {
      abortController.abort();
      return sync.waitUntilIdle();
    },
  };
}
