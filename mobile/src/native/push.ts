import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from '../platform/device.ts';

/** The server sends to this channel. Android displays nothing for an unknown one. */
const CHANNEL_ID = 'transactions';

async function requestPermission(): Promise<boolean> {
  // Not `status`: before the first prompt, Android 13 reports `denied`.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestToken(channelName) {
      // Android shows the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
        });
      }
      if (!(await requestPermission())) return undefined;
      return (await Notifications.getExpoPushTokenAsync()).data;
    },
    async unregister() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data ?? {});
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
