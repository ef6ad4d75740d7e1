import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformAdapters } from '../PlatformAdapters';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { createNativeDatePicker } from './datePicker';
import { nativeDocuments } from './documents';
import { nativeFileStorage } from './fileStorage';
import { createNativeLocation } from './location';
import { createNativeNotifications } from './notifications';
import { nativeTokenStorage } from './tokenStorage';

export function createNativeAdapters(): PlatformAdapters {
  return {
    keyValueStorage: createAsyncStorage('triplicate'),
    tokenStorage: nativeTokenStorage,
    files: nativeFileStorage,
    camera: nativeCamera,
    location: createNativeLocation(),
    connectivity: createNativeConnectivity(),
    notifications: createNativeNotifications(),
    datePicker: createNativeDatePicker(),
    documents: nativeDocuments,
    // The operating system runs one instance of the app.
    instanceLock: { acquireLock: async () => {} },
    // The operating system ends the app without asking it.
    closeGuard: { requireConfirmation: () => () => {} },
    serverAddress: { defaultUrl: null, isEditable: true },
  };
}
