import axios from 'axios';
import type { Connectivity, PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createBrowserAdapters } from '../../web/adapters/createBrowserAdapters';
import { encodePhoto } from '../../web/adapters/encodePhoto';
import { openBrowserStorage } from '../../web/adapters/storage';
import { createStandInCamera } from '../standIns/camera';
import { createStandInConnectivity, createStandInHttpAdapter } from '../standIns/connectivity';
import { createStandInLocation } from '../standIns/location';
import { drawSamplePhoto } from '../standIns/samplePhotos';
import { assertStorageHasSpace, type SwitchStore } from '../standIns/switches';

const FIX_INTERVAL_MS = 30_000;

/** Connected while every one of `links` is. */
function combineConnectivity(links: Connectivity[]): Connectivity {
  return {
    subscribe(onChange) {
      const states: (boolean | null)[] = links.map(() => null);
      const unsubscribers = links.map((link, index) =>
        link.subscribe(isConnected => {
          states[index] = isConnected;
          if (!states.includes(null)) {
            onChange(states.every(Boolean));
          }
        }),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** The browser's storage and pickers, with a tablet's sensors simulated. */
export function createPreviewAdapters(switches: SwitchStore): PlatformAdapters {
  const browserAdapters = createBrowserAdapters(openBrowserStorage());
  const { keyValueStorage, files } = browserAdapters;
  let photoCount = 0;

  function guardWrite<Arguments extends unknown[], Result>(
    write: (...writeArguments: Arguments) => Promise<Result>,
  ): typeof write {
    return async (...writeArguments) => {
      assertStorageHasSpace(switches);
      return write(...writeArguments);
    };
  }

  return {
    ...browserAdapters,
    keyValueStorage: { ...keyValueStorage, setMany: guardWrite(keyValueStorage.setMany) },
    files: {
      ...files,
      importFile: guardWrite(files.importFile),
      writeBytes: guardWrite(files.writeBytes),
    },
    camera: createStandInCamera({
      switches,
      createPhoto: () =>
        encodePhoto(new Blob([drawSamplePhoto(photoCount++)], { type: 'image/svg+xml' })),
      // Acts as a user who grants the permission in the system settings.
      onOpenSettings: () => switches.setState({ isCameraDenied: false }),
    }),
    location: createStandInLocation(switches, FIX_INTERVAL_MS),
    connectivity: combineConnectivity([
      browserAdapters.connectivity,
      createStandInConnectivity(switches),
    ]),
    httpAdapter: createStandInHttpAdapter(switches, axios.getAdapter('xhr')),
    serverAddress: { ...browserAdapters.serverAddress, isEditable: true },
  };
}
