import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import type { Generated } from 'kysely';
import type { ProjectTables } from '../projects/tables';

/** What the server keeps about a task and never sends. */
export interface TaskLineage {
  creatorId: string | null;
  /** When the status last changed; null if it never has. */
  statusAt: string | null;
  /** When it last moved its project's counts; null if only its creation did. */
  countedAt: string | null;
  /** The bell has said that its present deadline passed. */
  overdueTold: boolean;
}

type Flag = 'archived' | 'needsPhoto' | 'overdueTold';
type JsonList = 'steps' | 'photos';

/** A task with its names, as the database gives it. */
export type TaskRow = Omit<Task & TaskLineage, Flag | JsonList> &
  Record<Flag, number> &
  Record<JsonList, string>;

export interface TaskTables extends ProjectTables {
  tasks: Omit<TaskRow, 'projectName' | 'assigneeName'> & { urgency: string; searchedText: string };
  /** `size` is that of both pictures, in bytes. */
  taskPhotos: {
    id: string;
    taskId: string;
    workspaceId: string;
    size: number;
    thumbnail: Buffer | null;
    bytes: Buffer;
  };
  /** `changes` is a JSON object. `position` orders entries, also within one millisecond. */
  taskActivity: Omit<Activity, 'changes' | 'taskTitle' | 'authorName' | 'waited'> & {
    waited: Generated<number>;
    projectId: string | null;
    changes: string;
    position: string;
  };
}
