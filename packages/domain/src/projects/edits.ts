import {
  adds,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
} from '../editKind';
import type { Project } from './schemas';

const records = 'GET /projects';
const fields = editedFields<Project>({ types: { name: 'text', archived: 'flag' } });

export const projectEdits = {
  createProject: editKind({
    route: 'POST /projects',
    does: 'create',
    areas: ['projects'],
    records,
    fields,
  }),
  changeProject: editKind({
    route: 'PATCH /projects/:id',
    does: 'change',
    areas: ['projects'],
    records,
    fields,
  }),
  deleteProject: editKind({
    route: 'DELETE /projects/:id',
    does: 'delete',
    areas: ['projects'],
    records,
    fields,
  }),
};

export const projectEffects: Effects<typeof projectEdits, ById<Project>> = {
  createProject: adds(({ input, recordId, at }) => ({
    ...input,
    id: recordId,
    archived: false,
    total: 0,
    done: 0,
    inProgress: 0,
    overdue: 0,
    progress: 0,
    nextDueAt: null,
    peopleIds: [],
    peopleCount: 0,
    createdAt: at,
    version: 1,
  })),
  changeProject: copiesInput,
  deleteProject: removes,
};
