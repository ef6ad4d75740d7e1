import type {
  Connectivity,
  InstanceLock,
  Notifications,
  PlatformAdapters,
} from '../../src/platform/PlatformAdapters';
import { browserCamera } from './camera';
import { createBrowserDatePicker } from './datePicker';
import { browserDocuments } from './documents';
import { browserLocation } from './location';
import {
  createBrowserFileStorage,
  createBrowserKeyValueStorage,
  createBrowserTokenStorage,
} from './storage';

const INSTANCE_LOCK_NAME = 'triplicate-instance';
/** On a reload the previous page releases its lock a moment after the new page starts. */
const LOCK_BLOCKED_DELAY_MS = 500;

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

function createInstanceLock(): InstanceLock {
  let acquisition: Promise<void> | undefined;
  return {
    acquireLock(onBlocked) {
      acquisition ??= new Promise(resolve => {
        const blockedTimer = setTimeout(onBlocked, LOCK_BLOCKED_DELAY_MS);
        void navigator.locks.request(INSTANCE_LOCK_NAME, () => {
          clearTimeout(blockedTimer);
          resolve();
          // Never settles, so the lock is held until the page closes.
          return new Promise(() => {});
        });
      });
      return acquisition;
    },
  };
}

export function createBrowserAdapters(): PlatformAdapters {
  // Asks the browser not to evict unsent forms when the disk runs low.
  void navigator.storage.persist();
  return {
    keyValueStorage: createBrowserKeyValueStorage(),
    tokenStorage: createBrowserTokenStorage(),
    files: createBrowserFileStorage(),
    camera: browserCamera,
    location: browserLocation,
    connectivity,
    notifications,
    datePicker: createBrowserDatePicker(),
    documents: browserDocuments,
    instanceLock: createInstanceLock(),
    serverAddress: { defaultUrl: window.location.origin, isEditable: false },
  };
}
