import { useSyncStatus } from '../../hooks/useWorkspaceState';
import { Banner } from '../base';

/** Shown during an upload of several items; a single one is over too soon to need it. */
export function SyncProgressBanner(): React.ReactNode {
  const progress = useSyncStatus(status => (status.isOffline ? null : status.progress));
  return (
    progress !== null &&
    progress.totalCount > 1 && (
      <Banner
        tone="info"
        icon="cloud-upload"
        title="Sending your work."
        message={`${progress.completedCount} of ${progress.totalCount} forms, photos and signatures sent.`}
      />
    )
  );
}
