import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Switches {
  isAirplaneMode: boolean;
  /** `silent` grants the permission and never delivers a fix. */
  location: 'granted' | 'denied' | 'silent';
  isCameraDenied: boolean;
  /** Writes of values and files reject, as on a full disk. */
  isStorageFull: boolean;
  writeDelayMs: number;
  /** Reading a larger value rejects, as on Android. */
  maxReadByteCount: number;
  /** The in-memory camera pads its photos to at least this size. */
  minPhotoByteCount: number;
}

export type SwitchStore = StoreApi<Switches>;

const DEFAULT_SWITCHES: Switches = {
  isAirplaneMode: false,
  location: 'granted',
  isCameraDenied: false,
  isStorageFull: false,
  writeDelayMs: 0,
  maxReadByteCount: 2 * 1024 * 1024,
  minPhotoByteCount: 0,
};

export function createSwitchStore(overrides: Partial<Switches> = {}): SwitchStore {
  return createStore(() => ({ ...DEFAULT_SWITCHES, ...overrides }));
}

export function assertStorageHasSpace(switches: SwitchStore): void {
  if (switches.getState().isStorageFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}
