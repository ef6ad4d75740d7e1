import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createAuthTasks } from '../auth/tasks';
import { createDeliveryWorker } from '../delivery/tasks';
import type { Dependencies } from '../dependencies';
import { createOutputTasks } from '../outputs/tasks';
import { createJobLogger } from './jobLogger';

export function getRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const delivery = createDeliveryWorker(dependencies);
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    forbiddenFlags: delivery.getForbiddenFlags,
    taskList: {
      ...createAuthTasks(dependencies),
      ...createOutputTasks(dependencies),
      ...delivery.taskList,
    },
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...getRunnerOptions(dependencies),
    concurrency: dependencies.config.WORKER_CONCURRENCY,
    parsedCronItems: [],
  });
}
