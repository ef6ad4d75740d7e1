import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 20;

const WATCHDOG_SOURCE = `
  const { maxByteCount, parentPid, intervalMs } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > Atomics.load(maxByteCount, 0) || process.ppid !== parentPid) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, intervalMs);`;

export interface Watchdog {
  /** Lets the resident memory grow by `byteCount` from its present size. */
  setMemoryAllowance(byteCount: number): void;
}

/**
 * Kills this process once its resident memory exceeds the allowance or its parent has ended.
 * Unlike a heap limit, this covers buffers, WebAssembly and native libraries. The check runs on its
 * own thread, because a task can block the main one.
 */
export function startWatchdog(): Watchdog {
  const maxByteCount = new BigUint64Array(new SharedArrayBuffer(BigUint64Array.BYTES_PER_ELEMENT));
  maxByteCount[0] = BigInt(Number.MAX_SAFE_INTEGER);
  const workerData = { maxByteCount, parentPid: process.ppid, intervalMs: POLL_INTERVAL_MS };
  new Worker(WATCHDOG_SOURCE, { eval: true, workerData }).unref();
  return {
    setMemoryAllowance(byteCount) {
      Atomics.store(maxByteCount, 0, BigInt(process.memoryUsage.rss() + byteCount));
    },
  };
}
