import { progressOf } from '@ttpm/domain/projects/progress';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { countTicked, type Step } from '@ttpm/domain/tasks/steps';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Item } from '@/components/ui/ListRow';
import { Bar } from '@/components/ui/Progress';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { useFormat } from '@/hooks/ui/useFormat';

/** High enough for both lines, so that a tick never moves the steps below it. */
const rowStyle = { minHeight: 52, paddingVertical: space.xs };

/** Steps to tick. The whole of each line is the target. */
export function StepRows({ task, steps = task.steps }: { task: Task; steps?: Step[] }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const { tick } = useTaskReports(task);
  const whoAndWhen = ({ doneAt, doneBy, waited }: Step) =>
    doneAt
      ? [doneBy, format.dateTime(doneAt), waited && t('sentLater')].filter(Boolean).join(' · ')
      : undefined;

  return (
    <Column gap="none">
      {steps.map((step) => (
        <Item
          key={step.id}
          role="checkbox"
          aria-checked={step.doneAt !== null}
          title={step.text}
          caption={whoAndWhen(step)}
          start={
            <Icon
              name={step.doneAt ? 'check-circle' : 'circle'}
              size={26}
              tone={step.doneAt ? 'good' : 'secondary'}
            />
          }
          style={rowStyle}
          onPress={() => tick(step, !step.doneAt)}
        />
      ))}
    </Column>
  );
}

export function TaskSteps({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const counts = { done: countTicked(task.steps), total: task.steps.length };
  if (counts.total === 0) return null;
  return (
    <>
      <Row spread>
        <SectionLabel>{t('fields.steps')}</SectionLabel>
        <Text variant="strong" aria-live="polite">
          {t('steps.progress', counts)}
        </Text>
      </Row>
      <Card>
        <Bar label={t('steps.progressName', counts)} tone="good" percent={progressOf(counts)} />
        <StepRows task={task} />
      </Card>
    </>
  );
}
