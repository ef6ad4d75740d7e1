import type { FormValues, PhotoValue } from '@triplicate/form-engine';

export interface RecordedEdit {
  kind: 'text' | 'cell' | 'photo' | 'signature';
  userId: string;
  /** Set once the device has reported the edit as stored. */
  isCommitted: boolean;
}

/** Photos get new ids in a conflict copy, so each is identified by its unique width. */
export function getPhotoMarker({ width }: PhotoValue) {
  return `m${width}`;
}

export function describeLockedValues({ customer, hours, total, photos = [] }: FormValues) {
  return JSON.stringify([customer, hours, total, (photos as PhotoValue[]).map(getPhotoMarker)]);
}

/** What the users did in one schedule. Every edit writes a marker that no other edit has. */
export class Ledger {
  readonly editsByMarker = new Map<string, RecordedEdit>();
  readonly signedValuesByMarker = new Map<string, string>();
  /** Unsynced edits of a draft that their own user deleted on that device. */
  readonly discardedMarkers = new Set<string>();
  readonly trace: string[] = [];
  readonly violations: string[] = [];
  readonly eventCounts = new Map<string, number>();
  private markerCount = 0;

  createMarker() {
    this.markerCount += 1;
    return { marker: `m${this.markerCount}`, markerNumber: this.markerCount };
  }

  countEvent(name: string, count = 1) {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + count);
  }
}
