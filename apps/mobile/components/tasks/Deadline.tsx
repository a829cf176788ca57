import { countdown, pressureOf } from '@ttpm/domain/tasks/deadlines';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMinute } from '@/hooks/tasks/useTasks';
import { useFormat } from '@/hooks/ui/useFormat';

const tones = { overdue: 'danger', soon: 'warning', calm: 'secondary' } as const;

interface Props {
  task: Pick<Task, 'status' | 'dueAt' | 'completedAt'>;
  /** Only the countdown, for a narrow card. */
  brief?: boolean;
}

/** Has its own timer, so that only this line redraws each minute. */
export function Deadline({ task, brief }: Props) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const now = useMinute();
  const { dueAt, completedAt } = task;
  const pressure = pressureOf(task, now);

  function inWords() {
    if (completedAt) return t('finishedAt', { time: format.dateTime(completedAt) });
    if (!dueAt) return t('noDeadline');
    const { unit, count } = countdown(dueAt, now);
    const span = t(`spans.${unit}`, { count });
    const left = t(pressure === 'overdue' ? 'overdueBy' : 'dueIn', { span });
    return brief ? left : `${left} · ${format.dateTime(dueAt)}`;
  }

  const tone = tones[pressure];
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      {!brief && (
        <Icon name={pressure === 'overdue' ? 'alert-circle' : 'clock'} size={14} tone={tone} />
      )}
      <Text variant={pressure === 'calm' ? 'caption' : 'label'} tone={tone}>
        {inWords()}
      </Text>
    </Row>
  );
}
