import type { Page } from '@ttpm/domain/fields';
import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord, useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';

const projects: Collection<Project> = {
  path: '/projects',
  scope: 'orgId',
  areas: ['projects'],
  follows: ['projects', 'tasks'],
  compare: (a, b) => a.name.localeCompare(b.name),
  compares: ['name', 'archived'],
};

/** Every project, archived ones included. Never loads for a role that may not see them. */
export const useProjects = () =>
  useRecords(projects, {}, { pageSize: 2000, enabled: useCan('manageProjects') });

export const useProject = (id: string) => useRecord(projects, id);

export const useProjectHistory = (id: string) =>
  useServer<Page<ProjectDay>>({
    workspaceId: useWorkspace().id,
    path: `/projects/${id}/history`,
    follows: ['tasks', 'projects'],
  });

const edits = editsTo(projects);

const noTasksYet = {
  total: 0,
  done: 0,
  inProgress: 0,
  overdue: 0,
  progress: 0,
  nextDueAt: null,
  peopleIds: [],
  peopleCount: 0,
};

export function useProjectEdits() {
  const { t } = useTranslation('projects');
  const { id: orgId } = useWorkspace();
  const { queue, submit } = useEdits();
  return {
    create(name: string) {
      const createdAt = new Date().toISOString();
      const draft = { ...noTasksYet, orgId, name, archived: false, createdAt };
      return submit(edits.create(t('edits.create', { name }), { orgId, name }, draft));
    },
    rename: (project: Project, name: string) =>
      submit(edits.update(t('edits.rename', { name }), project, { name })),
    setArchived(project: Project, archived: boolean) {
      const label = t(archived ? 'edits.archive' : 'edits.restore', { name: project.name });
      return queue(edits.update(label, project, { archived }));
    },
    remove: (project: Project) =>
      submit(edits.remove(t('edits.delete', { name: project.name }), project)),
  };
}
