import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAddressFilter } from '@/hooks/tasks/useAddressFilter';
import { useTasks } from '@/hooks/tasks/useTasks';
import { TaskEditor } from './TaskEditor';
import { TaskFilters } from './TaskFilters';
import { TaskSearch } from './TaskSearch';
import { TeamPageSwitch } from './TeamPageSwitch';
import { TeamTaskList } from './TeamTaskList';

export function TeamTasksScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const { filter, change, clear } = useAddressFilter();
  const list = useTasks(filter);
  const [isAdding, setAdding] = useState(false);
  const add = { label: t('newTask'), onPress: () => setAdding(true) };
  const noMatch = {
    message: t('common:nothingFound'),
    action: { label: t('clearFilters'), onPress: clear },
  };
  const noTasks = { message: t('empty.team'), action: { ...add, label: t('addTask') } };
  const { projectId = null, assigneeId = null } = filter;

  return (
    <>
      <TeamTaskList
        showsProject
        title={t('common:destinations.team-tasks')}
        action={<Button icon="plus" {...add} />}
        list={list}
        empty={{ icon: 'list', ...(Object.keys(filter).length > 0 ? noMatch : noTasks) }}
      >
        <TeamPageSwitch current="team-tasks" />
        <TaskSearch search={filter.search} onSearch={(search) => change({ search })} />
        <TaskFilters filter={filter} onChange={change} />
      </TeamTaskList>
      {isAdding && (
        <TaskEditor initial={{ projectId, assigneeId }} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
