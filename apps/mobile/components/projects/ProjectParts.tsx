import type { Project } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useForecastWords } from './forecastWords';

interface Props {
  project: Project;
}

/** Green only when every task is done, since 199 of 200 also rounds to 100%. */
export function ProjectRing({ project, size }: Props & { size?: number }) {
  const { id, name, progress, done, total } = project;
  const { isRisky, tone } = useForecastWords()(project);
  const usualTone = done === total ? 'good' : 'link';
  // The key stops a recycled row from animating from another project's percentage.
  return (
    <Ring key={id} label={name} percent={progress} size={size} tone={isRisky ? tone : usualTone} />
  );
}

export function ProjectCounts({ project: { done, total, overdue } }: Props) {
  const { t } = useTranslation(['projects', 'tasks']);
  return (
    <Text tone="secondary">
      {total === 0 ? t('noTasks') : t('doneOf', { done, total })}
      {overdue > 0 && ' · '}
      {overdue > 0 && (
        <Text variant="strong" tone="danger">
          {t('tasks:overdueCount', { number: overdue })}
        </Text>
      )}
    </Text>
  );
}

/** An archived project is no longer being worked on, so it has no forecast. */
export function ForecastLine({ project }: Props) {
  const { sentence, tone, icon } = useForecastWords()(project);
  if (project.total === 0 || project.archived) return null;
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="label" tone={tone} style={{ flexShrink: 1 }}>
        {sentence}
      </Text>
    </Row>
  );
}
