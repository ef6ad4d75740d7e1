import type { InstanceLock } from '../../src/platform/PlatformAdapters';

const LOCK_NAME = 'triplicate-instance';
/** On a reload the previous page releases its lock a moment after the new page starts. */
const BLOCKED_DELAY_MS = 500;

/** Requests the lock at once. `acquireLock` waits until it is granted. */
export function requestInstanceLock(): InstanceLock {
  const acquisition = new Promise<void>(resolve => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // Never settles, so the lock is held until the page closes.
      return new Promise(() => {});
    });
  });
  return {
    async acquireLock(onBlocked) {
      const blockedTimer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
      await acquisition;
      clearTimeout(blockedTimer);
    },
  };
}
