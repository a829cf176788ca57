import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { notifier } from '@/services/device/notifier';
import { eraseReminders, reviewReminders, setReminders } from './scheduler';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    pending,
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: jest.fn(async (request) => pending.set(request.identifier, request)),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});

const minuteMs = 60_000;
const isAndroid = Platform.OS === 'android';
/** As the library answers. Android 13 never says `undetermined`, and allows a second question. */
const answers = {
  fresh: { status: isAndroid ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
  refusedOnce: { status: 'denied', granted: false, canAskAgain: isAndroid },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  granted: { status: 'granted', granted: true, canAskAgain: true },
};
const permission = (state) => answers[state];
const allow = (status) => Notifications.getPermissionsAsync.mockResolvedValue(permission(status));
const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const pendingTitles = () => [...Notifications.pending.values()].map(({ content }) => content.title);
const reminder = (title, minutes) => ({
  id: title,
  at: new Date(Date.now() + minutes * minuteMs).toISOString(),
  title,
  body: 'Due soon',
  link: `/w/own/tasks/${title}`,
});

jest.useFakeTimers();
beforeEach(async () => {
  await eraseReminders();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  allow('granted');
});

test('the phone follows the sources, and what is unchanged is left alone', async () => {
  const kept = reminder('Kept', 30);
  setReminders('tasks', [kept, reminder('Finished', 40), reminder('Past', -5)]);
  setReminders('shifts', [reminder('Shift', 10)]);
  await pass();
  expect(pendingTitles()).toEqual(['Shift', 'Kept', 'Finished']);
  expect([...Notifications.pending.values()][1]).toMatchObject({
    content: { body: kept.body, data: { link: kept.link } },
    trigger: { type: 'date', date: new Date(kept.at), channelId: 'reminders' },
  });

  setReminders('tasks', [kept]);
  await pass();
  expect(pendingTitles()).toEqual(['Shift', 'Kept']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
});

test('only the soonest 60 are pending, and the next moves up as one passes', async () => {
  const many = Array.from({ length: 100 }, (_, place) => reminder(`R${100 - place}`, 100 - place));
  setReminders('tasks', many);
  await pass();
  expect(pendingTitles()).toHaveLength(60);
  expect(pendingTitles().at(-1)).toBe('R60');
  await pass(minuteMs);
  expect(pendingTitles()).toHaveLength(60);
  expect(pendingTitles().at(-1)).toBe('R61');
});

test('permission is asked once there is something to remind of, after Android has its channel', async () => {
  allow('fresh');
  let channelsMade;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsMade = Notifications.setNotificationChannelAsync.mock.calls.length;
    allow('granted');
    return permission('granted');
  });
  setReminders('tasks', []);
  await pass();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.setNotificationChannelAsync.mockClear();
  setReminders('tasks', [reminder('First', 30)]);
  await pass();
  expect(channelsMade).toBe(Platform.OS === 'android' ? 1 : 0);
  expect(pendingTitles()).toEqual(['First']);
});

test('someone who has refused once is not asked again', async () => {
  allow('fresh');
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    allow('refusedOnce');
    return permission('refusedOnce');
  });
  setReminders('tasks', [reminder('First', 30)]);
  await pass(3 * minuteMs);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pendingTitles()).toEqual([]);
});

test('with permission denied, it shows in the app at its time, with the way to the settings', async () => {
  allow('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<ReminderBanner />);
  setReminders('tasks', [reminder('Soon', 5), reminder('Later', 90), reminder('Long ago', -90)]);
  await pass(4 * minuteMs);
  expect(screen.toJSON()).toBeNull();
  await pass(minuteMs);
  expect(pendingTitles()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Reminder: Soon' }));
  expect(router.push).toHaveBeenCalledWith('/w/own/tasks/Soon');
  await pass(2 * minuteMs);
  expect(screen.toJSON()).toBeNull();

  allow('granted');
  reviewReminders();
  await pass();
  expect(pendingTitles()).toEqual(['Later']);
});

test('a tap opens its page, also the tap that started the app', () => {
  const tapOn = (link) => ({ notification: { request: { content: { data: { link } } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn('/first'));
  const open = jest.fn();
  notifier.onTap(open);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('/second'));
  expect(open.mock.calls).toEqual([['/first'], ['/second']]);
});

test('erasing leaves nothing pending or showing, now or later', async () => {
  setReminders('tasks', [reminder('Private', 30)]);
  await pass();
  await eraseReminders();
  await pass(2 * minuteMs);
  expect(pendingTitles()).toEqual([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
