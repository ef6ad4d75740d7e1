import { ApiError } from '../api/ApiError';
import type { SyncError } from '../forms/FormSummary';

/** 4xx statuses that say nothing about the request's content or about an earlier attempt. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** A sync step failed on the device. */
export class LocalSyncError extends Error {
  constructor(
    readonly code: 'storageFailed' | 'attachmentUnreadable',
    message: string,
  ) {
    super(message);
    this.name = 'LocalSyncError';
  }
}

/** Whether the server is known not to have applied the request. */
export function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}

export function toSyncError(error: unknown): SyncError {
  if (error instanceof ApiError) {
    const { code, message, details } = error;
    return { code, message, details, isRefusal: isRefusal(error) };
  }
  const code = error instanceof LocalSyncError ? error.code : 'unexpected';
  return { code, message: String(error), details: null, isRefusal: false };
}
