import type { SaveState } from '../../services/builder/autosave';
import { joinDetails } from '../../utils/format';

export function hasChangesToPublish({ record, hasUnsavedChanges }: SaveState): boolean {
  return hasUnsavedChanges || record.hasUnpublishedChanges;
}

/** Returns, for example, "Draft of version 4". */
export function describeVersion(saveState: SaveState): string {
  const { latestVersion, status } = saveState.record;
  if (latestVersion === null) {
    return 'Draft';
  }
  if (hasChangesToPublish(saveState)) {
    return `Draft of version ${latestVersion + 1}`;
  }
  return status === 'retired' ? 'Retired' : `Version ${latestVersion}`;
}

/** Returns, for example, "Saved · version 3 stays in use until you publish". */
export function describeSaveState(saveState: SaveState, isShort: boolean): string {
  const { record, hasUnsavedChanges, error, conflict } = saveState;
  const progress = error || conflict ? 'Not saved' : hasUnsavedChanges ? 'Saving…' : 'Saved';
  if (isShort) {
    return joinDetails(progress, describeVersion(saveState));
  }
  if (record.status !== 'published') {
    return joinDetails(progress, 'nobody can use it until you publish');
  }
  return hasChangesToPublish(saveState)
    ? joinDetails(progress, `version ${record.latestVersion} stays in use until you publish`)
    : joinDetails(progress, 'this version is in use');
}
