import { shortcutDeadline } from '@ttpm/domain/tasks/deadlines';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { lazy, Suspense, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { useOpenTasks, useTasks } from '@/hooks/tasks/useTasks';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { PersonalTaskRow } from './PersonalTaskRow';
import { QuickAdd } from './QuickAdd';
import { TaskList } from './TaskList';

// Loaded lazily, to keep the form libraries out of the first download.
const loadEditor = async () => ({ default: (await import('./TaskEditor')).TaskEditor });
const TaskEditor = lazy(loadEditor);

export function PersonalHome() {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const quickAdd = useRef<TextInput>(null);
  const [showsFinished, setShowsFinished] = useState(false);
  const [editing, setEditing] = useState<Task | 'new'>();
  const [unfinished, finished] = [useOpenTasks(), useTasks({ status: 'done' })];
  useEffect(() => void loadEditor().catch(() => undefined), []);

  const pages = usePages();
  // Steps are ticked on the task's own page.
  const open = useCallback(
    (task: Task) => (task.steps.length > 0 ? pages.open(`tasks/${task.id}`) : setEditing(task)),
    [pages],
  );

  const nothingOpen = {
    icon: 'check-square',
    message: t(finished.data?.length ? 'empty.allDone' : 'empty.first'),
    action: { label: t('addTask'), onPress: () => quickAdd.current?.focus() },
  } as const;

  function dueToday() {
    setShowsFinished(false);
    return { dueAt: shortcutDeadline('today', new Date().toISOString(), format.timeZone) };
  }

  return (
    <>
      <TaskList
        sectioned
        title={t('common:home.title')}
        subtitle={format.day(format.today())}
        action={
          <Button
            kind="tinted"
            icon="edit-3"
            label={t('newTask')}
            onPress={() => setEditing('new')}
          />
        }
        list={showsFinished ? finished : unfinished}
        empty={showsFinished ? { icon: 'check-circle', message: t('empty.finished') } : nothingOpen}
        renderItem={(task) => <PersonalTaskRow task={task} onOpen={open} />}
      >
        <QuickAdd ref={quickAdd} label={t('addForToday')} fields={dueToday} />
        <Chips
          label={t('fields.status')}
          value={showsFinished}
          onChange={setShowsFinished}
          options={[
            { value: false, label: t('open') },
            { value: true, label: t('finished') },
          ]}
        />
      </TaskList>
      {editing && (
        <Suspense>
          <TaskEditor
            task={editing === 'new' ? undefined : editing}
            onClose={() => setEditing(undefined)}
          />
        </Suspense>
      )}
    </>
  );
}
