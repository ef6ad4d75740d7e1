import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../../../src/platform/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("turns off the library's reachability probe", () => {
  createNativeConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const onChange = jest.fn();
  createNativeConnectivity().subscribe(onChange);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expected);
});
