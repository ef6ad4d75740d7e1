import { createSwitchStore, type SwitchStore } from '../standIns/switches';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser's console set a switch. */
    standInSwitches: SwitchStore;
  }
}

const SWITCHES_STORAGE_KEY = 'standInSwitches';

/** Creates switches that keep their positions across a reload. */
export function createPreviewSwitches(): SwitchStore {
  const switches = createSwitchStore(
    JSON.parse(localStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}'),
  );
  switches.subscribe(state => localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(state)));
  window.standInSwitches = switches;
  return switches;
}
