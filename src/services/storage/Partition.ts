import { v5 as createNameBasedUuid } from 'uuid';

/**
 * Raise it with every change that an older app would misread, and migrate on restore. Version 2
 * only adds the `edits` documents, so version 1 needs no conversion.
 */
export const STORAGE_FORMAT_VERSION = 2;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const SESSION_KEY = 'session';
export const PARTITIONS_PREFIX = 'partitions/';

/** Files that need not outlive the process. Removed at start-up and at sign-out. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getTemporaryPath(attachmentId: string): string {
  return `${TEMPORARY_DIRECTORY}/${attachmentId}`;
}

/** Names the storage keys and file paths of one user on one server. */
export class Partition {
  /** The directory of its files and, followed by a slash, the prefix of its keys. */
  readonly root: string;
  readonly accountKey: string;
  readonly lastSyncKey: string;
  readonly openFormKey: string;
  readonly formKeyPrefix: string;

  constructor(serverUrl: string, userId: string) {
    const partitionId = createNameBasedUuid(`${serverUrl}#${userId}`, createNameBasedUuid.URL);
    this.root = `${PARTITIONS_PREFIX}${partitionId}`;
    this.accountKey = `${this.root}/account`;
    this.lastSyncKey = `${this.root}/lastSync`;
    this.openFormKey = `${this.root}/openForm`;
    this.formKeyPrefix = `${this.root}/forms/`;
  }

  static isFormKey(key: string): boolean {
    return key.split('/')[2] === 'forms';
  }

  getFormKey(formId: string): string {
    return `${this.formKeyPrefix}${formId}`;
  }

  getValueEditsKey(formId: string): string {
    return `${this.root}/edits/${formId}`;
  }

  getAuditChunkKey(formId: string, chunkIndex: number): string {
    return `${this.root}/audit/${formId}/${chunkIndex}`;
  }

  getHistoryKey(formId: string): string {
    return `${this.root}/history/${formId}`;
  }

  getTemplateKey(templateId: string, version: number): string {
    return `${this.root}/templates/${templateId}/${version}`;
  }

  /** Also the path of a resource that is a file. */
  getResourceKey(name: string): string {
    return `${this.root}/resources/${encodeURIComponent(name)}`;
  }

  getAttachmentPath(fileId: string): string {
    return `${this.root}/attachments/${fileId}`;
  }
}
