import type { Times } from '@ttpm/domain/attendance/schemas';
import { noTimes } from '@ttpm/domain/attendance/times';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';

interface OfDay {
  date: string;
  paidBreakMinutes?: number;
}

/** A day's times on one line, with its breaks below. */
export function TimesFact({
  label,
  date,
  times,
  tone,
  paidBreakMinutes,
}: OfDay & { label: string; times: Times; tone?: Tone }) {
  const { span, breakLine } = useTimeWords();
  return (
    <Column gap="none">
      <Fact label={label} value={span(date, times, paidBreakMinutes)} tone={tone} />
      {times.breaks.map((each, index) => (
        <Row key={index} style={{ justifyContent: 'flex-end' }}>
          <Text variant="caption" tone={tone}>
            {breakLine(each)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function BeforeAfter({
  before,
  after,
  ...day
}: OfDay & { before: Times | null; after: Times | null }) {
  const { t } = useTranslation('attendance');
  return (
    <Column gap="none">
      <TimesFact {...day} label={t('correct.before')} times={before ?? noTimes} tone="secondary" />
      <TimesFact {...day} label={t('correct.after')} times={after ?? noTimes} />
    </Column>
  );
}
