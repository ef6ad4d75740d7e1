import type { HistoryEntry, HistoryEvent } from '../../services/workspace/Workspace';

export type TimelineItem =
  | { kind: 'change'; key: string; entry: HistoryEntry }
  | { kind: 'step'; key: string; event: HistoryEvent };

function parseReceiptTime(receivedAt: string | null): number {
  return receivedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(receivedAt);
}

/**
 * Interleaves two lists that are each in true order, newest first. Only the server's clock is
 * compared, because a device's clock can be wrong. Items that it has not received are the newest.
 */
export function buildTimeline(entries: HistoryEntry[], events: HistoryEvent[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let eventIndex = 0;
  const addEventsBefore = (time: number): void => {
    while (eventIndex < events.length && parseReceiptTime(events[eventIndex].at) < time) {
      items.push({ kind: 'step', key: `step:${eventIndex}`, event: events[eventIndex] });
      eventIndex += 1;
    }
  };
  for (const entry of entries) {
    addEventsBefore(parseReceiptTime(entry.receivedAt));
    items.push({ kind: 'change', key: entry.id, entry });
  }
  addEventsBefore(Infinity);
  return items.reverse();
}
