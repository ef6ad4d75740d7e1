import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startAutoSync } from '../services/sync/startAutoSync';
import { usePlatform } from './usePlatform';
import { useWorkspace } from './useWorkspace';

/** Keeps the workspace in sync. Mounted once while a user is signed in. */
export function useAutoSync(): void {
  const workspace = useWorkspace();
  const { connectivity } = usePlatform();

  useEffect(() => startAutoSync(workspace, connectivity), [workspace, connectivity]);

  useEffect(() => {
    // Syncing on the way to the background too lets another device continue the draft.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'inactive') {
        workspace.setForeground(appState === 'active');
        void workspace.syncNow('automatic');
      }
    });
    return () => subscription.remove();
  }, [workspace]);
}
