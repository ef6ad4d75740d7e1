// The entry point of a worker process.
import { ApiError } from '../http/errors';
import { MEGABYTE, type TaskRequest, type TaskResponse, type TaskResult } from './protocol';
import * as tasks from './tasks';
import { startWatchdog } from './watchdog';

async function runTask({ name, input }: TaskRequest): Promise<TaskResult> {
  try {
    const task = tasks[name] as (input: unknown) => unknown;
    return { output: await task(input) };
  } catch (error) {
    if (error instanceof ApiError) {
      const { status, code, message, details } = error;
      return { apiError: { status, code, message, details } };
    }
    return { error };
  }
}

const watchdog = startWatchdog();

// A terminal or service manager signals the whole process group; the server finishes its tasks first.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => undefined);
}

process.on('message', async (request: TaskRequest) => {
  watchdog.setMemoryAllowance(request.maxMemoryMb * MEGABYTE);
  const result = await runTask(request);
  process.send?.({ result, memoryByteCount: process.memoryUsage.rss() } satisfies TaskResponse);
});
