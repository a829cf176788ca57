import type { Task } from '@ttpm/domain/tasks/schemas';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';
import { useSelection } from '@/hooks/tasks/useSelection';
import type { TaskTotal } from '@/hooks/tasks/useTasks';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { SelectionBar } from './SelectionBar';
import { TaskAside } from './TaskDetails';
import { TaskList, type TaskListProps } from './TaskList';
import { TeamTaskRow } from './TeamTaskRow';
import { useTaskColumns } from './useTaskColumns';

interface Props extends Omit<TaskListProps, 'renderItem' | 'list'> {
  list: TaskListProps['list'] & { total?: TaskTotal };
  /** For a list of every project's tasks, which has the page to itself and is a table when wide. */
  showsProject?: boolean;
  /** Buttons for the line above the rows, and what they open below it. */
  tools?: ReactNode;
  belowTools?: ReactNode;
}

function Total({ count, isExact }: TaskTotal) {
  const { t } = useTranslation('tasks');
  return (
    <Text variant="label" tone="secondary" aria-live="polite">
      {isExact ? t('total', { count }) : t('totalAtLeast', { number: count })}
    </Text>
  );
}

/** A manager's list, in which several tasks can be selected and changed together. */
export function TeamTaskList(props: Props) {
  const { showsProject = false, list, tools, belowTools, children, ...page } = props;
  const { t } = useTranslation('tasks');
  const selection = useSelection(list);
  const { ids, toggle } = selection;
  const [openId, setOpenId] = useState<string>();
  const columns = useTaskColumns(ids, openId !== undefined);

  const renderItem = useCallback(
    (task: Task) => (
      <TeamTaskRow
        task={task}
        showsProject={showsProject}
        selected={ids?.has(task.id)}
        onToggle={toggle}
      />
    ),
    [ids, showsProject, toggle],
  );
  const table = {
    columns,
    openId,
    onOpen: ({ id }: Task) => (ids ? toggle(id) : setOpenId(id)),
    aside: openId && <TaskAside key={openId} id={openId} onClose={() => setOpenId(undefined)} />,
  };

  const isTable = useIsWide() && showsProject;
  const figures = (
    <>
      {list.total && <Total {...list.total} />}
      <LiveMark />
    </>
  );
  const buttons = (
    <>
      {tools}
      <IconButton
        icon="check-square"
        tone={ids ? 'link' : undefined}
        label={t('selection.start')}
        disabled={!ids && !list.data?.length}
        onPress={ids ? selection.stop : selection.start}
      />
    </>
  );

  return (
    <Column gap="none" grow>
      <TaskList
        {...page}
        dense
        action={
          isTable ? (
            <Row>
              {figures}
              {buttons}
              {page.action}
            </Row>
          ) : (
            page.action
          )
        }
        list={{ ...list, data: selection.rows }}
        renderItem={renderItem}
        table={showsProject ? table : undefined}
      >
        {children}
        {!isTable && (
          <Row gap="none" style={{ minHeight: size.target, marginVertical: -space.sm }}>
            <Row grow wrap style={{ rowGap: 0 }}>
              {figures}
            </Row>
            {buttons}
          </Row>
        )}
        {belowTools}
      </TaskList>
      {ids && <SelectionBar selection={selection} />}
    </Column>
  );
}
