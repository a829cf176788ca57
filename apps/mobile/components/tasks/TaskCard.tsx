import type { Task } from '@ttpm/domain/tasks/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Icon } from '@/components/ui/Icon';
import { Hairline, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { Deadline } from './Deadline';
import { SwipeToMove } from './SwipeToMove';
import { HighlightingCard, MoveButtons, PriorityBadge, StatusBadge } from './TaskParts';

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} size={14} />
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

interface SummaryProps {
  task: Task;
  assignee?: string;
  project: string | null;
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function Summary({ task, assignee, project, selected, ...touch }: SummaryProps) {
  const { t } = useTranslation('tasks');
  const repeat = task.repeat !== 'none' && t(`values.repeat.${task.repeat}`);
  return (
    <Touchable
      {...touch}
      role={selected === undefined ? 'link' : 'checkbox'}
      aria-checked={selected}
      style={{ gap: space.sm }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        {selected !== undefined && (
          <Icon
            name={selected ? 'check-square' : 'square'}
            size={22}
            tone={selected ? 'link' : 'secondary'}
          />
        )}
        <Text grow variant="cardTitle" numberOfLines={3}>
          {task.title}
        </Text>
        <PriorityBadge task={task} />
      </Row>
      {task.notes !== '' && (
        <Text tone="secondary" numberOfLines={2}>
          {task.notes}
        </Text>
      )}
      {Boolean(assignee || project || repeat) && (
        <Row wrap gap="md" style={{ rowGap: space.xs }}>
          {assignee ? <Detail icon="user" text={assignee} /> : null}
          {project ? <Detail icon="folder" text={project} /> : null}
          {repeat ? <Detail icon="repeat" text={repeat} /> : null}
        </Row>
      )}
      <Hairline />
      <Row spread wrap>
        <Deadline task={task} />
        <StatusBadge task={task} />
      </Row>
      <SyncMark recordId={task.id} />
    </Touchable>
  );
}

/** One of the user's own tasks, moved on with a tap or a swipe. */
export const OwnTaskCard = memo(function OwnTaskCard({ task }: { task: Task }) {
  const pages = usePages();
  return (
    <SwipeToMove task={task}>
      <HighlightingCard task={task} style={{ gap: space.md }}>
        <Summary
          task={task}
          project={task.projectName}
          onPress={() => pages.open(`tasks/${task.id}`)}
        />
        <MoveButtons task={task} />
      </HighlightingCard>
    </SwipeToMove>
  );
});

interface TeamProps {
  task: Task;
  showsProject: boolean;
  /** Absent unless tasks are being selected. */
  selected: boolean | undefined;
  onToggle: (id: string) => void;
}

/** Anybody's task, as a manager sees it. A long press starts selecting. */
export const TeamTaskCard = memo(function TeamTaskCard(props: TeamProps) {
  const { task, showsProject, selected, onToggle } = props;
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const toggle = () => onToggle(task.id);
  return (
    <HighlightingCard task={task}>
      <Summary
        task={task}
        assignee={task.assigneeName ?? t('unassigned')}
        project={showsProject ? task.projectName : null}
        selected={selected}
        onPress={selected === undefined ? () => pages.open(`tasks/${task.id}`) : toggle}
        onLongPress={toggle}
      />
    </HighlightingCard>
  );
});
