import { getDatabaseError } from '../database/errors';

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeFailure).join('; ');
  }
  return getDatabaseError(error)?.message ?? (error instanceof Error ? error.message : `${error}`);
}

/** Reports a failure as one message for the operator and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
