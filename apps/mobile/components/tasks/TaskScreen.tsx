import type { Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Card';
import { Hairline, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useTask } from '@/hooks/tasks/useTasks';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { Deadline } from './Deadline';
import { TaskActivity } from './TaskActivity';
import { TaskEditor } from './TaskEditor';
import { HighlightingCard, MoveButtons, StatusBadge } from './TaskParts';
import { useReminderText } from './useReminderText';

function TaskFacts({ task, isTeam }: { task: Task; isTeam: boolean }) {
  const { t } = useTranslation('tasks');
  const reminderText = useReminderText();
  const { notes, assigneeName, projectName, priority, repeat, reminderMinutes } = task;
  return (
    <HighlightingCard task={task} style={{ gap: space.md }}>
      <Row spread wrap>
        <Deadline task={task} />
        <StatusBadge task={task} />
      </Row>
      <SyncMark recordId={task.id} />
      {notes !== '' && <Text selectable>{notes}</Text>}
      <MoveButtons task={task} />
      <Hairline />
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
    </HighlightingCard>
  );
}

export function TaskScreen({ id }: { id: string }) {
  const { t } = useTranslation(['tasks', 'common']);
  const pages = usePages();
  const query = useTask(id);
  const { update } = useTaskEdits();
  const [isTeam, mayEdit] = [useCan('ownRecords'), useCan('manageTasks')];
  const [editing, setEditing] = useState<Task>();
  const teamList = mayEdit ? 'team-tasks' : 'my-tasks';
  const list = isTeam ? teamList : '';

  return (
    <Screen title={query.data?.title ?? t('task')} backTo={list}>
      <QueryView query={query}>
        {(task) => (
          <>
            <Row wrap>
              <Row style={{ flexGrow: 1 }}>
                <LiveMark />
              </Row>
              {mayEdit && (isTeam || task.archived) && (
                <Button
                  kind="outlined"
                  icon="archive"
                  label={t(task.archived ? 'restore' : 'archive')}
                  onPress={() => update(task, { archived: !task.archived })}
                />
              )}
              {mayEdit && (
                <Button icon="edit-3" label={t('common:edit')} onPress={() => setEditing(task)} />
              )}
            </Row>
            <TaskFacts task={task} isTeam={isTeam} />
            {isTeam && <TaskActivity task={task} />}
          </>
        )}
      </QueryView>
      {editing && (
        <TaskEditor
          task={editing}
          onClose={() => setEditing(undefined)}
          onDeleted={() => pages.back(list)}
        />
      )}
    </Screen>
  );
}
