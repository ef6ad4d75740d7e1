import type { ApiError } from '../http/errors';
import type * as tasks from './tasks';

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

/** Structured cloning drops an error's own properties, so an `ApiError` travels as plain data. */
export type TaskResponse =
  { output: unknown } | { apiError: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> };
