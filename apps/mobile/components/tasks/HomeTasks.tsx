import { progressOf } from '@ttpm/domain/projects/progress';
import { useTranslation } from 'react-i18next';
import { PartialNote } from '@/components/sync/PartialNote';
import { Avatar } from '@/components/ui/Avatar';
import { Card, Fact, Line } from '@/components/ui/Card';
import { HeldRow } from '@/components/ui/HeldRow';
import { Column } from '@/components/ui/Layout';
import { Bar } from '@/components/ui/Progress';
import { SectionLabel } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useOwnTasks } from '@/hooks/tasks/useTasks';
import { totalOf, useWorkload } from '@/hooks/tasks/useWorkload';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { LoadFigures } from './LoadFigures';
import { OwnTaskCard } from './TaskCard';

const nextTasksShown = 3;

/** A manager's summary on Home: the team's task counts and the busiest person. */
export function TeamTaskSummary() {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const isManager = useCan('manageProjects');
  const loads = useWorkload().data;
  if (!isManager || !loads) return null;
  const [busiest] = loads;
  const stuck = totalOf(loads, 'stuck');
  const team = {
    open: totalOf(loads, 'open'),
    inProgress: totalOf(loads, 'inProgress'),
    overdue: totalOf(loads, 'overdue'),
  };
  return (
    <Column gap="sm">
      <SectionLabel>{t('home.team')}</SectionLabel>
      <LoadFigures load={team} name={t('home.team')} />
      {stuck > 0 && (
        <Card edge="warning" style={{ padding: space.md }}>
          <Line
            icon="alert-triangle"
            title={t('stuck.count', { number: stuck })}
            onPress={() => pages.open('team-tasks?stuck=true')}
          />
        </Card>
      )}
      {busiest?.name && busiest.open > 0 ? (
        <Card style={{ padding: space.md }}>
          <Line
            start={<Avatar name={busiest.name} employeeId={busiest.employeeId} size={36} />}
            title={t('home.busiest', { name: busiest.name })}
            caption={`${t('openCount', { number: busiest.open })} · ${t('overdueCount', { number: busiest.overdue })}`}
            onPress={() => pages.open('workload')}
          />
        </Card>
      ) : null}
    </Column>
  );
}

/** The team's week for a manager, and their own for everyone else. */
export function WeekCard() {
  const { t } = useTranslation('tasks');
  const loads = useWorkload().data ?? [];
  const [done, open] = [totalOf(loads, 'doneInLastWeek'), totalOf(loads, 'open')];
  if (done + open === 0) return null;
  return (
    <Card>
      <Fact label={t('home.week')} value={t('home.doneAndOpen', { done, open })} />
      <Bar label={t('home.week')} tone="good" percent={progressOf({ done, total: done + open })} />
    </Card>
  );
}

export function NextTasks() {
  const { t } = useTranslation('tasks');
  const { isResting, touch } = useThumbRest();
  const { data, isPartial } = useOwnTasks();
  const next = useHeldRows(data, isResting, ({ id }) => id);
  if (!next?.length) return null;
  return (
    <Column {...touch}>
      <SectionLabel>{t('home.next')}</SectionLabel>
      {next.slice(0, nextTasksShown).map((task) => (
        <HeldRow key={task.id} hasLeft={!data?.includes(task)}>
          <OwnTaskCard task={task} />
        </HeldRow>
      ))}
      {isPartial && <PartialNote />}
    </Column>
  );
}
