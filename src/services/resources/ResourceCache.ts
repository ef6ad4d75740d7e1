import type { TemplateDefinition } from '@triplicate/form-engine';
import type { ApiClient } from '../api/ApiClient';

/** Data other than forms that offline work needs. It is erased at sign-out. */
export interface ResourceCache {
  readJson<Value>(key: string): Promise<Value | null>;
  /** The result can include the key of a removed entry, which reads as null. */
  listKeys(prefix: string): string[];
  /** `value` may have any size. Null removes the entry. */
  writeJson(key: string, value: unknown): void;
  /** Returns a URI for an `Image`. `download` is called only if the file is not cached. */
  getFileUri(fileName: string, download: () => Promise<Uint8Array>): Promise<string>;
}

export interface ResourcePullContext {
  api: ApiClient;
  resources: ResourceCache;
  /** The definitions of the published templates and of those that open forms are pinned to. */
  definitions: TemplateDefinition[];
}

/** Runs at the end of every sync. It downloads only what the cache lacks. */
export type ResourcePullStep = (context: ResourcePullContext) => Promise<void>;
