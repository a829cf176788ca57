import { hoursOf } from '@ttpm/domain/schedule/changes';
import type { Shift } from '@ttpm/domain/schedule/schemas';
import { useTranslation } from 'react-i18next';
import { Line } from '@/components/ui/Card';
import { useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { DeleteButton } from './DeleteButton';

/** The changes of a shift's hours that are still to come. Giving one the hours before it cancels it. */
export function PlannedHours({ shift, onCancelled }: { shift: Shift; onCancelled: () => void }) {
  const { t } = useTranslation('schedule');
  const [format, words] = [useFormat(), useShiftWords()];
  const { changeShift } = useScheduleEdits();
  return shift.planned.map((hours, index) => {
    const date = format.date(hours.startsOn);
    const before = hoursOf(shift.planned[index - 1] ?? shift);
    return (
      <Line
        key={hours.startsOn}
        title={t('shifts.planned', { hours: words.hours(hours), date })}
        caption={words.weekdays(hours.workingDays)}
        end={
          <DeleteButton
            name={t('shifts.plannedName', { date })}
            message={t('shifts.cancelPlanned')}
            onDelete={() =>
              changeShift(shift, { ...before, hoursFrom: hours.startsOn }).then(onCancelled)
            }
          />
        }
      />
    );
  });
}
