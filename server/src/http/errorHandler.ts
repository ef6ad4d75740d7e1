import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';
import { getDatabaseError } from '../database/errors';
import { ApiError, InvalidRequestError } from './errors';

const MAX_REPORTED_ISSUES = 20;

/** SQLSTATE class of values that PostgreSQL cannot store, such as text with a NUL character. */
const DATA_EXCEPTION_CLASS = '22';

export function throwValidationError(
  result: { success: true } | { success: false; error: ZodError },
): void {
  if (result.success) {
    return;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new InvalidRequestError(summary, { issues });
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalidRequest', error.message);
  }
  const databaseError = getDatabaseError(error);
  if (databaseError?.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new InvalidRequestError(`A value cannot be stored: ${databaseError.message}`);
  }
  return new ApiError(500, 'internalError', 'Unexpected error; see the server log');
}

export function sendError(error: Error, context: Context): Response {
  const { status, code, message, details } = toApiError(error);
  return context.json({ code, message, details }, status);
}
