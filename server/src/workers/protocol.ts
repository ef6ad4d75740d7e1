import type { ApiError } from '../http/errors';
import type * as tasks from './tasks';

export const MEGABYTE = 2 ** 20;

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
  maxMemoryMb: number;
}

/** Structured cloning drops an error's own properties, so an `ApiError` travels as plain data. */
export type TaskResult =
  | { output: unknown }
  | { apiError: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> }
  | { error: unknown };

export interface TaskResponse {
  result: TaskResult;
  /** The worker's resident memory after the task. */
  memoryByteCount: number;
}
