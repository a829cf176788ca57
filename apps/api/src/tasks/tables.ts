import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';
import type { Activity, Task } from '@ttpm/domain/tasks/schemas';

/** What the server keeps about a task and never sends. */
export interface TaskLineage {
  creatorId: string | null;
  /** Set on a monthly task's successors; otherwise the day is that of `dueAt`. */
  repeatDay: number | null;
  /** Stays when the successor is deleted, so that a task never has a second one. */
  successorId: string | null;
}

export interface TaskTables {
  /** The counts follow every change to a task. `peopleIds` is a JSON array. */
  projects: Omit<Project, 'archived' | 'peopleIds' | 'overdue' | 'progress' | 'nextDueAt'> & {
    archived: number;
    peopleIds: string;
  };
  /** A row for each day on which the counts moved. */
  projectDays: ProjectDay & { projectId: string };
  tasks: Omit<Task, 'archived' | 'projectName' | 'assigneeName'> &
    TaskLineage & { archived: number; urgency: string; searchedText: string };
  /** `changes` is a JSON object. `position` orders entries, also within one millisecond. */
  taskActivity: Omit<Activity, 'changes' | 'taskTitle' | 'authorName'> & {
    projectId: string | null;
    changes: string;
    position: string;
  };
}
