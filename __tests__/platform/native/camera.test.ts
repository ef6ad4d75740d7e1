import ImageEditor from '@react-native-community/image-editor';
import { Image, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { nativeCamera as camera } from '../../../src/platform/native/camera';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));

const uri = 'file:///cache/photo.jpg';

function setPickedImage(size: { width: number; height: number }, asset = {}) {
  const response = { assets: [{ uri, type: 'image/jpeg', ...size, ...asset }] };
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  jest.spyOn(Image, 'getSize').mockImplementation(async () => size);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  setPickedImage({ width: 2048, height: 1536 });
});

test('asks the picker for at most 2048 px at quality 0.8', async () => {
  await camera.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
  );
});

test('asks the gallery for at most 2048 px at quality 0.8', async () => {
  await camera.choosePhotos(1);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
  );
});

test('limits the selection in the gallery to maxCount', async () => {
  await camera.choosePhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
});

test('reports the upright size when the picker reports the stored size', async () => {
  setPickedImage({ width: 1536, height: 2048 }, { width: 2048, height: 1536 });

  expect(await camera.takePhoto()).toEqual({
    status: 'picked',
    photos: [{ uri, width: 1536, height: 2048 }],
  });
});

test('converts a PNG to a JPEG of quality 0.8', async () => {
  const size = { width: 800, height: 600 };
  setPickedImage(size, { type: 'image/png', uri: 'file:///cache/screenshot.png' });
  jest.mocked(ImageEditor.cropImage).mockResolvedValue({ uri, ...size });

  expect(await camera.choosePhotos(1)).toEqual({ status: 'picked', photos: [{ uri, ...size }] });
  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    'file:///cache/screenshot.png',
    expect.objectContaining({ format: 'jpeg', quality: 0.8 }),
  );
});

test('fails when the picker returns a photo that it could not downscale', async () => {
  setPickedImage({ width: 8000, height: 6000 });

  expect(await camera.takePhoto()).toEqual({ status: 'failed' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await camera.takePhoto()).toEqual({ status });
});

if (Platform.OS === 'ios') {
  test.each([
    ['blocked', true],
    ['denied', false],
    ['granted', false],
  ])('with the permission status %s, isCameraDenied is %s', async (permission, isDenied) => {
    jest.mocked(check).mockResolvedValue(permission);

    expect(await camera.isCameraDenied()).toBe(isDenied);
  });

  test.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('does not open the camera when the permission is %s', async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await camera.takePhoto()).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('opens the gallery while the camera is denied', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await camera.choosePhotos(1)).toMatchObject({ status: 'picked' });
  });
} else {
  test('requests no camera permission', async () => {
    await camera.takePhoto();

    expect(request).not.toHaveBeenCalled();
  });
}
