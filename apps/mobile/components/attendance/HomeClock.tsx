import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { shareOfRow } from '@/components/ui/textScale';
import { space } from '@/constants/theme';
import { useClock, type OwnClock } from '@/hooks/attendance/useClock';
import { useTaps } from '@/hooks/attendance/useTaps';
import { ClockButtons, TapButton } from './ClockButtons';
import { ClockStatus, LastTapStatus, useStanceWords } from './ClockStatus';
import { TapQuestions } from './TapQuestions';

/** A worker's status card, with what they can tap next. */
export function HomeClock() {
  const { data: clock } = useClock();
  if (!clock) return null;
  return (
    <ClockStatus clock={clock}>
      <ClockButtons onlyNext clock={clock} />
    </ClockStatus>
  );
}

function ClockLine({ clock }: { clock: OwnClock }) {
  const { t } = useTranslation('attendance');
  const taps = useTaps(clock);
  const { label, tone } = useStanceWords(clock);
  const [usual, ...others] = clock.kioskOnly ? [] : clock.nextTaps;
  return (
    <Card edge={tone} style={{ padding: space.sm, paddingStart: space.md }}>
      <Row wrap>
        <Column
          gap="none"
          aria-live="polite"
          style={[shareOfRow(110), { alignItems: 'flex-start' }]}
        >
          <Text variant="strong">{label}</Text>
          <LastTapStatus {...clock} />
        </Column>
        <Row style={{ flexShrink: 1 }}>
          {usual && <TapButton kind={usual} clock={clock} taps={taps} />}
          <Menu
            label={t('clock.more')}
            items={others.map((kind) => ({
              label: t(`taps.${kind}`),
              onPress: () => taps.tap(kind),
            }))}
          />
        </Row>
      </Row>
      <TapQuestions clock={clock} taps={taps} />
    </Card>
  );
}

/** A manager's own check-in on one line, with breaks in its menu. */
export function HomeClockLine() {
  const { data: clock } = useClock();
  return clock ? <ClockLine clock={clock} /> : null;
}
