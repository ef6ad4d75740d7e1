import type { LocationFix, LocationProvider } from '../../src/platform/PlatformAdapters';
import type { SwitchStore } from './switches';

export const SAMPLE_POSITION = { lat: 53.79648, lon: -1.54785, accuracyM: 8 };

export function createStandInLocation(
  switches: SwitchStore,
  /** Repeats the fix while watching. Omitted in tests, where a timer would outlive the test. */
  fixIntervalMs?: number,
): LocationProvider {
  function getFix(): LocationFix | null {
    const isGranted = switches.getState().location === 'granted';
    return isGranted ? { ...SAMPLE_POSITION, timestamp: Date.now() } : null;
  }

  return {
    getCurrentPosition: async () => getFix(),
    watchPosition(onFix) {
      function reportFix(): void {
        const fix = getFix();
        if (fix) {
          onFix(fix);
        }
      }

      reportFix();
      const unsubscribe = switches.subscribe(reportFix);
      const timer = fixIntervalMs ? setInterval(reportFix, fixIntervalMs) : undefined;
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
  };
}
