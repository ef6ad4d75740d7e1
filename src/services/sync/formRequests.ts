import { v4 as createUuid } from 'uuid';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { LocalForm, OutstandingRequest } from '../forms/LocalForm';

/** Keeps a request small enough to finish within the timeout on a slow link. */
const MAX_ENTRY_BATCH_LENGTH = 500_000;

function findBatchEnd({ auditEntries, sentEntryCount }: LocalForm): number {
  let endIndex = sentEntryCount;
  let batchLength = 0;
  while (endIndex < auditEntries.length && batchLength < MAX_ENTRY_BATCH_LENGTH) {
    batchLength += JSON.stringify(auditEntries[endIndex]).length;
    endIndex += 1;
  }
  return endIndex;
}

/** A long backlog of audit entries goes first, in saves that leave the values unchanged. */
export function createRequest(form: LocalForm): OutstandingRequest {
  const operationId = createUuid();
  const isDelete = form.pendingAction?.kind === 'delete';
  const endEntryIndex = isDelete ? form.auditEntries.length : findBatchEnd(form);
  return endEntryIndex < form.auditEntries.length
    ? { operationId, action: null, values: form.baseValues ?? form.values, endEntryIndex }
    : { operationId, action: form.pendingAction, values: form.values, endEntryIndex };
}

function postRequest(
  api: ApiClient,
  form: LocalForm,
  { operationId, action, values, endEntryIndex }: OutstandingRequest,
): Promise<{ syncRev: number }> {
  const path = { id: form.id };
  const { syncRev, templateId, templateVersion, createdAt, sourceFormId, isConflictCopy } = form;
  const body = {
    operationId,
    syncRev,
    templateId,
    templateVersion,
    createdAt,
    sourceFormId,
    isConflictCopy,
    values,
    auditEntries: form.auditEntries.slice(form.sentEntryCount, endEntryIndex),
  };
  switch (action?.kind) {
    case 'submit':
      return api.post('/forms/{id}/submit', { path, body: { ...body, origin: action.origin } });
    case 'handOver':
      return api.post('/forms/{id}/handover', {
        path,
        body: {
          ...body,
          recipientId: action.recipientId,
          note: action.note,
          origin: action.origin,
        },
      });
    case 'delete':
      return api.post('/forms/{id}/delete', { path, body: { operationId, syncRev } });
    default:
      return api.post('/forms/{id}/save', { path, body });
  }
}

/** Resolves with the revision that the request produced. */
export async function sendRequest(
  api: ApiClient,
  form: LocalForm,
  request: OutstandingRequest,
): Promise<number> {
  const response = await postRequest(api, form, request);
  // A captive portal's empty or JSON success response must not acknowledge a form.
  if (typeof response?.syncRev !== 'number') {
    throw new ApiError({ code: 'offline', message: `Response for form ${form.id} has no syncRev` });
  }
  return response.syncRev;
}
