import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createAuthTasks } from '../auth/tasks';
import { createDeliveryTasks } from '../delivery/tasks';
import type { Dependencies } from '../dependencies';
import { createOutputTasks } from '../outputs/tasks';
import { createWorkflowTasks } from '../workflows/tasks';
import { createJobLogger } from './jobLogger';

export function getRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: {
      ...createAuthTasks(dependencies),
      ...createWorkflowTasks(dependencies),
      ...createOutputTasks(dependencies),
      ...createDeliveryTasks(dependencies),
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
