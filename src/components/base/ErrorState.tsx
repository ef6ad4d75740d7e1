import { describeError, getErrorCode, type ErrorTexts } from '../../utils/describeError';
import { EmptyState } from './EmptyState';
import { useTrackOfflineState } from './OfflineStateTracker';

interface ErrorStateProps {
  error: unknown;
  errorTexts?: ErrorTexts;
  onRetry: () => void;
}

export function ErrorState({ error, errorTexts, onRetry }: ErrorStateProps): React.JSX.Element {
  const isOffline = getErrorCode(error) === 'offline';
  useTrackOfflineState(isOffline);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'You are offline' : 'This could not be loaded'}
      message={describeError(error, errorTexts)}
      action={{ label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
