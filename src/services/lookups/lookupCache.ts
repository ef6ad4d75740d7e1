import { getFields, type TemplateDefinition } from '@triplicate/form-engine';
import type { ApiClient } from '../api/ApiClient';
import type { Schemas } from '../api/apiTypes';
import type { ResourceCache, ResourcePullContext } from '../resources/ResourceCache';

export type LookupContent = Schemas['LookupListContent'];

interface LookupStorage {
  api: ApiClient;
  resources: ResourceCache;
}

/** A list can be 20 MB. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

/** Keeps the lists that have been opened, so that the next picker does not read storage again. */
const loadedLists = new WeakMap<ResourceCache, Map<string, LookupContent>>();

const getContentKey = (listId: string): string => `lookup-${listId}`;
/** The hash has its own entry, so that a sync can compare it without reading the rows. */
const getHashKey = (listId: string): string => `lookup-hash-${listId}`;

async function downloadList(
  { api, resources }: LookupStorage,
  listId: string,
): Promise<LookupContent> {
  const content = await api.get('/lookup-lists/{id}/content', {
    path: { id: listId },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  resources.writeJson(getContentKey(listId), content);
  resources.writeJson(getHashKey(listId), content.contentHash);
  loadedLists.get(resources)?.delete(listId);
  return content;
}

function getBoundListIds(definitions: TemplateDefinition[]): Set<string> {
  const inputs = definitions.flatMap(getFields).flatMap(field => [field, ...(field.columns ?? [])]);
  return new Set(inputs.flatMap(input => input.lookup?.listId ?? []));
}

/** Downloads each list that `definitions` use, unless the cached copy is current. */
export async function pullLookupLists(context: ResourcePullContext): Promise<void> {
  const listIds = getBoundListIds(context.definitions);
  const lists = listIds.size > 0 ? await context.api.get('/lookup-lists') : [];
  for (const { id, contentHash } of lists) {
    if (listIds.has(id) && contentHash !== (await context.resources.readJson(getHashKey(id)))) {
      await downloadList(context, id);
    }
  }
}

/** Loads a list from the device. Downloads it if it is missing or its hash is not `contentHash`. */
export async function loadLookupList(
  storage: LookupStorage,
  listId: string,
  contentHash?: string,
): Promise<LookupContent> {
  const lists = loadedLists.get(storage.resources) ?? new Map<string, LookupContent>();
  loadedLists.set(storage.resources, lists);
  const cachedContent =
    lists.get(listId) ?? (await storage.resources.readJson<LookupContent>(getContentKey(listId)));
  const isCurrent = cachedContent && (!contentHash || cachedContent.contentHash === contentHash);
  const content = isCurrent ? cachedContent : await downloadList(storage, listId);
  lists.set(listId, content);
  return content;
}
