import { useWorkspace } from '../../hooks/useWorkspace';
import { useSyncStatus } from '../../hooks/useWorkspaceState';
import { Button } from '../base';

export function SyncButton(): React.JSX.Element {
  const workspace = useWorkspace();
  const pendingCount = useSyncStatus(status => status.pendingCount);
  const isSyncing = useSyncStatus(status => status.isSyncing);
  return (
    <Button
      label="Sync now"
      aria-label={pendingCount > 0 ? `Sync now, ${pendingCount} pending` : 'Sync now'}
      variant="secondary"
      icon="sync"
      count={pendingCount}
      isLoading={isSyncing}
      isPressableWhileLoading
      onPress={() => workspace.syncNow('manual')}
    />
  );
}
