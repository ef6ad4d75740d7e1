import isEqual from 'fast-deep-equal';
import pLimit, { type LimitFunction } from 'p-limit';
import { hasErrorCode } from '../api/ApiError';
import type { FormDetail } from '../api/apiTypes';
import { acknowledgeRequest, commitEdits } from '../forms/formTransitions';
import { isUnsynced, type LocalForm, type OutstandingRequest } from '../forms/LocalForm';
import type { PinnedTemplate } from '../templates/TemplateCache';
import { listPendingUploads } from './AttachmentUploader';
import { createRequest, sendRequest } from './formRequests';
import { resolveConflict } from './resolveConflict';
import { isRefusal, LocalSyncError, toSyncError } from './syncErrors';
import { advanceProgress, MAX_PARALLEL_REQUESTS, type SyncRun } from './SyncRun';

/** Bounds the merges of one form per run, while another device keeps changing it. */
const MAX_CONFLICT_COUNT = 5;

/** Sends one form's queue: its attachments, then its requests, one at a time. */
class FormPush {
  private conflictCount = 0;

  constructor(
    private readonly run: SyncRun,
    private readonly template: PinnedTemplate,
    private readonly limitRequests: LimitFunction,
    private formId: string,
  ) {}

  async pushForm(): Promise<void> {
    try {
      let hasMoreWork = true;
      while (hasMoreWork) {
        hasMoreWork = await this.performNextStep();
      }
    } catch (error) {
      reportFormError(this.run, this.formId, error);
    }
  }

  /** Resolves with whether another step should follow in this run. */
  private async performNextStep(): Promise<boolean> {
    const { context, uploader } = this.run;
    const form = context.forms.getForm(this.formId);
    if (!form || !isUnsynced(form)) {
      return false;
    }
    if (form.request) {
      await this.completeRequest(form, form.request, false);
      return true;
    }
    if (listPendingUploads(context, form.id).length > 0) {
      await uploader.uploadAttachments(form.id);
      return true;
    }
    const committedForm = commitEdits(form, this.template, context.position.getEditOrigin());
    const request = createRequest(committedForm);
    context.forms.putForm({ ...committedForm, request });
    const isAcknowledged = await this.completeRequest(committedForm, request, true);
    // Edits made during the request wait for the next run, so that typing cannot prolong this one.
    return (
      !isAcknowledged ||
      request.endEntryIndex < committedForm.auditEntries.length ||
      Boolean(context.forms.getForm(this.formId)?.pendingAction)
    );
  }

  /** Resolves with true on success and with false after a conflict. */
  private async completeRequest(
    form: LocalForm,
    request: OutstandingRequest,
    isFirstAttempt: boolean,
  ): Promise<boolean> {
    const { api, documents } = this.run.context;
    if (!(await documents.flushWrites())) {
      if (isFirstAttempt) {
        this.clearRequest();
      }
      throw new LocalSyncError('storageFailed', `Request ${request.operationId} is not stored`);
    }
    try {
      const syncRev = await this.limitRequests(() => sendRequest(api, form, request));
      this.applySuccess(request, syncRev);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'syncConflict')) {
        this.applyConflict((error.details as { form: FormDetail }).form);
        return false;
      }
      if (isRefusal(error)) {
        this.clearRequest();
      }
      if (hasErrorCode(error, 'attachmentMissing')) {
        this.scheduleUploads((error.details as { attachmentIds: string[] }).attachmentIds);
      }
      throw error;
    }
  }

  /** The server can lack an acknowledged upload after it is restored from a backup. */
  private scheduleUploads(attachmentIds: string[]): void {
    this.run.context.forms.updateForm(this.formId, form => ({
      ...form,
      attachments: form.attachments.map(attachment =>
        attachmentIds.includes(attachment.id) ? { ...attachment, isUploaded: false } : attachment,
      ),
    }));
  }

  private clearRequest(): void {
    this.run.context.forms.updateForm(this.formId, form => ({ ...form, request: null }));
  }

  private applySuccess(request: OutstandingRequest, syncRev: number): void {
    const { context, result } = this.run;
    const actionKind = request.action?.kind;
    if (actionKind === 'handOver' || actionKind === 'delete') {
      context.forms.removeForm(this.formId);
    } else {
      context.forms.updateForm(this.formId, form => ({
        ...acknowledgeRequest(form, request, syncRev),
        ...(actionKind === 'submit' && {
          status: 'submitted',
          submittedAt: new Date().toISOString(),
          pendingAction: null,
          rejection: null,
          notice: null,
        }),
      }));
    }
    result.submittedCount += Number(actionKind === 'submit');
    result.handedOverCount += Number(actionKind === 'handOver');
  }

  private applyConflict(serverForm: FormDetail): void {
    this.formId = resolveConflict(this.run, this.template, serverForm);
    this.conflictCount += 1;
    if (this.conflictCount >= MAX_CONFLICT_COUNT) {
      throw new Error(`Form ${this.formId} had ${this.conflictCount} conflicts in one run`);
    }
  }
}

/** A draft shows only errors that need the user; being offline is normal for it. */
export function reportFormError(
  { context, result }: SyncRun,
  formId: string,
  error: unknown,
): void {
  const form = context.forms.getForm(formId);
  const syncError = toSyncError(error);
  const isOutage = ['offline', 'timeout', 'unauthorized'].includes(syncError.code);
  if (!form || (isOutage && (!form.pendingAction || form.syncError?.isRefusal))) {
    return;
  }
  result.failedCount += 1;
  // A form whose deletion is refused must be listed again.
  if (syncError.isRefusal && form.pendingAction?.kind === 'delete') {
    context.forms.putForm({ ...form, syncError, pendingAction: null });
  } else if (!isEqual(syncError, form.syncError)) {
    context.forms.putForm({ ...form, syncError });
  }
}

export function listFormsToPush({ context, result }: SyncRun): LocalForm[] {
  const isAutomatic = result.trigger === 'automatic';
  return context.forms
    .listForms()
    .filter(form => isUnsynced(form) && !(isAutomatic && form.syncError?.isRefusal));
}

/** Never rejects: a form's failure is recorded on that form and does not hold up the others. */
export async function pushForms(run: SyncRun): Promise<void> {
  const { context } = run;
  const forms = listFormsToPush(run);
  if (forms.length === 0) {
    return;
  }
  const uploadCount = forms.flatMap(({ id }) => listPendingUploads(context, id)).length;
  context.syncStore.setState({
    progress: { completedCount: 0, totalCount: forms.length + uploadCount },
  });
  const limitRequests = pLimit(MAX_PARALLEL_REQUESTS);
  await Promise.all(
    forms.map(async form => {
      try {
        const template = await context.templates.loadFormTemplate(form);
        await new FormPush(run, template, limitRequests, form.id).pushForm();
      } catch (error) {
        reportFormError(run, form.id, error);
      }
      advanceProgress(context);
    }),
  );
  context.syncStore.setState({ progress: null });
}
