import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { CURRENT_POSITION_OPTIONS, toLocationFix } from '../locationFix';
import type { LocationProvider } from '../PlatformAdapters';

const WATCH_INTERVAL_MS = 30_000;

async function hasPermission(shouldPrompt: boolean): Promise<boolean> {
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : // Android 12 and later let the user grant the approximate location only.
        [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
  const getStatuses = shouldPrompt ? requestMultiple : checkMultiple;
  const statuses = await getStatuses(permissions).catch(() => ({}));
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

async function getProviderOptions(): Promise<{
  enableHighAccuracy: boolean;
  distanceFilter: number;
  forceLocationManager: boolean;
  forceRequestLocation: boolean;
}> {
  const { isConnected } = await NetInfo.fetch();
  return {
    enableHighAccuracy: true,
    // The default of 100 m would give a user who stays on one site no fresh fix.
    distanceFilter: 0,
    // Android's fused provider can time out without a network; the GPS receiver does not need one.
    forceLocationManager: isConnected === false,
    forceRequestLocation: true,
  };
}

export function createNativeLocation(): LocationProvider {
  // Android's prompt pauses the app, and resuming restarts the watch, which would prompt again.
  let hasPromptedForWatch = false;

  return {
    watchPosition(onFix) {
      let watchId: number | null = null;
      let isStopped = false;

      async function startWatch(): Promise<void> {
        const shouldPrompt = !hasPromptedForWatch;
        hasPromptedForWatch = true;
        if (!(await hasPermission(shouldPrompt))) {
          return;
        }
        const options = await getProviderOptions();
        if (!isStopped) {
          watchId = Geolocation.watchPosition(
            position => onFix(toLocationFix(position)),
            // Without a fix, edits are recorded with no location.
            () => {},
            { ...options, interval: WATCH_INTERVAL_MS, showLocationDialog: false },
          );
        }
      }

      void startWatch();
      return () => {
        isStopped = true;
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },

    async getCurrentPosition() {
      if (!(await hasPermission(true))) {
        return null;
      }
      const options = { ...CURRENT_POSITION_OPTIONS, ...(await getProviderOptions()) };
      return new Promise(resolve => {
        Geolocation.getCurrentPosition(
          position => resolve(toLocationFix(position)),
          () => resolve(null),
          options,
        );
      });
    },
  };
}
