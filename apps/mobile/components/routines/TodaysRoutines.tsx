import { outcomeOfDay, todaysRoutines } from '@ttpm/domain/routines/routine';
import type { RoutineDay } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMoment, useRecentRoutineDays } from '@/hooks/routines/useRoutineDays';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { OutcomeBadge } from './Outcomes';

const maxShown = 3;

function DayLine({ day, now, today }: { day: RoutineDay; now: string; today: string }) {
  const { t } = useTranslation(['routines', 'tasks']);
  const format = useFormat();
  const pages = usePages();
  const { routineId, title, date, onTime, late, missed, open, unassigned, dueAt, taskId } = day;
  const outcome = outcomeOfDay(day, now);
  const done = onTime + late;
  const caption = [
    date !== today && t('yesterday'),
    taskId ? day.assigneeName : t('doneOf', { done, total: done + missed + open }),
    dueAt && format.time(dueAt),
  ];
  return (
    <Item
      oneLineEach
      title={title}
      caption={caption.filter(Boolean).join(' · ')}
      end={
        unassigned > 0 ? (
          <Badge tone="warning" icon="user-x" label={t('tasks:unassigned')} />
        ) : (
          <OutcomeBadge outcome={outcome} />
        )
      }
      onPress={() => pages.open(taskId ? `tasks/${taskId}` : `routines/${routineId}`)}
    />
  );
}

/** For a manager's Home, with what needs them first. Nothing on a day without routines. */
export function TodaysRoutines() {
  const { t } = useTranslation('routines');
  const pages = usePages();
  const { now, today } = useMoment();
  const days = todaysRoutines(useRecentRoutineDays(today, 2).data?.items ?? [], today, now);
  if (days.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('today')}</SectionLabel>
      {days.slice(0, maxShown).map((day) => (
        <DayLine key={day.routineId + day.date} day={day} now={now} today={today} />
      ))}
      {days.length > maxShown && (
        <Button
          kind="plain"
          label={t('seeMore', { number: days.length - maxShown })}
          onPress={() => pages.open('routines')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.xs } });
