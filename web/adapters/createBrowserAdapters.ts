import type {
  CloseGuard,
  Connectivity,
  Notifications,
  PlatformAdapters,
} from '../../src/platform/PlatformAdapters';
import { browserCamera } from './camera';
import { createBrowserDatePicker } from './datePicker';
import { browserDocuments } from './documents';
import { browserLocation } from './location';
import type { BrowserStorage } from './storage';

const connectivity: Connectivity = {
  subscribe(onChange) {
    const controller = new AbortController();
    const reportState = (): void => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const notifications: Notifications = {
  async showNotification({ id, title, body }) {
    if (!('Notification' in window) || (await Notification.requestPermission()) !== 'granted') {
      return;
    }
    // Mobile browsers show notifications only through a service worker.
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.showNotification(title, { body, tag: id });
  },
};

const closeGuard: CloseGuard = {
  requireConfirmation() {
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  },
};

export function createBrowserAdapters(storage: BrowserStorage): PlatformAdapters {
  return {
    ...storage,
    camera: browserCamera,
    location: browserLocation,
    connectivity,
    notifications,
    datePicker: createBrowserDatePicker(),
    documents: browserDocuments,
    closeGuard,
    serverAddress: { defaultUrl: window.location.origin, isEditable: false },
  };
}
