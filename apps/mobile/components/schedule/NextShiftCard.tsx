import { addDays } from '@ttpm/domain/calendar';
import { useTranslation } from 'react-i18next';
import { Card, Line } from '@/components/ui/Card';
import { space } from '@/constants/theme';
import { useNearDays } from '@/hooks/schedule/useOwnShifts';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';

/** The user's next shift that has not begun. Nothing, for someone who has none coming. */
export function NextShiftCard() {
  const { t } = useTranslation('schedule');
  const [format, words, pages] = [useFormat(), useShiftWords(), usePages()];
  const { data: days, today, now } = useNearDays();
  const next = days?.find(({ plan }) => plan && plan.startsAt > now);
  if (!next?.shift) return null;
  const nearNames = { [today]: t('mine.today'), [addDays(today, 1)]: t('mine.tomorrow') };
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <Line
        icon="calendar"
        title={t('mine.next', { day: nearNames[next.date] ?? format.day(next.date) })}
        caption={`${next.shift.name} · ${words.hours(next.shift)}`}
        onPress={() => pages.open('my-shifts')}
      />
    </Card>
  );
}
