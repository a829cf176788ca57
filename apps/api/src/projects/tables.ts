import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';
import type { RoutineTables } from '../routines/tables';

type WorkedOut = 'overdue' | 'progress' | 'nextDueAt' | 'finishedLately';

/** `finished` counts that day's Dones. Unlike `done`, it stays when a task is archived or moved. */
export type StoredProjectDay = ProjectDay & { projectId: string; finished: number };

export interface ProjectTables extends RoutineTables {
  /** The counts follow every change to a task. `peopleIds` is a JSON array. */
  projects: Omit<Project, 'archived' | 'peopleIds' | WorkedOut> & {
    archived: number;
    peopleIds: string;
    /** Set while a deleted project's tasks are still being let go. Nobody sees it meanwhile. */
    deletedAt: string | null;
  };
  /** A row for each day on which the counts moved. */
  projectDays: StoredProjectDay;
  /** The tasks that a duplicated project has yet to copy, in their order. */
  tasksToCopy: {
    projectId: string;
    position: number;
    taskId: string;
    movedByDays: number;
    creatorId: string | null;
  };
}
