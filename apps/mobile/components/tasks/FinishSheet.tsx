import type { Task } from '@ttpm/domain/tasks/schemas';
import { countTicked } from '@ttpm/domain/tasks/steps';
import { lacksPhoto } from '@ttpm/domain/tasks/task';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/tasks/useDraft';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { useTask } from '@/hooks/tasks/useTasks';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ChosenPhotos, PhotoButtons } from './PhotoPicker';
import { StepRows } from './TaskSteps';

function Questions({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation('tasks');
  const { employeeId } = useWorkspace();
  const { finish } = useTaskEdits();
  const { addPhoto } = useTaskReports(task);
  const [{ photos }, changeDraft] = useDraft(`finish ${task.id}`);
  // A step that is ticked here stays in its place.
  const [askedIds] = useState(() => task.steps.flatMap(({ id, doneAt }) => (doneAt ? [] : id)));
  const openCount = task.steps.length - countTicked(task.steps);
  const needsPhoto = lacksPhoto(task, employeeId) && photos.length === 0;

  async function confirm() {
    const added = [];
    for (const photo of photos) {
      added.push(await addPhoto(photo));
      changeDraft((draft) => ({ photos: draft.photos.filter((other) => other !== photo) }));
    }
    await finish({ ...task, photos: [...task.photos, ...added] });
  }

  return (
    <ConfirmSheet
      title={t('finish.title', { title: task.title })}
      message={openCount > 0 ? t('steps.stillOpen', { count: openCount }) : undefined}
      confirmLabel={t(openCount > 0 ? 'finish.anyway' : 'finish.confirm')}
      disabled={needsPhoto}
      onConfirm={confirm}
      onClose={onClose}
    >
      {needsPhoto && <Note tone="warning" icon="camera" label={t('photos.neededToFinish')} />}
      {employeeId && (
        <>
          <ChosenPhotos photos={photos} onChange={changeDraft} />
          <Row wrap>
            <PhotoButtons labelled task={task} photos={photos} onChange={changeDraft} />
          </Row>
        </>
      )}
      <StepRows task={task} steps={task.steps.filter(({ id }) => askedIds.includes(id))} />
    </ConfirmSheet>
  );
}

/** Asks before a task is finished with steps open, and takes the photos that go with its Done. */
export function FinishSheet({ taskId, onClose }: { taskId: string; onClose: () => void }) {
  const { data: task } = useTask(taskId);
  const isOpenTask = task?.completedAt === null;
  // Someone else may finish it, or take it away, while the question is up.
  useEffect(() => void (isOpenTask || onClose()), [isOpenTask, onClose]);
  return isOpenTask && <Questions task={task} onClose={onClose} />;
}
