import type { TaskList } from 'graphile-worker';
import { z } from 'zod';

import { runInTransaction } from '../database/connection';
import { ensureDeliveryJob } from '../delivery/jobQueue';
import type { Dependencies } from '../dependencies';
import { RENDER_OUTPUT_TASK } from './insertOutput';
import { ensureOutputRendered } from './outputFiles';

const payloadSchema = z.object({ outputId: z.uuid() });

/** After a failure the output's delivery job takes over, since it retries and raises an alert. */
async function runRenderTask(dependencies: Dependencies, outputId: string): Promise<void> {
  try {
    await ensureOutputRendered(dependencies, outputId);
  } catch (error) {
    dependencies.logger.warn({ err: error, outputId }, 'Rendering failed');
    await runInTransaction(dependencies.pool, transaction =>
      ensureDeliveryJob(transaction, outputId),
    );
  }
}

export function createOutputTasks(dependencies: Dependencies): TaskList {
  return {
    [RENDER_OUTPUT_TASK]: payload =>
      runRenderTask(dependencies, payloadSchema.parse(payload).outputId),
  };
}
