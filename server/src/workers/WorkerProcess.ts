import { fork } from 'node:child_process';
import { once } from 'node:events';

import { UnprocessableError } from '../http/errors';
import { MEGABYTE, type TaskRequest, type TaskResponse, type TaskResult } from './protocol';

const WORKER_URL = new URL(
  import.meta.url.endsWith('.ts') ? './sourceWorker.js' : './worker.js',
  import.meta.url,
);

/** WebAssembly never returns memory, so a process that has grown beyond this takes no more tasks. */
const MAX_RETAINED_BYTES = 512 * MEGABYTE;
const MAX_HEAP_MB = 1024;

/** A child process that runs one task at a time. */
export class WorkerProcess {
  private readonly child = fork(WORKER_URL, {
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
  });

  /** Aborted, with the error for the running task, once the process is ending. */
  private readonly lifetime = new AbortController();

  constructor() {
    this.child.on('error', error => this.terminate(error));
    this.child.on('exit', (exitCode, signal) => {
      // The watchdog and the kernel send SIGKILL; V8 aborts when its heap is full.
      const isOutOfMemory = signal === 'SIGKILL' || signal === 'SIGABRT';
      this.terminate(
        isOutOfMemory
          ? new UnprocessableError('processingMemoryLimit', 'The task exceeded maxMemoryMb')
          : new Error(`The worker process ended with exitCode ${exitCode} and signal ${signal}`),
      );
    });
  }

  get isUsable(): boolean {
    return !this.lifetime.signal.aborted;
  }

  async run(request: TaskRequest): Promise<TaskResult> {
    const { signal } = this.lifetime;
    // A failed write means that the process is ending, which the exit listener reports.
    this.child.send(request, () => undefined);
    const [{ result, memoryByteCount }] = (await once(this.child, 'message', { signal }).catch(
      () => {
        throw signal.reason;
      },
    )) as [TaskResponse];
    if (memoryByteCount > MAX_RETAINED_BYTES) {
      this.terminate();
    }
    return result;
  }

  /** The running task, if there is one, rejects with `reason`. */
  terminate(reason = new Error('The worker process was terminated')): void {
    this.lifetime.abort(reason);
    this.child.kill('SIGKILL');
  }
}
