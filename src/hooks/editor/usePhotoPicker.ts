import { LIMITS } from '@triplicate/form-engine';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PhotoResult } from '../../platform/PlatformAdapters';
import type { AddPhotoResult, EditSession } from '../../services/editing/EditSession';
import { usePlatform } from '../usePlatform';

export type PhotoFailure =
  Exclude<AddPhotoResult['status'], 'added'> | 'galleryDenied' | 'unavailable' | 'failed';

export interface PhotoPicker {
  isBusy: boolean;
  isCameraDenied: boolean;
  failure: PhotoFailure | null;
  takePhoto: () => Promise<void>;
  choosePhotos: () => Promise<void>;
  openSystemSettings: (() => Promise<void>) | null;
}

interface PhotoPickerOptions {
  session: EditSession;
  fieldId: string;
  photoCount: number;
  /** Called when exactly one photo was picked and added. */
  onPhotoAdded: (photoId: string) => void;
}

export function usePhotoPicker({
  session,
  fieldId,
  photoCount,
  onPhotoAdded,
}: PhotoPickerOptions): PhotoPicker {
  const { camera } = usePlatform();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  useEffect(() => {
    const checkPermission = (): void => {
      camera.isCameraDenied().then(setIsCameraDenied, () => setIsCameraDenied(false));
    };
    checkPermission();
    // The permission can be granted in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription?.remove();
  }, [camera]);

  async function addPhotos(result: PhotoResult): Promise<void> {
    if (result.status === 'unavailable' || result.status === 'failed') {
      setFailure(result.status);
    }
    const photos = result.status === 'picked' ? result.photos : [];
    for (const photo of photos) {
      const addResult = await session.addPhoto(fieldId, photo);
      if (addResult.status !== 'added') {
        setFailure(addResult.status);
        return;
      }
      if (photos.length === 1) {
        onPhotoAdded(addResult.photoId);
      }
    }
  }

  async function pickPhotos(pick: () => Promise<PhotoResult>, onDenied: () => void): Promise<void> {
    // The system may end the process while the camera is open.
    session.commitEdits();
    setFailure(null);
    try {
      const result = await pick();
      if (result.status === 'denied') {
        onDenied();
      }
      setIsBusy(true);
      await addPhotos(result);
    } catch {
      setFailure('failed');
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    isCameraDenied,
    failure,
    openSystemSettings: camera.openSystemSettings,
    takePhoto: () =>
      pickPhotos(
        () => camera.takePhoto(),
        () => setIsCameraDenied(true),
      ),
    choosePhotos: () =>
      pickPhotos(
        () => camera.choosePhotos(LIMITS.photosPerField - photoCount),
        () => setFailure('galleryDenied'),
      ),
  };
}
