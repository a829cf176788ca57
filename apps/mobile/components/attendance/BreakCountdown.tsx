import { breakRulesOn, planOn } from '@ttpm/domain/attendance/plan';
import type { Break } from '@ttpm/domain/attendance/schemas';
import { breakMinutesUntil, minutesBetween } from '@ttpm/domain/attendance/times';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import { useServerNow, type OwnClock } from '@/hooks/attendance/useClock';
import { clockLength } from '@/hooks/attendance/useTimeWords';

/** A lunch gets its planned length, and a short break what is left of the day's paid allowance. */
function minutesAllowed({ kind, start }: Break, { person, day, times }: OwnClock): number {
  const { paidBreakMinutes, lunchMinutes } = breakRulesOn(person, day.date);
  const { plannedBreak } = planOn(person, day.date);
  const planned =
    plannedBreak?.kind === 'lunch'
      ? minutesBetween(plannedBreak.start, plannedBreak.end)
      : lunchMinutes;
  const allowance = kind === 'short' ? paidBreakMinutes : planned;
  return Math.max(0, allowance - breakMinutesUntil(times.breaks, [kind], start));
}

export function BreakCountdown({ running, clock }: { running: Break; clock: OwnClock }) {
  const { t } = useTranslation('attendance');
  const now = useServerNow(1000);
  const secondsGone = Math.max(0, Math.floor((Date.parse(now) - Date.parse(running.start)) / 1000));
  const secondsLeft = minutesAllowed(running, clock) * 60 - secondsGone;
  const kind = running.kind === 'short' ? 'short' : 'lunch';
  const isOver = secondsLeft < 0;
  return (
    <Row role="timer">
      <Text variant="title" tone={isOver ? 'danger' : tones[kind]}>
        {clockLength(Math.abs(secondsLeft))}
      </Text>
      <Text grow tone="secondary">
        {t(`clock.countdown.${kind}.${isOver ? 'over' : 'left'}`)}
      </Text>
    </Row>
  );
}
