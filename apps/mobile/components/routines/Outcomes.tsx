import { outcomeOfDay, type Outcome } from '@ttpm/domain/routines/routine';
import type { RoutineDay } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { IconName } from '@/constants/destinations';
import { radius, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';

export const outcomeLooks: Record<Outcome, { tone: Tone; icon: IconName }> = {
  on_time: { tone: 'good', icon: 'check' },
  late: { tone: 'warning', icon: 'clock' },
  missed: { tone: 'danger', icon: 'x' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
  open: { tone: 'link', icon: 'circle' },
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation('routines');
  return <Badge {...outcomeLooks[outcome]} label={t(`outcomes.${outcome}`)} />;
}

interface StripProps {
  dates: string[];
  days: RoutineDay[];
  now: string;
}

/** A mark for each of a few days, oldest first. A day with no task stays blank. */
export function OutcomeStrip({ dates, days, now }: StripProps) {
  const { t } = useTranslation('routines');
  const colors = useColors();
  const format = useFormat();
  const marks = dates.map((date) => {
    const day = days.find((each) => each.date === date);
    return { date, outcome: day && outcomeOfDay(day, now) };
  });
  const said = marks.flatMap(({ date, outcome }) =>
    outcome ? `${format.day(date)}: ${t(`outcomes.${outcome}`)}` : [],
  );
  return (
    <Row role="img" accessible aria-label={said.join('; ') || t('noDays')} style={styles.strip}>
      {marks.map(({ date, outcome }) => {
        const look = outcome && outcomeLooks[outcome];
        const backgroundColor = look ? tint(colors[look.tone]) : colors.page;
        return (
          <View key={date} style={[styles.mark, { backgroundColor }]}>
            {look && <Icon name={look.icon} tone={look.tone} size={11} />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  mark: {
    width: 15,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control / 2,
  },
});
