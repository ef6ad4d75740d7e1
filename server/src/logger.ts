import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/**
 * Keeps only the diagnostic properties. Query errors carry their parameters and HTTP client
 * errors their headers, and either may hold a secret.
 */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
