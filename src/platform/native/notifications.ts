import notifee, { AndroidStyle, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../config/theme';
import type { Notifications } from '../PlatformAdapters';

const CHANNEL = { id: 'alerts', name: 'Sync and delivery alerts' };

/** On Android notifee parses the text as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createNativeNotifications(): Notifications {
  // Pressing a notification only opens the app, but notifee requires a handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    async showNotification({ id, title, body }) {
      const { authorizationStatus } = await notifee.requestPermission();
      if (authorizationStatus === AuthorizationStatus.DENIED) {
        return;
      }
      const channelId = await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        id,
        title: toNotificationText(title),
        body: toNotificationText(body),
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.primary,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: toNotificationText(body) },
        },
      });
    },
  };
}
