import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { useAddressFilter } from '@/hooks/tasks/useAddressFilter';
import { useTasks } from '@/hooks/tasks/useTasks';
import { TaskEditor } from './TaskEditor';
import { FilterButton, FilterChips } from './TaskFilters';
import { TaskSearch } from './TaskSearch';
import { TeamPageSwitch } from './TeamPageSwitch';
import { TeamTaskList } from './TeamTaskList';

export function TeamTasksScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const { filter, change, clear } = useAddressFilter();
  const list = useTasks(filter);
  const [isAdding, setAdding] = useState(false);
  const [wantsSearch, setWantsSearch] = useState(false);
  const add = { label: t('newTask'), onPress: () => setAdding(true) };
  const noMatch = {
    message: t('common:nothingFound'),
    action: { label: t('clearFilters'), onPress: clear },
  };
  const noTasks = { message: t('empty.team'), action: { ...add, label: t('addTask') } };
  const { projectId = null, assigneeId = null, search } = filter;
  const isSearching = wantsSearch || Boolean(search);

  function toggleSearch() {
    if (search) change({ search: undefined });
    setWantsSearch(!isSearching);
  }

  return (
    <>
      <TeamTaskList
        showsProject
        title={t('common:destinations.team-tasks')}
        action={<Button icon="plus" {...add} />}
        list={list}
        empty={{ icon: 'list', ...(Object.keys(filter).length > 0 ? noMatch : noTasks) }}
        tools={
          <>
            <IconButton
              icon="search"
              tone={isSearching ? 'link' : undefined}
              label={t('common:search')}
              onPress={toggleSearch}
            />
            <FilterButton filter={filter} onChange={change} onClear={clear} />
          </>
        }
        belowTools={
          <>
            {isSearching && (
              <TaskSearch search={search} onSearch={(search) => change({ search })} />
            )}
            <FilterChips filter={filter} onChange={change} />
          </>
        }
      >
        <TeamPageSwitch current="team-tasks" />
      </TeamTaskList>
      {isAdding && (
        <TaskEditor initial={{ projectId, assigneeId }} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
