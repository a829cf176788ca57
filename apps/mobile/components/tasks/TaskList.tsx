import { agendaAt } from '@ttpm/domain/tasks/deadlines';
import { urgencyOf } from '@ttpm/domain/tasks/listing';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldRow } from '@/components/ui/HeldRow';
import { Column } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { SectionLabel } from '@/components/ui/Text';
import { useMinute } from '@/hooks/tasks/useTasks';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export type TaskListProps = Omit<ComponentProps<typeof RecordList<Task>>, 'listProps'>;

const sectionTones = { overdue: 'danger', today: 'gold', upcoming: 'secondary' } as const;

/** Past this scroll offset the header is hidden, so the visible rows are held in place. */
const anchorFromOffset = 240;

/** The key changes when a task is re-sorted, so that the list does not scroll to follow it. */
const keyExtractor = (task: Task) => task.id + urgencyOf(task);

/** Maps the id of the first task of each section to that section. */
function useSectionStarts(rows: Task[] | undefined) {
  const { timeZone } = useWorkspace();
  const now = useMinute();
  return useMemo(() => {
    const sectionOf = agendaAt(now, timeZone);
    const starts = new Map<keyof typeof sectionTones, string>();
    for (const task of rows ?? []) {
      const section = sectionOf(task);
      if (task.status !== 'done' && !starts.has(section)) starts.set(section, task.id);
    }
    return new Map([...starts].map(([section, id]) => [id, section]));
  }, [rows, now, timeZone]);
}

/** A live list that keeps its rows still while it is touched, and when rows above them change. */
export function TaskList({
  list,
  renderItem,
  sectioned,
  ...page
}: TaskListProps & { sectioned?: boolean }) {
  const { t } = useTranslation('tasks');
  const { isResting, touch, drag } = useThumbRest();
  const [isAnchored, setAnchored] = useState(false);
  const rows = useHeldRows(list.data, isResting, ({ id }) => id);
  const sectionStarts = useSectionStarts(sectioned ? rows : undefined);

  const listedIds = useMemo(
    () => (rows === list.data ? undefined : new Set(list.data?.map(({ id }) => id))),
    [rows, list.data],
  );

  function renderRow(task: Task) {
    const section = sectionStarts.get(task.id);
    return (
      <Column gap="sm">
        {section && (
          <SectionLabel tone={sectionTones[section]}>{t(`sections.${section}`)}</SectionLabel>
        )}
        <HeldRow hasLeft={listedIds?.has(task.id) === false}>{renderItem(task)}</HeldRow>
      </Column>
    );
  }

  return (
    <RecordList
      {...page}
      list={{ ...list, data: rows }}
      renderItem={renderRow}
      listProps={{
        ...touch,
        ...drag,
        keyExtractor,
        maintainVisibleContentPosition: { disabled: !isAnchored },
        onScroll: ({ nativeEvent }) => setAnchored(nativeEvent.contentOffset.y > anchorFromOffset),
      }}
    />
  );
}
