import { useLayout } from '../../hooks/useLayout';
import { useSyncStatus } from '../../hooks/useWorkspaceState';
import { Banner, useHasOfflineState } from '../base';

/**
 * Shown while the server does not answer, unless the screen's content already says so. `message`
 * says what that means for the screen.
 */
export function OfflineBanner({ message }: { message?: string }): React.ReactNode {
  const isOffline = useSyncStatus(status => status.isOffline);
  const hasOfflineState = useHasOfflineState();
  const { isPhone } = useLayout();
  const defaultMessage = isPhone
    ? 'Your work is saved here.'
    : 'Everything you enter is saved on this device.';
  return (
    isOffline &&
    !hasOfflineState && (
      <Banner
        tone="warning"
        icon="cloud-off"
        title="Offline."
        message={message ?? defaultMessage}
      />
    )
  );
}
