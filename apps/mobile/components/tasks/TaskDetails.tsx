import type { Task } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTask } from '@/hooks/tasks/useTasks';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { askBeforeFinishing } from '@/stores/finishing';
import { Deadline } from './Deadline';
import { ManagerActions } from './ManagerActions';
import { StuckButton, StuckNote } from './Stuck';
import { TaskActivity } from './TaskActivity';
import { HighlightingCard, MoveButtons, StatusBadge } from './TaskParts';
import { TaskPhotos } from './TaskPhotos';
import { TaskSteps } from './TaskSteps';
import { useReminderText } from './useReminderText';

function TaskFacts({ task, isTeam }: { task: Task; isTeam: boolean }) {
  const { t } = useTranslation('tasks');
  const reminderText = useReminderText();
  const { assigneeName, projectName, priority, repeat, reminderMinutes, routineId } = task;
  const [pages, isManager] = [usePages(), useCan('manageProjects')];
  return (
    <Card>
      {isTeam && <Fact label={t('fields.assigneeId')} value={assigneeName ?? t('unassigned')} />}
      {projectName ? <Fact label={t('fields.projectId')} value={projectName} /> : null}
      <Fact
        label={t('fields.priority')}
        value={t(`values.priority.${priority}`)}
        tone={priority === 'high' ? 'danger' : undefined}
      />
      {repeat !== 'none' && (
        <Fact label={t('fields.repeat')} value={t(`values.repeat.${repeat}`)} />
      )}
      {reminderMinutes !== null && (
        <Fact label={t('fields.reminderMinutes')} value={reminderText(reminderMinutes)} />
      )}
      {routineId !== null && isManager && (
        <Line
          icon="repeat"
          title={t('openRoutine')}
          onPress={() => pages.open(`routines/${routineId}`)}
        />
      )}
    </Card>
  );
}

/** Everything about one task, under a heading that names it. */
export function TaskDetails({ task, onDeleted }: { task: Task; onDeleted: () => void }) {
  const { t } = useTranslation('tasks');
  const [isTeam, mayEdit] = [useCan('ownRecords'), useCan('manageTasks')];
  const isOpen = !task.completedAt && !task.archived;
  return (
    <>
      <Row wrap>
        <Row style={{ flexGrow: 1 }}>
          <LiveMark />
        </Row>
        {mayEdit && <ManagerActions task={task} onDeleted={onDeleted} />}
      </Row>
      <HighlightingCard task={task} style={{ gap: space.md }}>
        <Row spread wrap>
          <Deadline task={task} />
          <StatusBadge task={task} />
        </Row>
        {task.needsPhoto && isOpen && task.photos.length === 0 && (
          <Row>
            <Badge icon="camera" label={t('photos.needed')} />
          </Row>
        )}
        {task.notes !== '' && <Text selectable>{task.notes}</Text>}
        <StuckNote task={task} />
        <MoveButtons task={task} />
        {isTeam && isOpen && (
          <Row wrap>
            <StuckButton task={task} />
            <Button
              grow
              kind="outlined"
              icon="camera"
              label={t('finish.withPhoto')}
              onPress={() => askBeforeFinishing(task.id)}
            />
          </Row>
        )}
        <SyncMark recordId={task.id} />
      </HighlightingCard>
      <TaskSteps task={task} />
      {task.photos.length > 0 && (
        <>
          <SectionLabel>{t('photos.title')}</SectionLabel>
          <TaskPhotos task={task} />
        </>
      )}
      <TaskFacts task={task} isTeam={isTeam} />
      {isTeam && <TaskActivity task={task} />}
    </>
  );
}

/** A task beside the table that it was opened from. */
export function TaskAside({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const query = useTask(id);
  return (
    <>
      <Row>
        <Text grow role="heading" aria-level={2} variant="heading">
          {query.data?.title ?? t('task')}
        </Text>
        <IconButton icon="x" label={t('common:close')} onPress={onClose} />
      </Row>
      <QueryView query={query}>
        {(task) => <TaskDetails task={task} onDeleted={onClose} />}
      </QueryView>
    </>
  );
}
