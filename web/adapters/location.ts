import { CURRENT_POSITION_OPTIONS, toLocationFix } from '../../src/platform/locationFix';
import type { LocationProvider } from '../../src/platform/PlatformAdapters';

export const browserLocation: LocationProvider = {
  watchPosition(onFix) {
    const watchId = navigator.geolocation.watchPosition(
      position => onFix(toLocationFix(position)),
      null,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },

  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        position => resolve(toLocationFix(position)),
        () => resolve(null),
        CURRENT_POSITION_OPTIONS,
      );
    }),
};
