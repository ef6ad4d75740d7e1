import pLimit from 'p-limit';
import type { FormDetail } from '../api/apiTypes';
import { createPulledForm } from '../forms/formTransitions';
import { isOpenForm, isUnsynced, type CachedHistory } from '../forms/LocalForm';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import { MAX_PARALLEL_REQUESTS, waitForAll, type SyncRun } from './SyncRun';

const BATCH_SIZE = 25;

interface ListedForm {
  id: string;
  syncRev: number;
}

/** An open editor may be about to receive a photo or a signature, which needs its form. */
function isBeingEdited({ openEditors }: WorkspaceContext, formId: string): boolean {
  return [...openEditors].some(editor => editor.getState().formId === formId);
}

export function isEditableBy(userId: string, form: FormDetail): boolean {
  return isOpenForm(form) && !form.deleted && form.assigneeId === userId;
}

export function storeHistory({ documents, partition }: WorkspaceContext, form: FormDetail): void {
  const history: CachedHistory = { auditEntries: form.auditEntries, events: form.events };
  documents.writeDocument(partition.getHistoryKey(form.id), history);
}

function needsDownload(context: WorkspaceContext, { id, syncRev }: ListedForm): boolean {
  const form = context.forms.getForm(id);
  if (!form) {
    return true;
  }
  // After the device's own save only the history is stale, which can wait for the editor to close.
  const knownRev = isBeingEdited(context, id) ? form.syncRev : form.historyRev;
  return !isUnsynced(form) && knownRev !== syncRev;
}

async function storeForm({ context, result }: SyncRun, detail: FormDetail): Promise<void> {
  const template = await context.templates.loadFormTemplate(detail);
  const previous = context.forms.getForm(detail.id);
  const isEditable = isEditableBy(context.userId, detail);
  const isArchived = !isOpenForm(detail) && !isBeingEdited(context, detail.id);
  if ((previous && isUnsynced(previous)) || !(isEditable || isArchived)) {
    return;
  }
  context.forms.putForm(createPulledForm(template, detail, previous));
  storeHistory(context, detail);
  if (isEditable && detail.rejection) {
    result.returnedCount += Number(detail.rejection.at !== previous?.rejection?.at);
  } else if (isEditable && detail.status === 'assigned') {
    result.receivedCount += Number(!previous);
  }
}

async function downloadBatch(run: SyncRun, ids: string[]): Promise<void> {
  const { forms } = await run.context.api.post('/sync/forms/batch', { body: { ids } });
  await waitForAll(forms.map(detail => storeForm(run, detail)));
}

/** Makes the device's forms match the server's list. Unsynced forms are left to the push. */
export async function pullForms(run: SyncRun): Promise<void> {
  const { context } = run;
  const { open, submitted } = await context.api.get('/sync/forms');
  const listedForms = [...open, ...submitted];

  const listedIds = new Set(listedForms.map(({ id }) => id));
  for (const form of context.forms.listForms()) {
    if (!listedIds.has(form.id) && !isUnsynced(form) && !isBeingEdited(context, form.id)) {
      context.forms.removeForm(form.id);
    }
  }

  const staleIds = listedForms.filter(form => needsDownload(context, form)).map(({ id }) => id);
  const limit = pLimit(MAX_PARALLEL_REQUESTS);
  const downloads: Promise<void>[] = [];
  while (staleIds.length > 0) {
    downloads.push(limit(downloadBatch, run, staleIds.splice(0, BATCH_SIZE)));
  }
  await waitForAll(downloads);
}
