import type { Project } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import { ActivityEntry, ActivityFeed } from '@/components/tasks/ActivityFeed';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProjectHistory } from '@/hooks/projects/useProjects';
import { useActivity } from '@/hooks/tasks/useActivity';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ProgressChart } from './ProgressChart';

export function ProjectHistory({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const pages = usePages();
  const history = useProjectHistory(project.id);
  const feed = useActivity('projects', project.id);
  return (
    <>
      <SectionLabel>{t('chart.title')}</SectionLabel>
      <Card>
        <QueryView query={history}>
          {({ items }) => <ProgressChart project={project} days={items} />}
        </QueryView>
      </Card>
      <SectionLabel>{t('recentActivity')}</SectionLabel>
      <Card>
        <ActivityFeed
          feed={feed}
          renderEntry={(entry) => (
            <Touchable
              key={entry.id}
              role="link"
              onPress={() => pages.open(`tasks/${entry.taskId}`)}
            >
              <ActivityEntry showsTask entry={entry} />
            </Touchable>
          )}
        />
      </Card>
    </>
  );
}
