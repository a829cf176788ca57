import { spanOfMinutes } from '@ttpm/domain/tasks/deadlines';
import { useTranslation } from 'react-i18next';

/** Puts a reminder's offset into words. */
export function useReminderText() {
  const { t } = useTranslation('tasks');
  return (minutes: number | null) => {
    if (!minutes) return t(minutes === null ? 'reminder.none' : 'reminder.onTime');
    const { unit, count } = spanOfMinutes(minutes);
    return t('reminder.before', { span: t(`spans.${unit}`, { count }) });
  };
}
