import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { ApiError, UnprocessableError } from '../http/errors';
import type { TaskInput, TaskName, TaskOutput, TaskRequest, TaskResponse } from './protocol';

const DEFAULT_TIMEOUT_MS = 120_000;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const MAX_HEAP_MB = 1024;
const MAX_THREAD_COUNT = 4;

const WORKER_URL = new URL(
  import.meta.url.endsWith('.ts') ? './sourceWorker.js' : './worker.js',
  import.meta.url,
);

export interface TaskOptions {
  /** Includes the time in the queue. The thread of a task that exceeds it is terminated. */
  timeoutMs?: number;
}

/** Runs CPU-bound work on threads with a memory limit, so that it cannot stall or crash the API. */
export interface WorkerPool {
  /** Rejects with code `processingTimeout` or `processingMemoryLimit` beyond a limit. */
  run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: TaskOptions,
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Starts no thread until the first task. */
export function createWorkerPool(): WorkerPool {
  const piscina = new Piscina<TaskRequest, TaskResponse>({
    filename: WORKER_URL.href,
    minThreads: 0,
    // One core stays free for the event loop, and a second thread serves tasks beside a slow one.
    maxThreads: Math.max(2, Math.min(MAX_THREAD_COUNT, availableParallelism() - 1)),
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });

  async function runWithLimits(request: TaskRequest, timeoutMs: number): Promise<TaskResponse> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await piscina.run(request, { signal });
    } catch (error) {
      if (signal.aborted) {
        const message = `Task ${request.name} exceeded timeoutMs ${timeoutMs}`;
        throw new UnprocessableError('processingTimeout', message);
      }
      if (isOutOfMemoryError(error)) {
        const message = `Task ${request.name} exceeded the heap limit of ${MAX_HEAP_MB} MB`;
        throw new UnprocessableError('processingMemoryLimit', message);
      }
      throw error;
    }
  }

  return {
    async run(name, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const response = await runWithLimits({ name, input }, timeoutMs);
      if ('apiError' in response) {
        const { status, code, message, details } = response.apiError;
        throw new ApiError(status, code, message, details);
      }
      return response.output as TaskOutput<typeof name>;
    },
    close: () => piscina.destroy(),
  };
}
