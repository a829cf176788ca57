import { dayMs, minuteMs } from '@ttpm/domain/calendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import type { Reminder } from '@/services/reminders/reminder';
import { useOwnTasks } from './useTasks';

/** The user's open tasks that have a reminder, as they stand after any unsent edits. */
export function useTaskReminders(): Reminder[] | undefined {
  const { t } = useTranslation('reminders');
  const { kind, name: workspace } = useWorkspace();
  const pages = usePages();
  const format = useFormat();
  const { data } = useOwnTasks();

  return useMemo(
    () =>
      data?.flatMap(({ id, title, dueAt, reminderMinutes }) => {
        if (!dueAt || reminderMinutes === null) return [];
        const fromDue = (ms: number) => new Date(Date.parse(dueAt) + ms).toISOString();
        const time = format.dateTime(dueAt);
        return {
          id,
          title,
          at: fromDue(-reminderMinutes * minuteMs),
          until: fromDue(dayMs),
          body: kind === 'personal' ? t('due', { time }) : t('dueIn', { time, workspace }),
          link: pages.href(`tasks/${id}`),
        };
      }),
    [data, format, kind, pages, t, workspace],
  );
}
