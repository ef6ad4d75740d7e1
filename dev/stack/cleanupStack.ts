type Cleanup = () => unknown;

export interface CleanupStack {
  addCleanup(cleanup: Cleanup): void;
  /** Runs each cleanup once, the newest first. */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  return {
    addCleanup: cleanup => cleanups.unshift(cleanup),
    async runCleanups() {
      for (const cleanup of cleanups.splice(0)) {
        await cleanup();
      }
    },
  };
}
