import type { Task } from '@ttpm/domain/tasks/schemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { size } from '@/constants/theme';
import { SelectionBar } from './SelectionBar';
import { TeamTaskCard } from './TaskCard';
import { TaskList, type TaskListProps } from './TaskList';

/** Limits "select all", because each selected task is queued and sent as a separate edit. */
const maxSelected = 200;

/** A manager's list, in which several tasks can be selected and changed together. */
export function TeamTaskList({
  showsProject = false,
  children,
  ...page
}: Omit<TaskListProps, 'renderItem'> & { showsProject?: boolean }) {
  const { t } = useTranslation('tasks');
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const listed = page.list.data ?? [];

  const toggle = useCallback((id: string) => {
    setSelectedIds((ids = []) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }, []);
  const renderItem = useCallback(
    (task: Task) => (
      <TeamTaskCard
        task={task}
        showsProject={showsProject}
        selected={selectedIds?.includes(task.id)}
        onToggle={toggle}
      />
    ),
    [selectedIds, showsProject, toggle],
  );
  const selectAll = () => setSelectedIds(listed.slice(0, maxSelected).map(({ id }) => id));

  return (
    <Column gap="none" grow>
      <TaskList {...page} renderItem={renderItem}>
        {children}
        <Row spread style={{ minHeight: size.target, marginVertical: -8 }}>
          <LiveMark />
          {listed.length > 0 && (
            <Button
              kind="plain"
              label={t(selectedIds ? 'selection.all' : 'selection.start')}
              onPress={selectedIds ? selectAll : () => setSelectedIds([])}
            />
          )}
        </Row>
      </TaskList>
      {selectedIds && (
        <SelectionBar
          tasks={listed.filter(({ id }) => selectedIds.includes(id))}
          onClose={() => setSelectedIds(undefined)}
        />
      )}
    </Column>
  );
}
