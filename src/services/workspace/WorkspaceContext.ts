import type { LimitFunction } from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { ApiClient } from '../api/ApiClient';
import type { AttachmentFiles } from '../attachments/AttachmentFiles';
import type { PositionTracker } from '../editing/PositionTracker';
import type { FormRepository } from '../forms/FormRepository';
import type { ResourceCache } from '../resources/ResourceCache';
import type { DocumentStore } from '../storage/DocumentStore';
import type { Partition } from '../storage/Partition';
import type { TemplateCache } from '../templates/TemplateCache';
import type { AccountState, SyncStatus } from './Workspace';

/** What the services of one workspace share. Screens see only `Workspace`. */
export interface WorkspaceContext {
  userId: string;
  platformAdapters: PlatformAdapters;
  api: ApiClient;
  documents: DocumentStore;
  partition: Partition;
  forms: FormRepository;
  templates: TemplateCache;
  attachmentFiles: AttachmentFiles;
  resources: ResourceCache;
  position: PositionTracker;
  accountStore: StoreApi<AccountState>;
  syncStore: StoreApi<SyncStatus>;
  /** Stores new photos and signatures one at a time, in the order that the user added them. */
  attachmentQueue: LimitFunction;
  /** One entry per open editor. */
  openEditors: Set<StoreApi<{ formId: string }>>;
  /** False after a 401, until the same user signs in again. */
  hasToken(): boolean;
}
