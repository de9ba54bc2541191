import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionState, PushTokenProvider } from './types';

function findLink({ notification }: Notifications.NotificationResponse): unknown {
  const { content, trigger } = notification.request;
  // On iOS the custom keys of a plain APNs push appear only in the trigger's payload.
  return (
    content.data?.link ?? (trigger && 'payload' in trigger ? trigger.payload?.link : undefined)
  );
}

export function createNativePushTokenProvider(): PushTokenProvider {
  let hasRequestedPermission = false;

  async function getPermission(): Promise<PermissionState> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides.
    return status === 'denied' && canAskAgain && !hasRequestedPermission ? 'undetermined' : status;
  }

  return {
    getPermission,

    async requestToken(channelName) {
      // Android shows the permission prompt only once the app has a channel.
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync('default', {
          name: channelName,
          importance,
        });
      }
      if ((await getPermission()) === 'undetermined') {
        await Notifications.requestPermissionsAsync();
        hasRequestedPermission = true;
      }
      if ((await getPermission()) !== 'granted') return null;

      // The call rejects in a build without push credentials, where the app works without pushes.
      return Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      );
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const link = response && findLink(response);
        if (typeof link !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(link);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
