import { minOvertimeToApprove, withPlannedBreak } from '@ttpm/domain/attendance/measure';
import type { AttendanceRecord } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { SettleButton } from './SettleButton';

/** Offers the shift's own break, on a day on which nobody tapped it. */
export function PlannedBreakOffer({ record }: { record: AttendanceRecord }) {
  const { t } = useTranslation('attendance');
  const { fromUntil } = useTimeWords();
  const { plannedBreak } = record;
  if (!plannedBreak || !withPlannedBreak(record)) return null;
  const kind = plannedBreak.kind === 'away' ? 'gap' : 'lunch';
  return (
    <Row>
      <Text grow variant="caption" tone="secondary">
        {t(`plannedBreak.${kind}`, { hours: fromUntil(plannedBreak) })}
      </Text>
      <SettleButton
        settlement="applyBreak"
        records={[record]}
        label={t(`plannedBreak.apply.${kind}`)}
      />
    </Row>
  );
}

export function OvertimeButtons({ record }: { record: AttendanceRecord }) {
  if (record.overtimeMinutes < minOvertimeToApprove) return null;
  return (
    <Row wrap>
      {(['declined', 'approved'] as const)
        .filter((status) => status !== record.overtimeStatus)
        .map((status) => (
          <SettleButton grow key={status} settlement={status} records={[record]} />
        ))}
    </Row>
  );
}
