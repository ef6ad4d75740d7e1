import pLimit from 'p-limit';
import { ApiError, hasErrorCode, hasErrorStatus } from '../api/ApiError';
import type { LocalAttachment } from '../forms/LocalForm';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { LocalSyncError } from './syncErrors';
import { advanceProgress, MAX_PARALLEL_REQUESTS, waitForAll } from './SyncRun';

const CONTENT_TYPES = { photo: 'image/jpeg', signature: 'application/json' };

export function listPendingUploads(context: WorkspaceContext, formId: string): LocalAttachment[] {
  const form = context.forms.getForm(formId);
  return form && form.pendingAction?.kind !== 'delete'
    ? form.attachments.filter(attachment => !attachment.isUploaded)
    : [];
}

/** Uploads four attachments at a time across all forms, and one at a time after a timeout. */
export class AttachmentUploader {
  private readonly limit = pLimit(MAX_PARALLEL_REQUESTS);
  /** Set when the server stopped answering; it fails the run's remaining uploads at once. */
  private outageError: unknown = null;

  constructor(private readonly context: WorkspaceContext) {}

  startRun(isNewConnection: boolean): void {
    this.outageError = null;
    if (isNewConnection) {
      this.limit.concurrency = MAX_PARALLEL_REQUESTS;
    }
  }

  /** Uploads the attachments that are pending at the time of the call. */
  async uploadAttachments(formId: string): Promise<void> {
    const attachments = listPendingUploads(this.context, formId);
    await waitForAll(attachments.map(attachment => this.uploadWithRetry(formId, attachment)));
  }

  private async uploadWithRetry(formId: string, attachment: LocalAttachment): Promise<void> {
    let isUploaded = false;
    while (!isUploaded) {
      isUploaded = await this.limit(() => this.attemptUpload(formId, attachment));
    }
    advanceProgress(this.context);
  }

  /** Resolves with false after a timeout of an upload that shared the link with others. */
  private async attemptUpload(formId: string, attachment: LocalAttachment): Promise<boolean> {
    if (this.outageError) {
      throw this.outageError;
    }
    const isParallel = this.limit.concurrency > 1;
    try {
      await this.sendAttachment(formId, attachment);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'timeout')) {
        throw error;
      }
      this.limit.concurrency = 1;
      if (isParallel) {
        return false;
      }
      await this.checkServer();
      throw error;
    }
  }

  /** Tells one oversized file from a dead link, on which every upload would time out in turn. */
  private async checkServer(): Promise<void> {
    try {
      await this.context.api.get('/sync/templates');
    } catch (error) {
      this.outageError = error;
    }
  }

  private async sendAttachment(formId: string, attachment: LocalAttachment): Promise<void> {
    const { api, forms } = this.context;
    const { id, fieldId, kind } = attachment;
    if (!listPendingUploads(this.context, formId).includes(attachment)) {
      return;
    }
    // A lost or damaged file that only the history refers to, such as a cleared signature, is
    // skipped: the user could do nothing to unblock the form.
    const isInUse = (): boolean => JSON.stringify(forms.getForm(formId)?.values ?? {}).includes(id);
    const bytes = await this.readAttachment(attachment);
    if (bytes) {
      const query = { id, formId, fieldId, kind };
      try {
        await api.upload('/attachments', { query, bytes, contentType: CONTENT_TYPES[kind] });
      } catch (error) {
        if (!hasErrorCode(error, 'invalidAttachment') || isInUse()) {
          throw error;
        }
      }
    } else if (isInUse()) {
      throw new LocalSyncError('attachmentUnreadable', `File of attachment ${id} is missing`);
    }
    forms.updateForm(formId, form => ({
      ...form,
      attachments: form.attachments.map(item =>
        item.id === id ? { ...item, isUploaded: true } : item,
      ),
    }));
  }

  /** Resolves with null if neither the device nor the server has the file. */
  private async readAttachment(attachment: LocalAttachment): Promise<Uint8Array | null> {
    const { attachmentFiles, platformAdapters } = this.context;
    try {
      return await platformAdapters.files.readBytes(await attachmentFiles.ensureFile(attachment));
    } catch (error) {
      if (hasErrorStatus(error, 404)) {
        return null;
      }
      if (error instanceof ApiError) {
        throw error;
      }
      throw new LocalSyncError(
        'attachmentUnreadable',
        `Attachment ${attachment.id} of field ${attachment.fieldId} cannot be read: ${error}`,
      );
    }
  }
}
