import type { Schemas } from '../api/apiTypes';
import type { ResourceCache } from '../resources/ResourceCache';
import type { TemplateDraft } from './builderStore';

const KEY_PREFIX = 'unsavedTemplate/';

/** What the builder opens with. The device stores it for as long as the server lacks `draft`. */
export interface WorkingCopy {
  /** The template as the server last returned it. */
  record: Schemas['Template'];
  /** Null if there are no edits since `record`. */
  draft: TemplateDraft | null;
  /** A draft whose request got no response. It is repeated first, to learn its revision. */
  unconfirmedDraft: TemplateDraft | null;
}

export function readUnsavedEdits(
  resources: ResourceCache,
  templateId: string,
): Promise<WorkingCopy | null> {
  return resources.readJson(KEY_PREFIX + templateId);
}

/** Null removes the edits. */
export function writeUnsavedEdits(
  resources: ResourceCache,
  templateId: string,
  workingCopy: WorkingCopy | null,
): void {
  resources.writeJson(KEY_PREFIX + templateId, workingCopy);
}

export async function listUnsavedTemplates(
  resources: ResourceCache,
): Promise<Schemas['Template'][]> {
  const workingCopies = await Promise.all(
    resources.listKeys(KEY_PREFIX).map(key => resources.readJson<WorkingCopy>(key)),
  );
  return workingCopies.flatMap(workingCopy => workingCopy?.record ?? []);
}
