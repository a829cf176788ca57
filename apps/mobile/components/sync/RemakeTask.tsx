import { can } from '@ttpm/domain/permissions';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useUserId } from '@/hooks/account/useAccount';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';
import { describeError } from '@/services/language/i18n';
import type { Command, Fields } from '@/services/queue/command';
import { discardEdit, queueEdit } from '@/services/queue/queue';
import { showToast } from '@/stores/toast';

/** Keeps what was written on a task that is out of reach, as a new task: the team's, or else one's own. */
export function RemakeTask({ command }: { command: Command }) {
  const { t } = useTranslation(['sync', 'tasks']);
  const [userId, workspace] = [useUserId(), use(WorkspaceContext)];
  const typed: Fields = { ...command.shown, ...command.base?.values, ...command.input };
  const [title, notes = ''] = [typed.title ?? typed.taskTitle, typed.text ?? typed.notes];
  if (typeof title !== 'string' || typeof notes !== 'string') return null;

  const isTeamTask = workspace?.kind === 'organization' && can(workspace.role, 'manageTasks');
  const workspaceId = isTeamTask ? workspace.id : userId;
  const input = { workspaceId, title, notes };
  async function remake() {
    const label = t('tasks:edits.create', input);
    await queueEdit(workspaceId, { kind: 'createTask', input: { ...input, id: newId() }, label });
    await discardEdit(command.id);
    showToast(t(isTeamTask ? 'remade' : 'remadePersonal', input));
  }
  return (
    <Button
      label={t(isTeamTask ? 'remake' : 'remakePersonal')}
      onPress={() => remake().catch((error) => showToast(describeError(error)))}
    />
  );
}
