import { compareNames } from '@ttpm/domain/names';
import { projectEffects } from '@ttpm/domain/projects/edits';
import type { Project } from '@ttpm/domain/projects/schemas';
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
    create: (name: string) =>
      submit({
        kind: 'createProject',
        input: { id: newId(), orgId, name },
        label: t('edits.create', { name }),
      }),
    rename: (seen: Project, name: string) =>
      submit({
        kind: 'changeProject',
        input: { id: seen.id, name },
        seen,
        label: t('edits.rename', { name }),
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
