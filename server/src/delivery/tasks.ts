import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { attemptDelivery, requeueDelivery } from './attemptDelivery';
import { DELIVERY_TASK } from './jobQueue';

const MAX_WORKER_SHARE_PER_TARGET = 0.25;

const payloadSchema = z.object({ jobId: z.uuid(), targetKey: z.string() });

interface DeliveryWorker {
  taskList: TaskList;
  /** The targets whose jobs the worker must not fetch now. */
  getForbiddenFlags: () => string[];
}

/** Limits each target to a share of the worker's slots, so that a slow one blocks no other. */
export function createDeliveryWorker(dependencies: Dependencies): DeliveryWorker {
  const maxRunningCount = Math.ceil(
    dependencies.config.WORKER_CONCURRENCY * MAX_WORKER_SHARE_PER_TARGET,
  );
  const runningAttempts = new Set<{ targetKey: string }>();

  function getRunningTargetKeys(): string[] {
    return [...runningAttempts].map(attempt => attempt.targetKey);
  }

  function isTargetBusy(targetKey: string): boolean {
    return getRunningTargetKeys().filter(key => key === targetKey).length >= maxRunningCount;
  }

  async function runDeliveryTask(payload: unknown): Promise<void> {
    const attempt = payloadSchema.parse(payload);
    // Idle slots fetch concurrently, so several can take one target's jobs before it is flagged.
    if (isTargetBusy(attempt.targetKey)) {
      return requeueDelivery(dependencies.db, attempt.jobId);
    }
    runningAttempts.add(attempt);
    try {
      await attemptDelivery(dependencies, attempt.jobId);
    } finally {
      runningAttempts.delete(attempt);
    }
  }

  return {
    taskList: { [DELIVERY_TASK]: runDeliveryTask },
    getForbiddenFlags: () => getRunningTargetKeys().filter(isTargetBusy),
  };
}
