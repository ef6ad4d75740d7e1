import type { TaskList } from 'graphile-worker';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { ensureOutputRendered } from './outputFiles';
import { RENDER_OUTPUT_TASK } from './createFormOutputs';

const payloadSchema = z.object({ outputId: z.uuid() });

export function createOutputTasks(dependencies: Dependencies): TaskList {
  return {
    [RENDER_OUTPUT_TASK]: payload =>
      ensureOutputRendered(dependencies, payloadSchema.parse(payload).outputId),
  };
}
