import { useEffect } from 'react';
import { showToast } from '../components/base';
import { describeSyncResult } from '../utils/describeSyncResult';
import { useWorkspace } from './useWorkspace';

/** Reports the result of each sync run in a toast. */
export function useSyncToasts(): void {
  const { syncStore } = useWorkspace();
  useEffect(
    () =>
      syncStore.subscribe(({ lastResult }, previousStatus) => {
        const isNewResult = lastResult !== null && lastResult !== previousStatus.lastResult;
        const notice = isNewResult && describeSyncResult(lastResult);
        if (notice) {
          showToast(notice.tone, notice.title, notice.message);
        }
      }),
    [syncStore],
  );
}
