const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const MAX_RETRY_AFTER_SECONDS = 24 * HOUR_SECONDS;

const RETRY_DELAYS_SECONDS = [
  MINUTE_SECONDS,
  10 * MINUTE_SECONDS,
  HOUR_SECONDS,
  5 * HOUR_SECONDS,
  18 * HOUR_SECONDS,
];

export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_SECONDS.length + 1;

/** Returns the delay after `attemptCount` failed attempts, or null if no retry is left. */
export function getRetryDelaySeconds(
  attemptCount: number,
  retryAfterSeconds: number | null,
): number | null {
  const delaySeconds = RETRY_DELAYS_SECONDS[attemptCount - 1];
  if (delaySeconds === undefined) {
    return null;
  }
  return Math.max(delaySeconds, Math.min(retryAfterSeconds ?? 0, MAX_RETRY_AFTER_SECONDS));
}
