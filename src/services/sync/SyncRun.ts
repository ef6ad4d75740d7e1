import type { SyncResult } from '../workspace/Workspace';
import type { WorkspaceContext } from '../workspace/WorkspaceContext';
import type { AttachmentUploader } from './AttachmentUploader';

/** The state of one pass over the queue. */
export interface SyncRun {
  context: WorkspaceContext;
  uploader: AttachmentUploader;
  /** Counted up as the run proceeds. */
  result: SyncResult;
  /** Background downloads stop early when this returns true. */
  isNextRunWaiting(): boolean;
}

export const MAX_PARALLEL_REQUESTS = 4;

export function advanceProgress({ syncStore }: WorkspaceContext): void {
  const { progress } = syncStore.getState();
  if (progress) {
    const completedCount = Math.min(progress.completedCount + 1, progress.totalCount);
    syncStore.setState({ progress: { ...progress, completedCount } });
  }
}

/** Like `Promise.all`, but rejects only after all tasks have settled, so none outlives its run. */
export async function waitForAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
