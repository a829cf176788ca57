import { lastTimeOf, runningBreak } from '@ttpm/domain/attendance/times';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import type { OwnClock } from '@/hooks/attendance/useClock';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { BreakCountdown } from './BreakCountdown';
import { DayBar } from './DayBar';

/** Says whether the last tap is unsent, waiting for a manager, or recorded. */
export function LastTapStatus({ unsent, request, day: { record } }: OwnClock) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  if (unsent.length > 0) {
    return <Badge tone="warning" icon="smartphone" label={t('clock.savedOnPhone')} />;
  }
  if (request?.taps.length || record?.unconfirmed) {
    return <Badge tone="warning" icon="send" label={t('clock.withManager')} />;
  }
  const last = record && lastTimeOf(record);
  if (!last) return null;
  return (
    <Badge tone="good" icon="check" label={t('clock.confirmed', { time: format.time(last) })} />
  );
}

/** Where the person stands, by their own taps, whether or not a manager has yet agreed. */
export function useStanceWords({ stance, day, nextTaps }: OwnClock) {
  const { t } = useTranslation('attendance');
  const { state, timeOff } = day;
  switch (stance) {
    case 'not_in':
      return {
        label: timeOff ? t(`states.${timeOff}`) : t('clock.notCheckedIn'),
        tone: tones[state],
      };
    case 'working':
    case 'lunch':
    case 'short':
      if (nextTaps.length === 0)
        return { label: t('states.missing_check_out'), tone: tones.missing_check_out };
      return stance === 'working'
        ? { label: t('states.working'), tone: tones.working }
        : { label: t(`clock.on.${stance}`), tone: tones[stance] };
    case 'out':
      return {
        label: t('states.checked_out'),
        tone: state === 'no_show' ? tones.no_show : tones.checked_out,
      };
  }
}

/** The day's status card. On a break it takes that break's colour, and counts down. */
export function ClockStatus({ clock, children }: { clock: OwnClock; children?: ReactNode }) {
  const { t } = useTranslation('attendance');
  const words = useTimeWords();
  const colors = useColors();
  const { label, tone } = useStanceWords(clock);
  const { day, times, nextTaps } = clock;
  const { date, shift, timeOff, dueAt } = day;
  const running = nextTaps.length > 0 ? runningBreak(times) : undefined;
  return (
    <Card
      edge={tone}
      style={running && { borderColor: colors[tone], backgroundColor: `${colors[tone]}14` }}
    >
      <Row wrap spread aria-live="polite">
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="heading" tone={running && tone}>
            {label}
          </Text>
          {shift && !timeOff && (
            <Text variant="caption" tone="secondary">
              {times.checkOut && dueAt
                ? t('dueBack', { time: words.time(date, dueAt) })
                : `${shift.name} · ${words.shiftHours(shift)}`}
            </Text>
          )}
        </Column>
        <LastTapStatus {...clock} />
      </Row>
      {running && <BreakCountdown running={running} clock={clock} />}
      <DayBar day={day} />
      {children}
    </Card>
  );
}
