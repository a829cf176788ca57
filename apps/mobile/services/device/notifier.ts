import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission, Reminder } from '@/services/reminders/reminder';

const channelId = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const askedKey = 'reminders/asked';

/**
 * Android 13 and later says `denied` both before the first question and after one refusal, each time
 * with `canAskAgain`. Only the app can remember which it is.
 */
async function toPermission(
  answer: Notifications.NotificationPermissionsStatus,
): Promise<Permission> {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return answer.canAskAgain && !(await AsyncStorage.getItem(askedKey)) ? 'unasked' : 'denied';
}

/** Holds all that the notification shows, so one that is unchanged can be left where it is. */
const identifierOf = ({ id, at, title, body }: Reminder) => JSON.stringify([id, at, title, body]);

export const notifier: Notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async askPermission(channelName) {
    await makeChannel(channelName);
    const answer = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(askedKey, 'yes');
    return toPermission(answer);
  },

  async schedule(reminders, channelName) {
    await makeChannel(channelName);
    const missing = new Map(reminders.map((reminder) => [identifierOf(reminder), reminder]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!missing.delete(identifier)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    for (const [identifier, { at, title, body, link }] of missing) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { link } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId,
        },
      });
    }
  },

  async erase() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};

/** Android shows neither a notification nor the permission prompt until a channel exists. */
async function makeChannel(name: string) {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(channelId, { name, importance });
}
