import { compareNames } from '@ttpm/domain/names';
import { projectEffects } from '@ttpm/domain/projects/edits';
import type { Project, ProjectFields } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const projects = {
  records: 'GET /projects',
  one: 'GET /projects/:id',
  scope: 'orgId',
  follows: ['projects', 'tasks'],
  order: compareNames,
  effects: projectEffects,
} satisfies Collection<'GET /projects'>;

/** Every project, archived ones included. Never loads for a role that may not see them. */
export const useProjects = () =>
  useRecords(projects, {}, { pageSize: 2000, enabled: useCan('manageProjects') });

export const useProject = (id: string) => useRecord(projects, id);

export const useProjectHistory = (id: string) =>
  useServer('GET /projects/:id/history', { id }, { follows: ['tasks', 'projects'] });

export function useProjectEdits() {
  const { t } = useTranslation('projects');
  const { id: orgId } = useWorkspace();
  const { queue, submit } = useEdits();
  return {
    /** Resolves to the new project's id. With `copyOf`, it starts with that project's tasks. */
    async create(fields: ProjectFields, copyOf?: string) {
      const id = newId();
      await submit({
        kind: 'createProject',
        input: { ...fields, ...(copyOf && { copyOf }), id, orgId },
        label: t('edits.create', { name: fields.name }),
      });
      return id;
    },
    change: (seen: Project, changes: Partial<ProjectFields>) =>
      submit({
        kind: 'changeProject',
        input: { ...changes, id: seen.id },
        seen,
        label: t('edits.change', { name: seen.name }),
      }),
    setArchived(seen: Project, archived: boolean) {
      const label = t(archived ? 'edits.archive' : 'edits.restore', { name: seen.name });
      return queue({ kind: 'changeProject', input: { id: seen.id, archived }, seen, label });
    },
    remove(seen: Project) {
      const label = t('edits.delete', { name: seen.name });
      return submit({ kind: 'deleteProject', input: { id: seen.id }, seen, label });
    },
  };
}
