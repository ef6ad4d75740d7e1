import type { CompiledTemplate } from '@triplicate/form-engine';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/ApiClient';
import type {
  AuditEntry,
  Coworker,
  FormEvent,
  Organisation,
  TemplateSummary,
  User,
} from '../api/apiTypes';
import type { AttachmentSource, EditSession } from '../editing/EditSession';
import type { FormSummary } from '../forms/FormSummary';
import type { ResourceCache } from '../resources/ResourceCache';

export interface AccountState {
  user: User;
  organisation: Organisation;
  /** The other active users of the organisation. */
  coworkers: Coworker[];
  /** Published templates whose definitions are on the device. */
  templates: TemplateSummary[];
}

/** A summary keeps its identity while it is unchanged. A keystroke changes none. */
export interface FormsState {
  /** Most recently updated first. */
  inbox: FormSummary[];
  /** The user's last 200 submitted forms, most recent first. */
  submitted: FormSummary[];
}

/** An `automatic` run does not repeat a request that the server refused. */
export type SyncTrigger = 'manual' | 'reconnect' | 'automatic';

export interface SyncResult {
  trigger: SyncTrigger;
  /** Null when the server answered and the download completed. */
  errorCode: string | null;
  submittedCount: number;
  handedOverCount: number;
  /** Forms that could not be sent; each has a `syncError`. */
  failedCount: number;
  /** Forms that someone else sent or assigned to the user. */
  receivedCount: number;
  returnedCount: number;
  /** Forms with a new notice that needs the user's attention. */
  conflictCount: number;
}

export interface SyncStatus {
  /** Forms with unsynced edits or a pending action. */
  pendingCount: number;
  isSyncing: boolean;
  /** Attachments and forms of the current upload; null when nothing is being sent. */
  progress: { completedCount: number; totalCount: number } | null;
  /** Whether our server failed to answer the last request. */
  isOffline: boolean;
  /** Null until the first sync completes. */
  lastSyncAt: string | null;
  /** A new object after each run. */
  lastResult: SyncResult | null;
  /** "Not saved": a local write failed and is being retried. */
  hasSaveFailed: boolean;
}

export type QueueResult =
  | { status: 'queued' }
  | { status: 'incomplete'; missingFieldIds: string[]; invalidFieldIds: string[] }
  /** The form is gone, read-only, or does not allow the action. */
  | { status: 'unavailable' };

/** `receivedAt` is null for an entry that the device has not confirmed with the server. */
export type HistoryEntry = Omit<AuditEntry, 'receivedAt'> & { receivedAt: string | null };

/** `at` is the server's time of receipt, and null for an action that is still queued. */
export type HistoryEvent = Omit<FormEvent, 'id' | 'at'> & { at: string | null };

export interface FormHistory {
  template: CompiledTemplate;
  /** Oldest first. An entry for a table holds only the rows that changed. */
  auditEntries: HistoryEntry[];
  events: HistoryEvent[];
  attachments: AttachmentSource;
}

export interface FormView {
  summary: FormSummary;
  session: EditSession;
}

export interface StoredEditSession extends EditSession {
  /** `formId` changes when a sync replaces the form with a conflict copy. */
  identityStore: StoreApi<{ formId: string }>;
}

/** One user's data on one server. Every action works offline unless it says otherwise. */
export interface Workspace {
  serverUrl: string;
  api: ApiClient;
  accountStore: StoreApi<AccountState>;
  formsStore: StoreApi<FormsState>;
  syncStore: StoreApi<SyncStatus>;
  resources: ResourceCache;

  /** Returns the form whose editor was open when the process ended. */
  getLastOpenFormId(): string | null;
  /** Resolves with the id of the draft. */
  createDraft(templateId: string): Promise<string>;
  /**
   * Resolves with the id of the draft. A source form that is not cached needs a connection.
   * Both create actions reject with `TemplateUnavailableError` for an unpublished template.
   */
  createFollowUp(sourceFormId: string): Promise<string>;
  /** Resolves with null if the form is not on the device. */
  openEditSession(formId: string): Promise<StoredEditSession | null>;
  submitForm(formId: string): Promise<QueueResult>;
  handOverForm(formId: string, recipientId: string, note: string | null): Promise<QueueResult>;
  deleteForm(formId: string): Promise<QueueResult>;
  /** Cancels the pending action. Returns false unless `canReopen`. */
  reopenForm(formId: string): boolean;
  dismissNotice(formId: string): void;
  /** Never rejects. A call during a run starts another run after it. */
  syncNow(trigger?: SyncTrigger): Promise<SyncResult>;
  /** The position is watched only in the foreground. */
  setForeground(isForeground: boolean): void;
  /** Retries a failed local write at once. Resolves with whether everything is stored. */
  saveNow(): Promise<boolean>;
  /** Loads any form that the user may read: from the server, or offline from the device. */
  loadFormView(formId: string): Promise<FormView>;
  /** Loads from the device for a form in the Inbox, otherwise like `loadFormView`. */
  loadHistory(formId: string): Promise<FormHistory>;
  /** Loads a published version from the device, downloading it first if needed. */
  loadTemplate(templateId: string, version: number): Promise<CompiledTemplate>;
}
