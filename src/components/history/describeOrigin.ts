import type { Origin } from '../../services/api/apiTypes';
import type { HistoryEvent } from '../../services/workspace/Workspace';
import { formatDateTime, joinDetails } from '../../utils/format';
import { formatCoordinates } from '../../utils/formatCoordinates';

/** A larger difference between the device's and the server's time is worth showing. */
const MAX_UNREMARKABLE_DELAY_MS = 5 * 60 * 1000;
const NOT_SYNCED_TEXT = 'Not synced yet';

function describePosition({ lat, lon, accuracyM }: Origin): string {
  if (lat === null || lon === null) {
    return 'No location';
  }
  const accuracy = accuracyM === null ? '' : ` (within ${Math.round(accuracyM)} m)`;
  return formatCoordinates({ lat, lon }) + accuracy;
}

function describeReceipt(at: string, receivedAt: string | null): string | null {
  if (receivedAt === null) {
    return NOT_SYNCED_TEXT;
  }
  const delayMs = Math.abs(Date.parse(receivedAt) - Date.parse(at));
  return delayMs > MAX_UNREMARKABLE_DELAY_MS ? `Received ${formatDateTime(receivedAt)}` : null;
}

export function describeOrigin(origin: Origin, receivedAt: string | null): string {
  return joinDetails(
    formatDateTime(origin.at),
    describePosition(origin),
    describeReceipt(origin.at, receivedAt),
  );
}

/** The `details` of a hand-over or submit are its origin. Other steps have the server's time only. */
export function describeEventOrigin({ at, details }: HistoryEvent): string {
  if (typeof details.at === 'string') {
    return describeOrigin(details as Origin, at);
  }
  return at === null ? NOT_SYNCED_TEXT : formatDateTime(at);
}
