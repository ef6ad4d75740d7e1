/** Codes that the client assigns when no response of our server is available. */
export type ClientErrorCode = 'offline' | 'timeout';

interface ApiErrorOptions {
  code: string;
  message: string;
  status?: number;
  details?: unknown;
}

/** A failed request. `code` is a `ClientErrorCode` or a stable code of the server. */
export class ApiError extends Error {
  readonly code: string;
  /** Null when the server did not respond. */
  readonly status: number | null;
  readonly details: unknown;

  constructor({ code, message, status, details }: ApiErrorOptions) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.details = details ?? null;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Whether the server did not respond, so that the outcome of the request is unknown. */
export function isConnectionError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === null;
}
