import type { Connectivity, Unsubscribe } from '../../platform/PlatformAdapters';
import type { FormsState, Workspace } from '../workspace/Workspace';

export const AUTOSAVE_DELAY_MS = 3000;
export const POLL_INTERVAL_MS = 30_000;

/** Changes whenever an edit is committed to a form that the server lacks. */
function describeUnsyncedEdits({ inbox }: FormsState): string {
  return inbox
    .filter(form => form.isUnsynced)
    .map(form => `${form.id} ${form.updatedAt}`)
    .join();
}

/** Syncs now, when the network link changes, shortly after edits, and periodically. */
export function startAutoSync(workspace: Workspace, connectivity: Connectivity): Unsubscribe {
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let wasConnected = true;
  const syncAutomatically = (): unknown => workspace.syncNow('automatic');

  const unsubscribeFromLink = connectivity.subscribe(isConnected => {
    // Without a link the attempt fails at once, which shows the Offline banner.
    if (isConnected !== wasConnected) {
      void workspace.syncNow(isConnected ? 'reconnect' : 'automatic');
    }
    wasConnected = isConnected;
  });
  const unsubscribeFromForms = workspace.formsStore.subscribe((state, previousState) => {
    const unsyncedEdits = describeUnsyncedEdits(state);
    if (unsyncedEdits && unsyncedEdits !== describeUnsyncedEdits(previousState)) {
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(syncAutomatically, AUTOSAVE_DELAY_MS);
    }
  });
  const pollTimer = setInterval(() => {
    if (!workspace.syncStore.getState().isSyncing) {
      syncAutomatically();
    }
  }, POLL_INTERVAL_MS);
  syncAutomatically();

  return () => {
    unsubscribeFromLink();
    unsubscribeFromForms();
    clearTimeout(autosaveTimer);
    clearInterval(pollTimer);
  };
}
