import { monthOf, rangeOfMonth } from '@ttpm/domain/calendar';
import { outcomeOfDay } from '@ttpm/domain/routines/routine';
import type { RoutineDay } from '@ttpm/domain/routines/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { QueryView } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, tint } from '@/constants/theme';
import { useMoment, useRoutineDays } from '@/hooks/routines/useRoutineDays';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { outcomeLooks } from './Outcomes';
import { TasksOfDay } from './TasksOfDay';

interface CellProps {
  date: string;
  day: RoutineDay | undefined;
  now: string;
  isChosen: boolean;
  onPress: () => void;
}

function DayCell({ date, day, now, isChosen, onPress }: CellProps) {
  const { t } = useTranslation('routines');
  const colors = useColors();
  const format = useFormat();
  const number = (
    <Text variant="caption" tone={day ? 'text' : 'secondary'}>
      {Number(date.slice(8))}
    </Text>
  );
  if (!day) return <View style={styles.cell}>{number}</View>;
  const outcome = outcomeOfDay(day, now);
  const { tone, icon } = outcomeLooks[outcome];
  return (
    <Touchable
      aria-label={`${format.day(date)}: ${t(`outcomes.${outcome}`)}`}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: tint(colors[tone]) },
        isChosen && { borderColor: colors.gold },
      ]}
    >
      {number}
      <Icon name={icon} tone={tone} size={14} />
    </Touchable>
  );
}

const totalled = [
  ['on_time', 'onTime'],
  ['late', 'late'],
  ['missed', 'missed'],
] as const;

/** The month's tasks by how they ended, which also explains the grid's marks. */
function Totals({ days }: { days: RoutineDay[] }) {
  const { t } = useTranslation('routines');
  return (
    <Row wrap style={styles.totals}>
      {totalled.map(([outcome, figure]) => (
        <Badge
          key={outcome}
          {...outcomeLooks[outcome]}
          label={`${t(`outcomes.${outcome}`)} ${days.reduce((sum, day) => sum + day[figure], 0)}`}
        />
      ))}
    </Row>
  );
}

/** A grid of how each day went, over the tasks of the chosen day: the latest, until one is tapped. */
export function RoutineMonth({ routineId }: { routineId: string }) {
  const { t } = useTranslation('routines');
  const { now, today } = useMoment();
  const [month, setMonth] = useState(monthOf(today));
  const [tapped, setTapped] = useState<string>();
  const query = useRoutineDays({ ...rangeOfMonth(month), routineId });
  const days = query.data?.items ?? [];
  const chosen = days.find(({ date }) => date === tapped) ?? days.at(-1);
  return (
    <Column>
      <MonthStepper month={month} onChange={setMonth} last={monthOf(today)} />
      <QueryView query={query}>
        {() => (
          <>
            <MonthGrid
              month={month}
              renderDay={(date) => (
                <DayCell
                  date={date}
                  day={days.find((day) => day.date === date)}
                  now={now}
                  isChosen={date === chosen?.date}
                  onPress={() => setTapped(date)}
                />
              )}
            />
            {chosen ? (
              <>
                <Totals days={days} />
                <TasksOfDay routineId={routineId} date={chosen.date} now={now} />
              </>
            ) : (
              <Text center tone="secondary">
                {t('noDaysInMonth')}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  totals: { justifyContent: 'center' },
});
