import type { Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { shareLink } from '@/services/device/share';
import { describeError } from '@/services/language/i18n';
import { linkTo } from '@/services/links/links';
import { showToast } from '@/stores/toast';
import { TaskEditor } from './TaskEditor';

const showFailure = (error: unknown) => showToast(describeError(error));

/** The task as a message that reads well without the app. */
function useTaskAsText({ title, assigneeName, dueAt, notes, steps }: Task): string {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  return [
    title,
    assigneeName && `${t('fields.assigneeId')}: ${assigneeName}`,
    dueAt && `${t('deadline')}: ${format.dateTime(dueAt)}`,
    notes,
    ...steps.map(({ text, doneAt }) => `${doneAt ? '☑' : '☐'} ${text}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Nudge, edit, share and archive, for whoever manages the task. */
export function ManagerActions({ task, onDeleted }: { task: Task; onDeleted: () => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const pages = usePages();
  const { employeeId } = useWorkspace();
  const { update } = useTaskEdits();
  const { nudge } = useTaskReports(task);
  const asText = useTaskAsText(task);
  const [editing, setEditing] = useState<Task>();
  const { title, archived, assigneeId } = task;
  const name = task.assigneeName ?? '';
  const isTeam = employeeId !== null;
  const canNudge =
    assigneeId !== null && assigneeId !== employeeId && !archived && !task.completedAt;

  async function share() {
    const outcome = await shareLink(asText, linkTo(pages.href(`tasks/${task.id}`)));
    if (outcome === 'copied') showToast(t('chase.copied'));
  }

  return (
    <>
      {canNudge && (
        <Button
          kind="outlined"
          icon="bell"
          label={t('chase.nudge')}
          onPress={() =>
            nudge().then(() => showToast(t('chase.nudged', { name, title })), showFailure)
          }
        />
      )}
      <Button icon="edit-3" label={t('common:edit')} onPress={() => setEditing(task)} />
      <Menu
        label={t('more', { title })}
        items={[
          isTeam && {
            icon: 'share-2',
            label: t('chase.share'),
            onPress: () => share().catch(showFailure),
          },
          (isTeam || archived) && {
            icon: 'archive',
            label: t(archived ? 'restore' : 'archive'),
            onPress: () => update(task, { archived: !archived }),
          },
        ]}
      />
      {editing && (
        <TaskEditor task={editing} onClose={() => setEditing(undefined)} onDeleted={onDeleted} />
      )}
    </>
  );
}
