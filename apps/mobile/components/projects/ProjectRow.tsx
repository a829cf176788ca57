import { forecastOf } from '@ttpm/domain/projects/forecast';
import type { Project } from '@ttpm/domain/projects/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Column, Row } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useColleagueNames } from '@/hooks/projects/useColleagueNames';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ForecastLine, ProjectCounts, ProjectRing } from './ProjectParts';

const ringSize = 44;

export const ProjectRow = memo(function ProjectRow({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const pages = usePages();
  return (
    <Touchable onPress={() => pages.open(`projects/${project.id}`)} style={styles.row}>
      <ProjectRing project={project} size={ringSize} />
      <Column gap="none" grow>
        <Row>
          <Text grow variant="strong" numberOfLines={1}>
            {project.name}
          </Text>
          {project.deadline && (
            <Text variant="caption" tone="secondary">
              {t('due', { date: format.date(project.deadline) })}
            </Text>
          )}
        </Row>
        <ProjectCounts project={project} />
        <ForecastLine project={project} />
        <SyncMark recordId={project.id} />
      </Column>
    </Touchable>
  );
});

export function useProjectColumns(): TableColumn<Project>[] {
  const { t } = useTranslation(['projects', 'common']);
  const format = useFormat();
  const names = useColleagueNames();
  const leadOf = ({ leadId }: Project) => (leadId && names.get(leadId)) ?? '';
  function finishOf(project: Project) {
    const forecast = forecastOf(project, format.today());
    return 'finishOn' in forecast ? forecast.finishOn : undefined;
  }
  return [
    {
      key: 'name',
      title: t('common:fields.name'),
      share: 3,
      sortValue: ({ name }) => name,
      cell: (project) => (
        <>
          <View style={styles.ringInTable}>
            <ProjectRing project={project} size={ringSize} />
          </View>
          <Text grow variant="strong" numberOfLines={2}>
            {project.name}
          </Text>
          <SyncMark recordId={project.id} />
        </>
      ),
    },
    {
      key: 'progress',
      title: t('chart.done'),
      share: 2,
      sortValue: ({ progress }) => progress,
      cell: (project) => <ProjectCounts project={project} />,
    },
    { key: 'lead', title: t('fields.leadId'), share: 2, sortValue: leadOf, cell: leadOf },
    {
      key: 'deadline',
      title: t('fields.deadline'),
      share: 1.2,
      sortValue: ({ deadline }) => deadline,
      cell: ({ deadline }) => deadline && format.date(deadline),
    },
    {
      key: 'forecast',
      title: t('forecast.title'),
      share: 3,
      sortValue: finishOf,
      cell: (project) => <ForecastLine project={project} />,
    },
  ];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  ringInTable: { paddingVertical: space.sm },
});
