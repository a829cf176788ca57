import type { Project } from '@ttpm/domain/projects/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { TeamTaskList } from '@/components/tasks/TeamTaskList';
import { Note } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { NotLoaded } from '@/components/ui/States';
import { useProject } from '@/hooks/projects/useProjects';
import { useTasks } from '@/hooks/tasks/useTasks';
import { AddToProject } from './AddToProject';
import { Board } from './Board';
import { ProjectEditor } from './ProjectEditor';
import { ProjectHistory } from './ProjectHistory';
import { ProjectSummary } from './ProjectSummary';

const views = ['list', 'board', 'history'] as const;

function OpenProject({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'tasks']);
  const params = useLocalSearchParams();
  const view = views.find((name) => name === params.view) ?? 'list';
  const list = useTasks({ projectId: project.id });
  const [editing, setEditing] = useState<{ project: Project; isCopy?: boolean }>();

  const page = {
    title: project.name,
    backTo: 'projects',
    action: (
      <Row gap="none">
        {view !== 'list' && <LiveMark />}
        <IconButton
          icon="copy"
          tone="link"
          label={t('duplicate.title')}
          onPress={() => setEditing({ project, isCopy: true })}
        />
        <IconButton
          icon="edit-3"
          tone="link"
          label={t('editProject')}
          onPress={() => setEditing({ project })}
        />
      </Row>
    ),
  };
  const overview = (
    <>
      {project.archived && <Note icon="archive" label={t('isArchived')} />}
      <ProjectSummary project={project} />
      <Segments
        label={t('tasks:view')}
        value={view}
        onChange={(name) => router.setParams({ view: name })}
        options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
      />
    </>
  );

  return (
    <Column gap="none" grow>
      {view === 'list' ? (
        <TeamTaskList {...page} list={list} empty={{ icon: 'list', message: t('emptyProject') }}>
          {overview}
          {!project.archived && <AddToProject projectId={project.id} />}
        </TeamTaskList>
      ) : (
        <Screen {...page}>
          {overview}
          {view === 'board' ? (
            <Board projectId={project.id} />
          ) : (
            <ProjectHistory project={project} />
          )}
        </Screen>
      )}
      {editing && <ProjectEditor {...editing} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}

export function ProjectScreen({ id }: { id: string }) {
  const { t } = useTranslation('tasks');
  const query = useProject(id);
  if (query.data) return <OpenProject project={query.data} />;
  return (
    <Screen title={t('fields.projectId')} backTo="projects">
      <NotLoaded {...query} />
    </Screen>
  );
}
