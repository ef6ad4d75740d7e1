import { format } from 'date-fns';
import type { FormSummary, SyncError } from '../services/forms/FormSummary';
import { describeError } from './describeError';
import { capitalize, formatRelativeDay, joinDetails } from './format';

type FormName = Pick<FormSummary, 'title' | 'templateName' | 'workOrder'>;

const SYNC_ERROR_TEXTS = {
  offline: 'The connection dropped. It will be sent again.',
  timeout: 'The connection is too slow. It will be sent again.',
  internalError: 'The server had a problem. It will be sent again.',
  storageFailed: 'This device may be full. Free some space and sync again.',
  attachmentUnreadable: 'A photo or signature cannot be read. Open the form and add it again.',
  formIncomplete: 'Not accepted: some answers are missing or not valid.',
  invalidValue: 'Not accepted: one of the answers does not fit its field.',
  limitExceeded: 'Not accepted: a field has too much text, or too many photos or rows.',
  signatureMismatch:
    'Not accepted: a locked answer changed after signing. It must be signed again.',
  signatureClearForbidden: 'Not accepted: only the form’s owner can clear a signature.',
  attachmentMissing: 'A photo or signature did not arrive. It will be sent again.',
  attachmentsTooLarge: 'Not accepted: the photos are over 20 MB. Remove some.',
  invalidAttachment: 'Not accepted: a photo or signature is damaged. Add it again.',
  recipientUnavailable: 'This co-worker no longer has an account. Choose someone else.',
  templateMismatch: 'Not accepted: the form does not match its template.',
  formNotDeletable: 'This form can no longer be deleted.',
  bodyTooLarge: 'Not accepted: the form is too large. Shorten its longest answers.',
  unexpected: 'It could not be sent. Press Sync now to try again.',
};

export function getFormHeading({ title, templateName }: FormName): string {
  return title ?? templateName;
}

/** Returns the template and work order, without repeating the heading. */
export function getFormSubheading({ title, templateName, workOrder }: FormName): string {
  return joinDetails(title !== null && templateName, workOrder);
}

export function describeSyncError(error: SyncError): string {
  // A newer server can refuse a form with a code that this version of the app does not know.
  const refusalText = error.isRefusal ? { [error.code]: `Not accepted: ${error.message}` } : {};
  return describeError(error, { ...refusalText, ...SYNC_ERROR_TEXTS });
}

/** The text of `error` for use after a title that already says that the form was refused. */
export function describeSyncErrorReason(error: SyncError): string {
  return capitalize(describeSyncError(error).replace(/^Not accepted: /, ''));
}

export interface FormStatusLine {
  text: string;
  needsAttention: boolean;
  showsProgress: boolean;
}

function describeProblem({ syncError, notice, rejection, state }: FormSummary): string | null {
  if (syncError && syncError.code !== 'offline') {
    return describeSyncError(syncError);
  }
  if (notice?.kind === 'conflictCopy') {
    return 'Your changes were kept in this copy';
  }
  if (notice?.kind === 'incompleteAfterMerge') {
    return 'Changed on another device. Check it and submit again';
  }
  return state === 'returned' && rejection ? `“${rejection.comment}” · ${rejection.byName}` : null;
}

function describePendingAction({ pendingAction }: FormSummary, isOffline: boolean): string {
  const recipient = pendingAction?.kind === 'handOver' ? ` to ${pendingAction.recipientName}` : '';
  return isOffline ? `Sends${recipient} when you are back online` : `Sending${recipient}…`;
}

/** Returns the most important thing to know about a form in the Inbox. */
export function getFormStatusLine(form: FormSummary, isOffline: boolean): FormStatusLine {
  const problem = describeProblem(form);
  if (problem !== null) {
    return { text: problem, needsAttention: true, showsProgress: false };
  }
  if (form.state === 'pendingSync') {
    const text = describePendingAction(form, isOffline || form.syncError?.code === 'offline');
    return { text, needsAttention: false, showsProgress: false };
  }
  const isOverdue = form.dueDate !== null && form.dueDate < format(new Date(), 'yyyy-MM-dd');
  const assignment = joinDetails(
    form.sender && `From ${form.sender.name}`,
    form.dueDate && `${isOverdue ? 'was due' : 'due'} ${formatRelativeDay(form.dueDate)}`,
  );
  const storage = form.isUnsynced ? 'Saved on this device' : 'Saved to your account';
  return {
    text: capitalize(assignment) || storage,
    needsAttention: isOverdue,
    showsProgress: form.progress.totalCount > 0,
  };
}
