import { statuses, type Task } from '@ttpm/domain/tasks/schemas';
import type { Status } from '@ttpm/domain/tasks/task';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Chips } from '@/components/ui/Choices';
import { useOwnTasks } from '@/hooks/tasks/useTasks';
import { OwnTaskCard } from './TaskCard';
import { TaskList } from './TaskList';
import { TaskSearch } from './TaskSearch';

const renderItem = (task: Task) => <OwnTaskCard task={task} />;

export function MyTasksScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const [status, setStatus] = useState<Status>();
  const [search, setSearch] = useState<string>();
  const list = useOwnTasks(status, search);
  const isFiltered = Boolean(status ?? search);
  return (
    <TaskList
      sectioned
      title={t('common:destinations.my-tasks')}
      subtitle={t('mineSubtitle')}
      action={<LiveMark />}
      list={list}
      renderItem={renderItem}
      empty={{
        icon: 'check-square',
        message: t(isFiltered ? 'common:nothingFound' : 'empty.mine'),
      }}
    >
      <TaskSearch search={search} onSearch={setSearch} />
      <Chips
        label={t('fields.status')}
        value={status}
        onChange={setStatus}
        options={[
          { value: undefined, label: t('open') },
          ...statuses.map((value) => ({ value, label: t(`values.status.${value}`) })),
        ]}
      />
    </TaskList>
  );
}
