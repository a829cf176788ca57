import { shiftReminders } from '@ttpm/domain/attendance/reminders';
import { minuteMs } from '@ttpm/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/ui/useNow';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import type { Reminder } from '@/services/reminders/reminder';
import { usePreferences } from '@/stores/preferences';
import { useOwnAttendance } from './useClock';

export function useShiftReminders(): Reminder[] | undefined {
  const { t } = useTranslation(['attendance', 'schedule']);
  const { name } = useWorkspace();
  const link = usePages().href('attendance');
  const isOff = usePreferences((preferences) => preferences.shiftRemindersOff);
  const person = useOwnAttendance().data?.person;
  const now = new Date(useNow(15 * minuteMs)).toISOString();
  if (isOff || !person) return undefined;
  return shiftReminders(person, now).map(({ kind, at, date, shiftName }) => ({
    id: `${date} ${kind}`,
    at,
    title:
      kind === 'checkIn' || kind === 'checkOut'
        ? t(`reminders.${kind}`)
        : t(`schedule:reminders.${kind}`),
    body: `${shiftName} · ${name}`,
    link,
  }));
}
