import type { Task } from '@ttpm/domain/tasks/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Hairline, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { Deadline } from './Deadline';
import { SwipeToMove } from './SwipeToMove';
import {
  HighlightingCard,
  Mark,
  MoveButtons,
  PriorityBadge,
  StatusBadge,
  TaskMarks,
} from './TaskParts';

/** One of the user's own tasks, moved on with a tap or a swipe. */
export const OwnTaskCard = memo(function OwnTaskCard({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const { projectName, repeat, stuckReason } = task;
  return (
    <SwipeToMove task={task}>
      <HighlightingCard task={task} style={{ gap: space.md }}>
        <Touchable
          role="link"
          onPress={() => pages.open(`tasks/${task.id}`)}
          style={{ gap: space.sm }}
        >
          <Row style={{ alignItems: 'flex-start' }}>
            <Text grow variant="cardTitle" numberOfLines={3}>
              {task.title}
            </Text>
            <PriorityBadge task={task} />
          </Row>
          {stuckReason || task.notes ? (
            <Text tone={stuckReason ? 'warning' : 'secondary'} numberOfLines={2}>
              {stuckReason ?? task.notes}
            </Text>
          ) : null}
          <Row wrap gap="md" style={{ rowGap: space.xs }}>
            <TaskMarks task={task} />
            {projectName ? <Mark icon="folder" text={projectName} /> : null}
            {repeat !== 'none' && <Mark icon="repeat" text={t(`values.repeat.${repeat}`)} />}
          </Row>
          <Hairline />
          <Row spread wrap>
            <Deadline task={task} />
            <StatusBadge task={task} />
          </Row>
        </Touchable>
        <MoveButtons task={task} />
        <SyncMark recordId={task.id} />
      </HighlightingCard>
    </SwipeToMove>
  );
});
