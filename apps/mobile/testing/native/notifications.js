// Stands in for expo-notifications on a fresh install whose user allows notifications when asked.
import { Platform } from 'react-native';

const scheduled = new Map();
const listeners = new Set();
let lastResponse = null;
// Android 13 and later never says `undetermined`.
let status = Platform.OS === 'android' ? 'denied' : 'undetermined';

const getPermissionsAsync = async () => ({
  status,
  granted: status === 'granted',
  canAskAgain: true,
});

export const library = {
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync,
  requestPermissionsAsync() {
    status = 'granted';
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    scheduled.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  dismissAllNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const findScheduled = (title) =>
  [...scheduled.values()].find(({ content }) => content.title === title);

/** A tap is kept until the app clears it, and is told only to those who are listening already. */
export function tapNotification(request) {
  lastResponse = { notification: { request } };
  listeners.forEach((listener) => listener(lastResponse));
}
