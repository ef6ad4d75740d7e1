import { useEffect } from 'react';
import { usePlatform } from './usePlatform';

/** Makes a browser ask before it closes or reloads the page while work is only in memory. */
export function useCloseConfirmation(hasUnsavedWork: boolean): void {
  const { closeGuard } = usePlatform();
  useEffect(
    () => (hasUnsavedWork ? closeGuard.requireConfirmation() : undefined),
    [closeGuard, hasUnsavedWork],
  );
}
