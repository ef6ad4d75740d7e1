import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's messages to the server's log. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](scope, message);
  });
}
