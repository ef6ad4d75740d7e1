import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from '../../../src/platform/native/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notification = { id: 'sync', title: 'Form returned', body: 'R&D <east>' };

beforeEach(() => jest.clearAllMocks());

test('shows a notification under its id, on the alerts channel', async () => {
  await createNativeNotifications().showNotification(notification);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0]).toMatchObject({
    id: 'sync',
    title: 'Form returned',
    android: { channelId: 'alerts' },
  });
});

test('escapes the text only where it is parsed as HTML', async () => {
  await createNativeNotifications().showNotification(notification);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].body).toBe(
    Platform.select({ android: 'R&amp;D &lt;east>', ios: 'R&D <east>' }),
  );
});

test('shows nothing when the permission is denied', async () => {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });

  await createNativeNotifications().showNotification(notification);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
