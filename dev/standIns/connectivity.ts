import type { Connectivity } from '../../src/platform/PlatformAdapters';
import type { SwitchStore } from './switches';

export function createStandInConnectivity(switches: SwitchStore): Connectivity {
  return {
    subscribe(onChange) {
      onChange(!switches.getState().isAirplaneMode);
      return switches.subscribe((current, previous) => {
        if (current.isAirplaneMode !== previous.isAirplaneMode) {
          onChange(!current.isAirplaneMode);
        }
      });
    },
  };
}
