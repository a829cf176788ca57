import { outcomeOfTask } from '@ttpm/domain/routines/routine';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { countTicked } from '@ttpm/domain/tasks/steps';
import { dateIn } from '@ttpm/domain/zones';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useTasksOfDay } from '@/hooks/routines/useRoutineDays';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { OutcomeBadge } from './Outcomes';

function HolderRow({ task, now }: { task: Task; now: string }) {
  const { t } = useTranslation(['routines', 'tasks']);
  const format = useFormat();
  const pages = usePages();
  const { id, assigneeId, assigneeName, completedAt, dueAt, steps, archived, missedAt } = task;
  const timeOf = (instant: string) =>
    dateIn(instant, format.timeZone) === task.routineDate
      ? format.time(instant)
      : format.dateTime(instant);
  const caption = [
    completedAt
      ? t('doneAt', { time: timeOf(completedAt) })
      : dueAt && t('dueAt', { time: timeOf(dueAt) }),
    steps.length > 0 && t('stepsDone', { done: countTicked(steps), total: steps.length }),
  ];
  return (
    <ListRow
      title={assigneeName ?? t('tasks:unassigned')}
      caption={caption.filter(Boolean).join(' · ')}
      start={
        assigneeName ? (
          <Avatar name={assigneeName} employeeId={assigneeId} size={36} />
        ) : (
          <Icon name="user-x" tone="warning" />
        )
      }
      end={
        archived && !missedAt && !completedAt ? (
          <Badge label={t('tasks:fields.archived')} />
        ) : (
          <OutcomeBadge outcome={outcomeOfTask(task, now)} />
        )
      }
      onPress={() => pages.open(`tasks/${id}`)}
    />
  );
}

/** Who had the routine on a date, and how far each got. */
export function TasksOfDay(props: { routineId: string; date: string; now: string }) {
  const { routineId, date, now } = props;
  const { t } = useTranslation('routines');
  const format = useFormat();
  return (
    <>
      <SectionLabel>{format.day(date)}</SectionLabel>
      <QueryView query={useTasksOfDay(routineId, date)}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">{t('taskDeleted')}</Text>
          ) : (
            <Rows>
              {items.map((task) => (
                <HolderRow key={task.id} task={task} now={now} />
              ))}
            </Rows>
          )
        }
      </QueryView>
    </>
  );
}
