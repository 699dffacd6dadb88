// Tells the navigator which link to open: one from outside the app, or a tapped notification's.
import type { LinkingOptions } from '@react-navigation/native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

function takeLink(response: Notifications.NotificationResponse | null): string | undefined {
  // The system keeps the last tap, which would open again with Android's next activity.
  Notifications.clearLastNotificationResponse();
  const link = response?.notification.request.content.data?.link;
  return typeof link === 'string' ? link : undefined;
}

export const openedLinks: Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'> = {
  getInitialURL: async () => takeLink(Notifications.getLastNotificationResponse()) ?? Linking.getInitialURL(),

  subscribe(open) {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const taps = Notifications.addNotificationResponseReceivedListener((response) => {
      const link = takeLink(response);
      if (link) open(link);
    });
    return () => {
      links.remove();
      taps.remove();
    };
  },
};
