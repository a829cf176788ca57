import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { OwnClock } from '@/hooks/attendance/useClock';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';

/** Says whether the last tap is unsent, waiting for a manager, or recorded. */
function LastTapStatus({ unsent, request, day: { record } }: OwnClock) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  if (unsent.length > 0) {
    return <Badge tone="warning" icon="smartphone" label={t('clock.savedOnPhone')} />;
  }
  if (request?.taps.length || record?.unconfirmed) {
    return <Badge tone="warning" icon="send" label={t('clock.withManager')} />;
  }
  const last = record?.checkOut ?? record?.checkIn;
  if (!last) return null;
  return (
    <Badge tone="good" icon="check" label={t('clock.confirmed', { time: format.time(last) })} />
  );
}

export function ClockStatus({ clock }: { clock: OwnClock }) {
  const { t } = useTranslation('attendance');
  const words = useTimeWords();
  const { state, shift, timeOff } = clock.day;
  return (
    <Row wrap spread aria-live="polite">
      <Column gap="none" style={{ flexShrink: 1 }}>
        <Text variant="heading">
          {t(state === 'not_in_yet' ? 'clock.notCheckedIn' : `states.${state}`)}
        </Text>
        {shift && !timeOff && (
          <Text variant="caption" tone="secondary">
            {`${shift.name} · ${words.shiftHours(shift)}`}
          </Text>
        )}
      </Column>
      <LastTapStatus {...clock} />
    </Row>
  );
}
