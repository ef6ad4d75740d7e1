import { availableParallelism } from 'node:os';

import { Pool } from 'tarn';

import { ApiError, UnprocessableError } from '../http/errors';
import type { TaskInput, TaskName, TaskOutput, TaskRequest, TaskResult } from './protocol';
import { WorkerProcess } from './WorkerProcess';

const DEFAULT_TIMEOUT_MS = 120_000;
const DEFAULT_MAX_MEMORY_MB = 1536;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const MAX_PROCESS_COUNT = 4;

export interface TaskOptions {
  /** Includes the time in the queue, and is at most 120,000. The task's process is then killed. */
  timeoutMs?: number;
  /** By how much the task may grow the resident memory of its process, which is then killed. */
  maxMemoryMb?: number;
}

/** Runs CPU-bound work in processes with a memory limit, so that it cannot stall or crash the API. */
export interface WorkerPool {
  /** Rejects with code `processingTimeout` or `processingMemoryLimit` beyond a limit. */
  run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: TaskOptions,
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

/** Starts no process until the first task. */
export function createWorkerPool(): WorkerPool {
  const workers = new Set<WorkerProcess>();
  const pool = new Pool<WorkerProcess>({
    create: async () => {
      const worker = new WorkerProcess();
      workers.add(worker);
      return worker;
    },
    validate: worker => worker.isUsable,
    destroy: worker => {
      workers.delete(worker);
      worker.terminate();
    },
    min: 0,
    // One core stays free for the event loop, and a second process serves tasks beside a slow one.
    max: Math.max(2, Math.min(MAX_PROCESS_COUNT, availableParallelism() - 1)),
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    acquireTimeoutMillis: 2 * DEFAULT_TIMEOUT_MS,
  });

  async function runWithTimeout(request: TaskRequest, timeoutMs: number): Promise<TaskResult> {
    const acquisition = pool.acquire();
    let worker: WorkerProcess | undefined;
    let isTimedOut = false;
    const timer = setTimeout(() => {
      isTimedOut = true;
      acquisition.abort();
      worker?.terminate();
    }, timeoutMs);
    try {
      worker = await acquisition.promise;
      return await worker.run(request);
    } catch (error) {
      const message = `Task ${request.name} exceeded timeoutMs ${timeoutMs}`;
      throw isTimedOut ? new UnprocessableError('processingTimeout', message) : error;
    } finally {
      clearTimeout(timer);
      if (worker) {
        pool.release(worker);
      }
    }
  }

  return {
    async run(
      name,
      input,
      { timeoutMs = DEFAULT_TIMEOUT_MS, maxMemoryMb = DEFAULT_MAX_MEMORY_MB } = {},
    ) {
      const result = await runWithTimeout({ name, input, maxMemoryMb }, timeoutMs);
      if ('apiError' in result) {
        const { status, code, message, details } = result.apiError;
        throw new ApiError(status, code, message, details);
      }
      if ('error' in result) {
        throw result.error;
      }
      return result.output as TaskOutput<typeof name>;
    },
    async close() {
      const destruction = pool.destroy();
      workers.forEach(worker => worker.terminate());
      await destruction;
    },
  };
}
