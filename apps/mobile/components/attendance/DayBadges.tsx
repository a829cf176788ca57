import { marksOf } from '@ttpm/domain/attendance/marks';
import type { Day } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { tones } from '@/constants/attendance';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';

/** A badge for each of a day's marks, optionally after one for its state. */
export function DayBadges({ day, withState }: { day: Day; withState?: boolean }) {
  const { t } = useTranslation('attendance');
  const { duration } = useTimeWords();
  const marks = marksOf(day);
  if (marks.length === 0 && !withState) return null;
  const lengths = {
    late: duration(day.record?.lateMinutes ?? 0),
    early: duration(day.record?.leftEarlyMinutes ?? 0),
    overtime: duration(day.record?.overtimeMinutes ?? 0),
  };
  return (
    <Row wrap gap="xs">
      {withState && <Badge tone={tones[day.state]} label={t(`states.${day.state}`)} />}
      {marks.map((mark) => (
        <Badge key={mark} tone={tones[mark]} label={t(`marks.${mark}`, lengths)} />
      ))}
    </Row>
  );
}
