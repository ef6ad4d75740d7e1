const DATE = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const MIN_DAYS_PER_MONTH = 28;
const TIME_WITH_OFFSET = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})$/;

/** Whether `value` is an existing calendar day written as `YYYY-MM-DD`. */
export function isDateString(value: unknown): value is string {
  if (typeof value !== 'string' || !DATE.test(value)) {
    return false;
  }
  const day = Number(value.slice(8));
  return day <= MIN_DAYS_PER_MONTH || new Date(`${value}T00:00:00Z`).getUTCDate() === day;
}

/** Whether `value` is an ISO 8601 instant with an offset. */
export function isTimestampString(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    isDateString(value.slice(0, 10)) &&
    TIME_WITH_OFFSET.test(value.slice(10)) &&
    !Number.isNaN(Date.parse(value))
  );
}
