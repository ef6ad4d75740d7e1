import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createNativeLocation } from '../../../src/platform/native/location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const position = { coords: { latitude: 53.8, longitude: -1.5, accuracy: 6 }, timestamp: 1000 };
const fix = { lat: 53.8, lon: -1.5, accuracyM: 6, timestamp: 1000 };

function setPermission(getStatus: (permission: string) => string) {
  const getStatuses = async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)]));
  jest.mocked(requestMultiple).mockImplementation(getStatuses);
  jest.mocked(checkMultiple).mockImplementation(getStatuses);
}

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(() => 'granted');
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: true });
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onPosition => onPosition(position));
  jest.mocked(Geolocation.watchPosition).mockImplementation(onPosition => {
    onPosition(position);
    return 0;
  });
});

test('returns the current position', async () => {
  expect(await createNativeLocation().getCurrentPosition()).toEqual(fix);
});

test.each(['denied', 'blocked', 'unavailable'])(
  'returns null when the permission is %s',
  async status => {
    setPermission(() => status);

    expect(await createNativeLocation().getCurrentPosition()).toBeNull();
  },
);

test.each([1, 2, 3, 4, 5, -1])('returns null on the error code %d', async code => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onPosition, onError) => onError({ code }));

  expect(await createNativeLocation().getCurrentPosition()).toBeNull();
});

test('bypasses the fused provider without a network', async () => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: false });

  await createNativeLocation().getCurrentPosition();

  expect(jest.mocked(Geolocation.getCurrentPosition).mock.calls[0][2].forceLocationManager).toBe(
    true,
  );
});

test('reports the fixes of a watch', async () => {
  const onFix = jest.fn();

  createNativeLocation().watchPosition(onFix);
  await flushPromises();

  expect(onFix).toHaveBeenCalledWith(fix);
});

test('clears a watch whose id is 0', async () => {
  const stopWatch = createNativeLocation().watchPosition(jest.fn());
  await flushPromises();

  stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

test('starts no watch that was stopped during the permission prompt', async () => {
  createNativeLocation().watchPosition(jest.fn())();
  await flushPromises();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('starts no watch without the permission', async () => {
  setPermission(() => 'blocked');

  createNativeLocation().watchPosition(jest.fn());
  await flushPromises();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('prompts for the first watch only', async () => {
  setPermission(() => 'denied');
  const location = createNativeLocation();

  location.watchPosition(jest.fn())();
  location.watchPosition(jest.fn());
  await flushPromises();

  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('accepts the approximate location', async () => {
    setPermission(permission => (permission.includes('COARSE') ? 'granted' : 'denied'));

    expect(await createNativeLocation().getCurrentPosition()).toEqual(fix);
  });
}
