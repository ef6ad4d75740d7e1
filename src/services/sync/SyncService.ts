import { isConnectionError } from '../api/ApiError';
import type { Catalog } from '../api/apiTypes';
import type { SyncResult, SyncTrigger } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { AttachmentUploader } from './AttachmentUploader';
import { pullForms } from './pullForms';
import { pullAttachments, pullCatalog, pullResources } from './pullResources';
import { listFormsToPush, pushForms, reportFormError } from './pushForms';
import { showSyncNotifications } from './showSyncNotifications';
import { toSyncError } from './syncErrors';
import { waitForAll, type SyncRun } from './SyncRun';

/** Requests that share a run give it the trigger that comes first here. */
const TRIGGER_PRIORITY: SyncTrigger[] = ['manual', 'reconnect', 'automatic'];

function createEmptyResult(trigger: SyncTrigger): SyncResult {
  return {
    trigger,
    errorCode: null,
    submittedCount: 0,
    handedOverCount: 0,
    failedCount: 0,
    receivedCount: 0,
    returnedCount: 0,
    conflictCount: 0,
  };
}

/** Runs the queue: one run at a time, and at most one waiting. */
export class SyncService {
  private readonly uploader: AttachmentUploader;
  private lastRun: Promise<unknown> = Promise.resolve();
  private waitingRun: { triggers: Set<SyncTrigger>; result: Promise<SyncResult> } | null = null;

  constructor(private readonly context: WorkspaceContext) {
    this.uploader = new AttachmentUploader(context);
  }

  requestRun(trigger: SyncTrigger): Promise<SyncResult> {
    if (!this.waitingRun) {
      const triggers = new Set<SyncTrigger>();
      const result = this.lastRun.then(() => {
        this.waitingRun = null;
        return this.performRun(TRIGGER_PRIORITY.find(item => triggers.has(item)) ?? trigger);
      });
      this.waitingRun = { triggers, result };
      this.lastRun = result;
    }
    this.waitingRun.triggers.add(trigger);
    return this.waitingRun.result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastRun;
  }

  private async performRun(trigger: SyncTrigger): Promise<SyncResult> {
    const { context, uploader } = this;
    const result = createEmptyResult(trigger);
    if (!context.hasToken()) {
      return { ...result, errorCode: 'unauthorized' };
    }
    const isFirstSync = context.syncStore.getState().lastSyncAt === null;
    const refusedIdsBefore = this.listRefusedFormIds();
    context.syncStore.setState({ isSyncing: true });
    uploader.startRun(trigger === 'reconnect');
    try {
      await this.exchangeData({
        context,
        uploader,
        result,
        isNextRunWaiting: () => this.waitingRun !== null,
      });
    } catch (error) {
      result.errorCode = toSyncError(error).code;
      context.syncStore.setState({ isOffline: isConnectionError(error) });
    }
    // What a new device downloads first is not news.
    const lastResult = isFirstSync ? { ...result, receivedCount: 0, returnedCount: 0 } : result;
    context.syncStore.setState({ isSyncing: false, lastResult });

    const refusedIds = this.listRefusedFormIds().filter(id => !refusedIdsBefore.includes(id));
    void showSyncNotifications(
      context.platformAdapters.notifications,
      lastResult,
      refusedIds.length,
    );
    await context.attachmentFiles.removeReleasedFiles();
    return lastResult;
  }

  private async exchangeData(run: SyncRun): Promise<void> {
    const { context } = this;
    const catalog = await this.downloadCatalog(run);
    await pushForms(run);
    await waitForAll([pullCatalog(context, catalog), pullForms(run)]);

    const lastSyncAt = new Date().toISOString();
    context.syncStore.setState({ lastSyncAt });
    context.documents.writeDocument(context.partition.lastSyncKey, lastSyncAt);
    await waitForAll([pullResources(context), pullAttachments(run)]);
  }

  /**
   * This read comes before any write. A write that fails has an unknown outcome, which would keep
   * a form that was submitted offline from being reopened.
   */
  private async downloadCatalog(run: SyncRun): Promise<Catalog> {
    try {
      return await this.context.api.get('/sync/templates');
    } catch (error) {
      listFormsToPush(run)
        .filter(form => form.pendingAction)
        .forEach(form => reportFormError(run, form.id, error));
      throw error;
    }
  }

  private listRefusedFormIds(): string[] {
    const forms = this.context.forms.listForms();
    return forms.filter(form => form.syncError?.isRefusal).map(({ id }) => id);
  }
}
