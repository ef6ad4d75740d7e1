import { useWorkspace } from '../../hooks/useWorkspace';
import { useSyncStatus } from '../../hooks/useWorkspaceState';
import { Banner } from '../base';

/** Shown while a local write has failed and is being retried. */
export function NotSavedBanner(): React.ReactNode {
  const workspace = useWorkspace();
  const hasSaveFailed = useSyncStatus(status => status.hasSaveFailed);
  return (
    hasSaveFailed && (
      <Banner
        tone="danger"
        icon="sd-card-alert"
        title="Not saved."
        message="This device may be full. Free some space and keep Triplicate open."
        action={{ label: 'Try again', onPress: () => workspace.saveNow() }}
      />
    )
  );
}
