import type { Task } from '@ttpm/domain/tasks/schemas';
import type { Step } from '@ttpm/domain/tasks/steps';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/useAccount';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ApiError } from '@/services/api/ApiError';
import { tapFeedback } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { photoStore } from '@/services/device/photoStore';
import type { WaitingPhoto } from '@/services/device/photoTypes';
import { queueEdit } from '@/services/queue/queue';

const noRoom = new ApiError({ status: 507, code: 'storage_full', message: 'Storage is full.' });

/** What can be added to a task without editing it. None of these ever conflicts. */
export function useTaskReports({ id: taskId, title }: Task) {
  const { t } = useTranslation('tasks');
  const { id: userId, name } = useAccount();
  const { id: workspaceId, employeeId } = useWorkspace();
  const { queue, submit } = useEdits();

  return {
    tick(step: Step, done: boolean) {
      tapFeedback();
      return queue({
        kind: 'tickStep',
        input: { taskId, stepId: step.id, done },
        recordId: step.id,
        shown: { steps: [{ ...step, doneBy: employeeId && name }] },
        label: t(done ? 'edits.tick' : 'edits.untick', { title, step: step.text }),
      });
    },

    setStuck: (reason: string | null) =>
      submit({
        kind: 'setStuck',
        input: { taskId, reason },
        recordId: `${taskId} stuck`,
        label: t(reason ? 'edits.stuck' : 'edits.unstuck', { title }),
      }),

    nudge: () =>
      submit({
        kind: 'nudgeTask',
        input: { taskId },
        recordId: `${taskId} nudge`,
        label: t('edits.nudge', { title }),
      }),

    /** Resolves once the photo is safe on the device, and throws if there is no room for it. */
    async addPhoto(photo: WaitingPhoto): Promise<Task['photos'][number]> {
      const added = { id: newId(), authorId: employeeId ?? '' };
      await photoStore.write(userId, added.id, photo).catch(() => Promise.reject(noRoom));
      await queueEdit(workspaceId, {
        kind: 'addTaskPhoto',
        input: { taskId, id: added.id },
        shown: { photos: [added] },
        label: t('edits.photo', { title }),
      }).catch(async (error) => {
        await photoStore.remove(userId, added.id);
        throw error;
      });
      return added;
    },

    deletePhoto: (id: string) =>
      submit({
        kind: 'deleteTaskPhoto',
        input: { taskId, id },
        label: t('edits.deletePhoto', { title }),
      }),
  };
}
