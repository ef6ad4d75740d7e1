import ImageEditor from '@react-native-community/image-editor';
import { Image, Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '../photoSettings';
import type { Camera, PhotoResult, PickedPhoto } from '../PlatformAdapters';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The picker downscales only when both limits are set.
  maxWidth: PHOTO_LONG_EDGE_PX,
  maxHeight: PHOTO_LONG_EDGE_PX,
  quality: PHOTO_JPEG_QUALITY,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const satisfies Record<ErrorCode, PhotoResult['status']>;

// Android needs no permission: the app does not declare CAMERA, and the system's camera app
// takes the photo.
const needsCameraPermission = (): boolean => Platform.OS === 'ios';

async function toPickedPhoto({ uri, type }: Asset): Promise<PickedPhoto> {
  if (!uri) {
    throw new Error('The picker returned an asset without a uri');
  }
  // On Android the picker's own width and height are swapped for EXIF orientations 5 and 7.
  const size = await Image.getSize(uri);
  if (Math.max(size.width, size.height) > PHOTO_LONG_EDGE_PX) {
    // Android returns the original when it runs out of memory while downscaling.
    throw new Error(`The picker did not downscale ${uri} from ${size.width}x${size.height}`);
  }
  if (type === 'image/jpeg' || type === 'image/jpg') {
    return { uri, width: size.width, height: size.height };
  }
  // The picker leaves a PNG, such as a screenshot, in its format.
  const jpeg = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    format: 'jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
}

async function toPhotoResult(response: ImagePickerResponse): Promise<PhotoResult> {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode] };
  }
  const photos = await Promise.all((response.assets ?? []).map(toPickedPhoto)).catch(() => []);
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'failed' };
}

export const nativeCamera: Camera = {
  isCameraDenied: async () =>
    needsCameraPermission() && (await check(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED,

  async takePhoto() {
    // Without the permission iOS shows a black viewfinder, and the picker reports no error.
    const permission = needsCameraPermission()
      ? await request(PERMISSIONS.IOS.CAMERA)
      : RESULTS.GRANTED;
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
    }
    return toPhotoResult(await launchCamera(PICKER_OPTIONS));
  },

  choosePhotos: async maxCount =>
    toPhotoResult(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount })),

  openSystemSettings: () => Linking.openSettings(),
};
