import type { ResourceCache } from './ResourceCache';

/** Part of the storage format: a changed prefix orphans the edits that devices already hold. */
const KEY_PREFIXES = {
  template: 'unsavedTemplate/',
  workflow: 'unsavedWorkflow/',
  outputFormat: 'unsavedOutputFormat/',
  deliveryTarget: 'unsavedDeliveryTarget/',
};

export type EditsKind = keyof typeof KEY_PREFIXES;

export function readUnsavedEdits<Edits>(
  resources: ResourceCache,
  kind: EditsKind,
  id: string,
): Promise<Edits | null> {
  return resources.readJson(KEY_PREFIXES[kind] + id);
}

/** Null removes the edits. */
export function writeUnsavedEdits(
  resources: ResourceCache,
  kind: EditsKind,
  id: string,
  edits: unknown,
): void {
  resources.writeJson(KEY_PREFIXES[kind] + id, edits);
}

export async function listUnsavedEdits<Edits>(
  resources: ResourceCache,
  kind: EditsKind,
): Promise<Edits[]> {
  const storedEdits = await Promise.all(
    resources.listKeys(KEY_PREFIXES[kind]).map(key => resources.readJson<Edits>(key)),
  );
  return storedEdits.filter(edits => edits !== null);
}
