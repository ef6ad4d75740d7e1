import { AxiosError, type AxiosAdapter } from 'axios';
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

/** Fails requests in airplane mode, and otherwise passes them to `httpAdapter`. */
export function createStandInHttpAdapter(
  switches: SwitchStore,
  httpAdapter: AxiosAdapter,
): AxiosAdapter {
  return async config => {
    if (switches.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return httpAdapter(config);
  };
}
