import type { Camera, PhotoResult, PickedPhoto } from '../../src/platform/PlatformAdapters';
import { chooseFiles } from './chooseFiles';
import { encodePhoto } from './encodePhoto';

async function encodePhotos(files: File[]): Promise<PhotoResult> {
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  const photos: PickedPhoto[] = [];
  try {
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const file of files) {
      photos.push(await encodePhoto(file));
    }
  } catch {
    return { status: 'failed' };
  }
  return { status: 'picked', photos };
}

export const browserCamera: Camera = {
  // A file input needs no camera permission.
  isCameraDenied: async () => false,
  takePhoto: async () =>
    encodePhotos(await chooseFiles({ accept: 'image/*', capture: 'environment' })),
  // A file input cannot cap the selection. Adding the photos reports the limit to the user.
  choosePhotos: async maxCount =>
    encodePhotos(await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 })),
  openSystemSettings: null,
};
