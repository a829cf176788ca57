import { isOverdue } from '@ttpm/domain/tasks/task';
import { useTranslation } from 'react-i18next';
import type { TileFigure } from '@/hooks/home/TileFigure';
import { useProjects } from '@/hooks/projects/useProjects';
import { useMinute, useOwnTasks } from './useTasks';
import { totalOf, useWorkload } from './useWorkload';

function useOpenCaption() {
  const { t } = useTranslation('tasks');
  return (overdue: number) =>
    overdue > 0 ? t('overdueCount', { number: overdue }) : t('stillOpen');
}

export function useMyTasksFigure(): TileFigure {
  const caption = useOpenCaption();
  const now = useMinute();
  const { data, hasMore, isPartial } = useOwnTasks();
  if (!data) return {};
  return {
    figure: hasMore || isPartial ? `${data.length}+` : data.length,
    caption: caption(data.filter((task) => isOverdue(task, now)).length),
  };
}

export function useTeamTasksFigure(): TileFigure {
  const caption = useOpenCaption();
  const { data } = useWorkload();
  return data ? { figure: totalOf(data, 'open'), caption: caption(totalOf(data, 'overdue')) } : {};
}

export function useProjectsFigure(): TileFigure {
  const { t } = useTranslation('projects');
  const active = useProjects().data?.filter(({ archived }) => !archived);
  return active ? { figure: active.length, caption: t('active') } : {};
}
