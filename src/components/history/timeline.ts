import type { FormEvent } from '../../services/api/apiTypes';
import type { HistoryEntry } from '../../services/workspace/Workspace';

export type TimelineItem =
  | { kind: 'change'; key: string; entry: HistoryEntry }
  | { kind: 'step'; key: string; event: FormEvent };

/**
 * Interleaves two lists that are each in true order, newest first. Only the server's clock is
 * compared, because a device's clock can be wrong. Entries that it has not received are the newest.
 */
export function buildTimeline(entries: HistoryEntry[], events: FormEvent[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let eventIndex = 0;
  const addEventsBefore = (time: number): void => {
    while (eventIndex < events.length && Date.parse(events[eventIndex].at) < time) {
      items.push({ kind: 'step', key: `step:${eventIndex}`, event: events[eventIndex] });
      eventIndex += 1;
    }
  };
  for (const entry of entries) {
    addEventsBefore(entry.receivedAt === null ? Infinity : Date.parse(entry.receivedAt));
    items.push({ kind: 'change', key: entry.id, entry });
  }
  addEventsBefore(Infinity);
  return items.reverse();
}
