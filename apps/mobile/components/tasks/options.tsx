import type { Task } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import type { Option } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { useAwayToday } from '@/hooks/leave/useLeave';
import { usePeople } from '@/hooks/people/usePeople';
import { useProjects } from '@/hooks/projects/useProjects';
import { useWorkload } from '@/hooks/tasks/useWorkload';
import { useFormat } from '@/hooks/ui/useFormat';

// Both lists include the task's current choice, even a former member or an archived project.

/** The people who can be given a task, each with their load. */
export function useAssigneeOptions(task?: Pick<Task, 'assigneeId'>): Option<string | null>[] {
  const { t } = useTranslation(['tasks', 'leave']);
  const format = useFormat();
  const away = useAwayToday();
  const loads = useWorkload().data;
  const people = (usePeople().data ?? [])
    .filter(({ id, status }) => status !== 'removed' || id === task?.assigneeId)
    .map(({ id, name }) => {
      const load = loads?.find(({ employeeId }) => employeeId === id);
      const overdue = load?.overdue ?? 0;
      const awayUntil = away.get(id);
      return {
        value: id,
        label: name,
        caption: load && t('load', { open: load.open, inProgress: load.inProgress }),
        start: <Avatar name={name} employeeId={id} size={36} />,
        end: (
          <Column gap="xs" style={{ alignItems: 'flex-end' }}>
            {awayUntil && (
              <Badge tone="leave" label={t('leave:awayUntil', { date: format.date(awayUntil) })} />
            )}
            {overdue > 0 && <Badge tone="danger" label={t('overdueCount', { number: overdue })} />}
          </Column>
        ),
      };
    });
  return [{ value: null, label: t('unassigned') }, ...people];
}

export function useProjectOptions(task?: Pick<Task, 'projectId'>): Option<string | null>[] {
  const { t } = useTranslation('tasks');
  const projects = (useProjects().data ?? [])
    .filter(({ id, archived }) => !archived || id === task?.projectId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return [{ value: null, label: t('noProject') }, ...projects];
}
