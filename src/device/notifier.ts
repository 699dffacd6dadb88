// Local notifications, on expo-notifications.
import * as Notifications from 'expo-notifications';
import type { Message } from '../domain/reminders/plan';
import { toneFile, type Sound } from '../domain/reminders/sounds';
import { i18n } from '../locale/i18n';

/** `unavailable` is the browser's. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Notifier {
  schedule(kind: string, fireAt: number, sound: Sound, message: Message): Promise<void>;
  cancelAll(): Promise<void>;
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** False where Android may deliver late, for want of the exact-alarm permission. */
  isPunctual(): Promise<boolean>;
  requestPunctuality(): Promise<void>;
}

/** Android fixes a channel's sound when the channel is created, so each sound has its own. */
async function openChannel(sound: Sound): Promise<string> {
  const id = `reminders-${sound}`;
  await Notifications.setNotificationChannelAsync(id, {
    name: i18n.t('reminders:channel', { sound: i18n.t(`reminders:sounds.${sound}`) }),
    // eslint-disable-next-line import/namespace -- the rule misses enums behind a re-export.
    importance: Notifications.AndroidImportance.HIGH,
    ...(sound !== 'system' && { sound: sound === 'silent' ? null : toneFile(sound) }),
  });
  return id;
}

// Without a handler, a reminder that comes due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: request.content.data?.sound !== 'silent',
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async schedule(kind, fireAt, sound, { title, body, link }) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind}-${fireAt}`,
      content: {
        title,
        body,
        data: { link, sound },
        sound: sound === 'system' || (sound !== 'silent' && toneFile(sound)),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: await openChannel(sound),
      },
    });
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async permissionState() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android reports "denied" before it has ever asked, and `granted` when switched off in its settings.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  isPunctual: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,

  async requestPunctuality() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
};
