import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../PlatformAdapters';

export function createNativeConnectivity(): Connectivity {
  // By default the library probes a Google address. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that a request is at least tried.
    subscribe: onChange => NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
