import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/PlatformAdapters';
import { createEntries, getPartKey, getPartKeys, isPartKey } from './valueParts';

export const WRITE_RETRY_DELAY_MS = 3000;

/**
 * JSON documents over the platform's key-value storage.
 *
 * Writes return at once and are stored in order. All documents written in one tick share a
 * transaction, and a failed write stays pending, so storage always holds a consistent past state.
 */
export class DocumentStore {
  readonly statusStore = createStore(() => ({ hasWriteFailed: false }));

  private readonly pendingDocuments = new Map<string, unknown>();
  private lastWrite = Promise.resolve(true);
  private queuedWrite: Promise<boolean> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly storedKeys: Set<string>,
  ) {}

  static async openStore(storage: KeyValueStorage): Promise<DocumentStore> {
    return new DocumentStore(storage, new Set(await storage.getAllKeys()));
  }

  /** The result can include the key of a removed document, which reads as null. */
  listKeys(prefix: string): string[] {
    const keys = new Set([...this.storedKeys, ...this.pendingDocuments.keys()]);
    return [...keys].filter(key => key.startsWith(prefix) && !isPartKey(key));
  }

  hasKey(key: string): boolean {
    return this.pendingDocuments.has(key) || this.storedKeys.has(key);
  }

  async readDocuments<Document>(keys: string[]): Promise<(Document | null)[]> {
    const pendingSnapshot = new Map(this.pendingDocuments);
    const keysToRead = keys.filter(key => !pendingSnapshot.has(key) && this.storedKeys.has(key));
    const storedTexts = keysToRead.length > 0 ? await this.storage.getMany(keysToRead) : {};
    const documents: unknown[] = [];
    for (const key of keys) {
      const storedText = storedTexts[key] ?? 'null';
      const partKeys = getPartKeys(key, storedText);
      const json = partKeys ? await this.joinParts(partKeys) : storedText;
      documents.push(pendingSnapshot.has(key) ? pendingSnapshot.get(key) : JSON.parse(json));
    }
    return documents as (Document | null)[];
  }

  async readDocument<Document>(key: string): Promise<Document | null> {
    const [document] = await this.readDocuments<Document>([key]);
    return document;
  }

  /** `document` is serialised later, so it must not be mutated. Null removes the key. */
  writeDocument(key: string, document: unknown): void {
    this.pendingDocuments.set(key, document);
    void this.flushWrites();
  }

  /** Resolves with whether every earlier write is stored. Never rejects. */
  flushWrites(): Promise<boolean> {
    if (!this.queuedWrite) {
      this.queuedWrite = this.lastWrite.then(() => {
        this.queuedWrite = null;
        return this.storePendingDocuments();
      });
      this.lastWrite = this.queuedWrite;
    }
    return this.queuedWrite;
  }

  closeStore(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async joinParts(partKeys: string[]): Promise<string> {
    const parts = await this.storage.getMany(partKeys);
    return partKeys.map(partKey => parts[partKey]).join('');
  }

  private async storePendingDocuments(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const batch = new Map(this.pendingDocuments);
    if (batch.size === 0) {
      return true;
    }
    const entries: Record<string, string> = {};
    batch.forEach((document, key) =>
      Object.assign(entries, createEntries(key, JSON.stringify(document))),
    );
    try {
      await this.storage.setMany(entries);
    } catch {
      this.reportWriteResult(false);
      return false;
    }
    Object.keys(entries).forEach(key => this.storedKeys.add(key));
    batch.forEach((document, key) => {
      if (this.pendingDocuments.get(key) === document) {
        this.pendingDocuments.delete(key);
      }
    });
    this.reportWriteResult(true);
    await this.removeObsoleteKeys(batch, entries);
    return true;
  }

  private reportWriteResult(isStored: boolean): void {
    if (this.statusStore.getState().hasWriteFailed === isStored) {
      this.statusStore.setState({ hasWriteFailed: !isStored });
    }
    if (!isStored && !this.isClosed) {
      this.retryTimer = setTimeout(() => this.flushWrites(), WRITE_RETRY_DELAY_MS);
    }
  }

  /** A removal is committed as a stored `null`, so this step only reclaims space. */
  private async removeObsoleteKeys(
    batch: Map<string, unknown>,
    entries: Record<string, string>,
  ): Promise<void> {
    const obsoleteKeys = [...batch].flatMap(([key, document]) => [
      ...(document === null ? [key] : []),
      ...this.listStoredPartKeys(key).filter(partKey => !(partKey in entries)),
    ]);
    if (obsoleteKeys.length > 0) {
      obsoleteKeys.forEach(key => this.storedKeys.delete(key));
      await this.storage.removeMany(obsoleteKeys).catch(() => undefined);
    }
  }

  private listStoredPartKeys(key: string): string[] {
    const partKeys: string[] = [];
    while (this.storedKeys.has(getPartKey(key, partKeys.length))) {
      partKeys.push(getPartKey(key, partKeys.length));
    }
    return partKeys;
  }
}
