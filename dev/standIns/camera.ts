import type { Camera, PickedPhoto } from '../../src/platform/PlatformAdapters';
import type { SwitchStore } from './switches';

interface StandInCameraOptions {
  switches: SwitchStore;
  createPhoto: () => Promise<PickedPhoto>;
  onOpenSettings: () => void;
}

/** The camera and the gallery each return one new photo at once. */
export function createStandInCamera(options: StandInCameraOptions): Camera {
  const { switches, createPhoto, onOpenSettings } = options;
  return {
    isCameraDenied: async () => switches.getState().isCameraDenied,
    takePhoto: async () =>
      switches.getState().isCameraDenied
        ? { status: 'denied' }
        : { status: 'picked', photos: [await createPhoto()] },
    choosePhotos: async () => ({ status: 'picked', photos: [await createPhoto()] }),
    openSystemSettings: async () => onOpenSettings(),
  };
}
