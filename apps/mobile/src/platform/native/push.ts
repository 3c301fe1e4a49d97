import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from '../push.ts';
import { createPermissionControl } from './permission-control.ts';

async function requestPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  // Android 13 displays the permission prompt only once a channel exists.
  await createAndroidChannel();
  return Notifications.requestPermissionsAsync();
}

/** The server addresses the channel `default`. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Updates',
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
}

export function createPush(): Push {
  // In the foreground, the app displays its own toast.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionControl(Notifications.getPermissionsAsync, requestPermission),
    async getDeviceToken() {
      await createAndroidChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    subscribeToTokenChanges(listener) {
      let lastToken: string | undefined;
      // The event also fires, with the same token, for each `getDevicePushTokenAsync` call.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data !== lastToken) {
          lastToken = String(data);
          listener(lastToken);
        }
      });
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      const reportTap = (response: Notifications.NotificationResponse | null): void => {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(response.notification.request.content.data);
        }
      };
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
