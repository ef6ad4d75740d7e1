import { ApiError } from '../http/errors';
import type { TaskRequest, TaskResponse } from './protocol';
import * as tasks from './tasks';

/** The entry point of a worker thread. */
export default async function runTask({ name, input }: TaskRequest): Promise<TaskResponse> {
  try {
    const task = tasks[name] as (input: unknown) => unknown;
    return { output: await task(input) };
  } catch (error) {
    if (error instanceof ApiError) {
      const { status, code, message, details } = error;
      return { apiError: { status, code, message, details } };
    }
    throw error;
  }
}
