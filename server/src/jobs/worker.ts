import { EventEmitter } from 'node:events';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { createAuthTasks } from '../auth/tasks';
import { createDeliveryWorker } from '../delivery/tasks';
import type { Dependencies } from '../dependencies';
import { createOutputTasks } from '../outputs/tasks';
import { CLEANUP_CRON_ITEMS, createCleanupTasks } from './cleanup';
import { createJobLogger } from './jobLogger';
import { startJobRecovery } from './recovery';

/** A worker ends if it cannot record a job's result; by default the whole pool then shuts down. */
const replaceFailedWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceFailedWorkers',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

export function getRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const delivery = createDeliveryWorker(dependencies);
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    forbiddenFlags: delivery.getForbiddenFlags,
    taskList: {
      ...createAuthTasks(dependencies),
      ...createCleanupTasks(dependencies),
      ...createOutputTasks(dependencies),
      ...delivery.taskList,
    },
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const events = new EventEmitter() as WorkerEvents;
  events.once('pool:release', startJobRecovery(dependencies, events));
  return run({
    ...getRunnerOptions(dependencies),
    events,
    preset: { plugins: [replaceFailedWorkers] },
    concurrency: dependencies.config.WORKER_CONCURRENCY,
    parsedCronItems: CLEANUP_CRON_ITEMS,
  });
}
