import AsyncStorage from '@react-native-async-storage/async-storage';
import { hourMs } from '@ttpm/domain/calendar';
import { compareText } from '@ttpm/domain/text';
import { notifier } from '@/services/device/notifier';
import { readStoredJson } from '@/services/device/storedJson';
import { i18n } from '@/services/language/i18n';
import { useReminders } from '@/stores/reminders';
import type { Reminder } from './reminder';

/** iOS keeps the 64 soonest and silently drops the rest. Later ones get their turn at a later sync. */
const maxPending = 60;
const maxDismissed = 200;
/** Lets a burst of changes end before the phone is asked to do anything. */
const settleMs = 300;
/** Timers stand still while a device sleeps, so the clock is never left unread for long. */
const maxWaitMs = 60_000;

export const dismissedKey = 'reminders/dismissed';

const bySource = new Map<string, Reminder[]>();
let timer: ReturnType<typeof setTimeout> | undefined;
let wakesAt = Infinity;
let lastStep = Promise.resolve();
let onThePhone: string | undefined;

/** A failed step leaves the next one to put things right. */
const inTurn = (step: () => Promise<void>) =>
  (lastStep = lastStep.then(step).catch(() => void (onThePhone = undefined)));

/** A reminder that moves to another time reminds again. */
const occasionOf = ({ id, at }: Reminder) => `${id} ${at}`;
const endOf = ({ at, until }: Reminder) => (until ? Date.parse(until) : Date.parse(at) + hourMs);

const readDismissed = async () =>
  readStoredJson<string[]>(await AsyncStorage.getItem(dismissedKey)) ?? [];

async function reschedule() {
  const now = Date.now();
  const all = [...bySource.values()].flat().sort((a, b) => compareText(a.at, b.at));
  const coming = all.filter(({ at }) => Date.parse(at) > now).slice(0, maxPending);
  if (all.length > 0) {
    rescheduleIn(Math.min(maxWaitMs, coming[0] ? Date.parse(coming[0].at) - now : Infinity));
  }

  // The phone asks only once there is something to remind of, when the question makes sense.
  const channel = i18n.t('reminders:channel');
  let permission = await notifier.permission();
  if (permission === 'unasked' && coming.length > 0)
    permission = await notifier.askPermission(channel);

  const dismissed = await readDismissed();
  const isDue = (reminder: Reminder) =>
    Date.parse(reminder.at) <= now &&
    endOf(reminder) > now &&
    !dismissed.includes(occasionOf(reminder));
  useReminders.setState({ permission, due: permission === 'granted' ? [] : all.filter(isDue) });

  const wanted = permission === 'granted' ? coming : [];
  if (JSON.stringify(wanted) === onThePhone) return;
  await notifier.schedule(wanted, channel);
  onThePhone = JSON.stringify(wanted);
}

function rescheduleIn(ms: number) {
  if (timer && wakesAt <= Date.now() + ms) return;
  clearTimeout(timer);
  wakesAt = Date.now() + ms;
  timer = setTimeout(() => {
    timer = undefined;
    void inTurn(reschedule);
  }, ms);
}

/** For when something else may have changed: the permission, or what another tab dismissed. */
export const reviewReminders = () => rescheduleIn(0);

/** Replaces all that one source has to remind of. */
export function setReminders(source: string, reminders: Reminder[]): void {
  bySource.set(
    source,
    reminders.map((reminder) => ({ ...reminder, id: `${source} ${reminder.id}` })),
  );
  rescheduleIn(settleMs);
}

export function dismissReminder(reminder: Reminder): Promise<void> {
  useReminders.setState(({ due }) => ({ due: due.filter(({ id }) => id !== reminder.id) }));
  return inTurn(async () => {
    const dismissed = [...(await readDismissed()), occasionOf(reminder)];
    await AsyncStorage.setItem(dismissedKey, JSON.stringify(dismissed.slice(-maxDismissed)));
  });
}

export function eraseReminders(): Promise<void> {
  bySource.clear();
  clearTimeout(timer);
  timer = undefined;
  return inTurn(async () => {
    onThePhone = undefined;
    useReminders.setState({ due: [] });
    await Promise.all([notifier.erase(), AsyncStorage.removeItem(dismissedKey)]);
  });
}
