import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAccess, Notifier } from './notifier-types';

const ANDROID_CHANNEL_ID = 'activity';
const IS_ANDROID = Platform.OS === 'android';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const notifier: Notifier = {
  getAccess: () => Notifications.getPermissionsAsync().then(convertPermission),

  async requestAccess() {
    // Android shows its permission prompt only once a channel exists.
    if (IS_ANDROID) {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Account activity',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async showNotification({ activityId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: activityId,
      content: { title, body },
      trigger: IS_ANDROID ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(onTap) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      onTap(notification.request.identifier);
    }
    // A tap that launches the app precedes every listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
