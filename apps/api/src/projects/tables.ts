import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';

export interface ProjectTables {
  /** The counts follow every change to a task. `peopleIds` is a JSON array. */
  projects: Omit<Project, 'archived' | 'peopleIds' | 'overdue' | 'progress' | 'nextDueAt'> & {
    archived: number;
    peopleIds: string;
  };
  /** A row for each day on which the counts moved. */
  projectDays: ProjectDay & { projectId: string };
}
