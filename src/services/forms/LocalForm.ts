import type { FormValues } from '@triplicate/form-engine';
import type { AuditEntryInput, FormDetail } from '../api/apiTypes';
import type { FormNotice, FormSummary, PendingAction, SyncError } from './FormSummary';

export interface LocalAttachment {
  id: string;
  fieldId: string;
  kind: 'photo' | 'signature';
  /** Names the file. A copied attachment has a new `id` and shares the file of its source. */
  fileId: string;
  isUploaded: boolean;
}

/** Stored before it is first sent, then repeated unchanged until its outcome is known. */
export interface OutstandingRequest {
  operationId: string;
  /** Null for a save. */
  action: PendingAction | null;
  values: FormValues;
  /** The request carries `auditEntries` from `sentEntryCount` up to this index. */
  endEntryIndex: number;
}

/** Derived from the template and the values, so that lists need neither. */
export type FormDisplay = Pick<FormSummary, 'templateName' | 'title' | 'workOrder' | 'progress'>;

export type FormMetadata = Pick<
  FormDetail,
  | 'id'
  | 'templateId'
  | 'templateVersion'
  | 'status'
  | 'ownerId'
  | 'ownerName'
  | 'sourceFormId'
  | 'isConflictCopy'
  | 'createdAt'
  | 'updatedAt'
  | 'submittedAt'
  | 'dueDate'
  | 'sender'
  | 'rejection'
>;

/** The device's state of one form. It is never mutated. */
export interface LocalForm extends FormMetadata {
  /** The server revision that local edits are based on; 0 until the server has the form. */
  syncRev: number;
  /** The revision of the cached history. */
  historyRev: number;
  values: FormValues;
  /** The server's values at `syncRev`: the merge base. Null unless values or entries are unsynced. */
  baseValues: FormValues | null;
  /** The values as of the last audit entry. Null while every edit has an entry. */
  committedValues: FormValues | null;
  /** This device's entries that the cached history lacks. The server has `sentEntryCount`. */
  auditEntries: AuditEntryInput[];
  sentEntryCount: number;
  attachments: LocalAttachment[];
  pendingAction: PendingAction | null;
  request: OutstandingRequest | null;
  syncError: SyncError | null;
  notice: FormNotice | null;
  display: FormDisplay;
}

export type CachedHistory = Pick<FormDetail, 'auditEntries' | 'events'>;

export function isOpenForm({ status }: Pick<FormDetail, 'status'>): boolean {
  return status === 'draft' || status === 'assigned';
}

export function isEditable(form: LocalForm): boolean {
  return isOpenForm(form) && !form.pendingAction;
}

export function isUnsynced(
  form: Pick<LocalForm, 'baseValues' | 'pendingAction' | 'request'>,
): boolean {
  return form.baseValues !== null || form.pendingAction !== null || form.request !== null;
}

export function canDeleteForm(form: LocalForm, userId: string): boolean {
  return isEditable(form) && form.status === 'draft' && form.ownerId === userId;
}

export function canReopenForm(form: LocalForm): boolean {
  return form.pendingAction !== null && !form.request?.action;
}
