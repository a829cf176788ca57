import { compareTasks } from '@ttpm/domain/tasks/listing';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedList } from '@/hooks/data/useRecords';
import { showToast } from '@/stores/toast';
import { useTasksById } from './useTasks';

/** Each selected task is queued and sent as an edit of its own. */
const maxSelected = 200;

/**
 * Tasks picked from a list. They stay selected, and among its `rows`, after a change takes them out
 * of its filter, so that another change can follow.
 */
export function useSelection(list: LoadedList<Task>) {
  const { t } = useTranslation('tasks');
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const [wantsAll, setWantsAll] = useState(false);
  const tasks = useTasksById(ids);
  const { data: listed, hasMore, error } = list;

  const goOnSelectingAll = useEffectEvent((loaded: Task[]) => {
    if (hasMore && !error && loaded.length < maxSelected) return list.loadMore?.();
    const first = loaded.slice(0, maxSelected);
    setWantsAll(false);
    setIds(new Set(first.map(({ id }) => id)));
    if (hasMore || first.length < loaded.length) {
      showToast(t('selection.firstOnly', { most: first.length }));
    }
  });
  useEffect(() => {
    if (wantsAll && listed) goOnSelectingAll(listed);
  }, [wantsAll, listed, error]);

  const rows = useMemo(() => {
    if (!listed || tasks.length === 0) return listed;
    const listedIds = new Set(listed.map(({ id }) => id));
    const others = tasks.filter(({ id }) => !listedIds.has(id));
    return others.length > 0 ? [...listed, ...others].sort(compareTasks) : listed;
  }, [listed, tasks]);

  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  return {
    ids,
    tasks,
    rows,
    toggle,
    isSelectingAll: wantsAll,
    start: () => setIds(new Set()),
    selectAll: () => setWantsAll(true),
    stop() {
      setWantsAll(false);
      setIds(undefined);
    },
  };
}
