import type { FormDetail, Origin } from '../api/apiTypes';

export type InboxState = 'draft' | 'assigned' | 'returned' | 'pendingSync';

/** `origin` is missing from an action that version 1.0 queued. */
export type PendingAction =
  | { kind: 'submit'; origin?: Origin }
  | {
      kind: 'handOver';
      recipientId: string;
      recipientName: string;
      note: string | null;
      origin?: Origin;
    }
  | { kind: 'delete' };

export type ConflictReason = 'submitted' | 'deleted' | 'reassigned' | 'bothSigned';

/** What a sync did to the form. It is shown as a banner until it is dismissed. */
export type FormNotice =
  | { kind: 'conflictCopy'; reason: ConflictReason }
  /** Changes from another device were merged; `replacedFieldCount` fields changed on both. */
  | { kind: 'merged'; replacedFieldCount: number }
  /** The merged form is incomplete, so its submit was cancelled. */
  | { kind: 'incompleteAfterMerge' }
  /** The form changed on another device, so its deletion was cancelled. */
  | { kind: 'deleteCancelled' };

/** `code` is that of an `ApiError`, `storageFailed`, `attachmentUnreadable` or `unexpected`. */
export interface SyncError {
  code: string;
  /** Technical text, for a code that this version of the app does not know. */
  message: string;
  details: unknown;
  /** The server rejected the content, so the form needs a correction. */
  isRefusal: boolean;
}

export interface FormSummary {
  id: string;
  templateId: string;
  templateName: string;
  /** The value of the template's title field. */
  title: string | null;
  workOrder: string | null;
  /** `submitted` for every form that has left the Inbox; `status` has the detail. */
  state: InboxState | 'submitted';
  status: FormDetail['status'];
  progress: { completedCount: number; totalCount: number };
  ownerId: string;
  ownerName: string;
  createdAt: string;
  updatedAt: string;
  submittedAt: string | null;
  dueDate: FormDetail['dueDate'];
  sender: FormDetail['sender'];
  rejection: FormDetail['rejection'];
  pendingAction: PendingAction | null;
  notice: FormNotice | null;
  syncError: SyncError | null;
  /** Whether the device holds anything of this form that the server lacks. */
  isUnsynced: boolean;
  canDelete: boolean;
  /** False while an attempt to send the pending action has an unknown outcome. */
  canReopen: boolean;
}
