import type { AxiosAdapter } from 'axios';
import type {
  DocumentFile,
  Documents,
  PickedPhoto,
  PlatformAdapters,
} from '../../src/platform/PlatformAdapters';
import { createStandInCamera } from './camera';
import { createStandInConnectivity, createStandInHttpAdapter } from './connectivity';
import { createSampleJpeg, SAMPLE_JPEG_SIZE } from './createSampleJpeg';
import { createStandInLocation } from './location';
import {
  createMemoryFileStorage,
  createMemoryKeyValueStorage,
  createMemoryTokenStorage,
  type DeviceMemory,
} from './memoryStorage';
import { createSwitchStore, type Switches, type SwitchStore } from './switches';

/** What the app handed to the operating system. */
export interface DeviceOutputs {
  notifications: { id: string; title: string; body: string }[];
  savedDocuments: DocumentFile[];
  sharedDocuments: DocumentFile[];
  settingsOpenCount: number;
}

/** Answers for the next pickers, first in first out. With none queued, the user cancels. */
export interface PickerQueues {
  dates: string[];
  documents: DocumentFile[];
}

export interface StandInDevice {
  adapters: PlatformAdapters;
  switches: SwitchStore;
  memory: DeviceMemory;
  outputs: DeviceOutputs;
  pickerQueues: PickerQueues;
  /** Puts a new JPEG into the picker's cache, as the camera does. */
  createPhoto(): Promise<PickedPhoto>;
  /** Drops unfinished writes and replaces `adapters`; storage calls of the old ones never settle. */
  killProcess(): void;
}

function createStandInDocuments(queues: PickerQueues, outputs: DeviceOutputs): Documents {
  return {
    async pickDocument({ maxByteCount }) {
      const file = queues.documents.shift();
      if (!file) {
        return { status: 'cancelled' };
      }
      return file.bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', file };
    },
    async saveDocument(file) {
      outputs.savedDocuments.push(file);
      return true;
    },
    async shareDocument(file) {
      outputs.sharedDocuments.push(file);
    },
  };
}

/** A whole device in memory, for Jest and for plain Node. */
export function createStandInDevice(
  options: { serverUrl?: string; httpAdapter?: AxiosAdapter } & Partial<Switches> = {},
): StandInDevice {
  const { serverUrl = null, httpAdapter, ...switchOverrides } = options;
  const switches = createSwitchStore(switchOverrides);
  const memory: DeviceMemory = {
    entries: new Map(),
    files: new Map(),
    pickerCache: new Map(),
    token: null,
  };
  const outputs: DeviceOutputs = {
    notifications: [],
    savedDocuments: [],
    sharedDocuments: [],
    settingsOpenCount: 0,
  };
  const pickerQueues: PickerQueues = { dates: [], documents: [] };
  let processController = new AbortController();
  let photoCount = 0;

  async function createPhoto(): Promise<PickedPhoto> {
    photoCount += 1;
    const uri = `file:///cache/photo-${photoCount}.jpg`;
    memory.pickerCache.set(
      uri,
      createSampleJpeg(photoCount, switches.getState().minPhotoByteCount),
    );
    return { uri, ...SAMPLE_JPEG_SIZE };
  }

  function createAdapters(): PlatformAdapters {
    const storageContext = { memory, switches, processSignal: processController.signal };
    return {
      keyValueStorage: createMemoryKeyValueStorage(storageContext),
      tokenStorage: createMemoryTokenStorage(storageContext),
      files: createMemoryFileStorage(storageContext),
      camera: createStandInCamera({
        switches,
        createPhoto,
        onOpenSettings: () => (outputs.settingsOpenCount += 1),
      }),
      location: createStandInLocation(switches),
      connectivity: createStandInConnectivity(switches),
      notifications: {
        async showNotification(notification) {
          const others = outputs.notifications.filter(({ id }) => id !== notification.id);
          outputs.notifications = [...others, notification];
        },
      },
      datePicker: { pickDate: async () => pickerQueues.dates.shift() ?? null },
      documents: createStandInDocuments(pickerQueues, outputs),
      instanceLock: { acquireLock: async () => {} },
      closeGuard: { requireConfirmation: () => () => {} },
      serverAddress: { defaultUrl: serverUrl, isEditable: true },
      httpAdapter: httpAdapter && createStandInHttpAdapter(switches, httpAdapter),
    };
  }

  const device: StandInDevice = {
    adapters: createAdapters(),
    switches,
    memory,
    outputs,
    pickerQueues,
    createPhoto,
    killProcess() {
      processController.abort();
      processController = new AbortController();
      device.adapters = createAdapters();
    },
  };
  return device;
}
