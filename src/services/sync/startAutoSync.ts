import type { Connectivity, Unsubscribe } from '../../platform/PlatformAdapters';
import type { FormsState, Workspace } from '../workspace/Workspace';

export const AUTOSAVE_DELAY_MS = 3000;
export const POLL_INTERVAL_MS = 30_000;

/**
 * A keystroke makes a form unsynced, but only a commit changes `updatedAt`. A run during typing
 * would compete with it for the thread and audit half a word.
 */
function hasNewCommit({ inbox }: FormsState, previousState: FormsState): boolean {
  const previousTimes = new Map(previousState.inbox.map(form => [form.id, form.updatedAt]));
  return inbox.some(form => form.isUnsynced && form.updatedAt !== previousTimes.get(form.id));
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
    if (hasNewCommit(state, previousState)) {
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
