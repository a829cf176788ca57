import {
  adds,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
} from '../editKind';
import { routineEdits } from '../routines/edits';
import type { Project } from './schemas';

const records = 'GET /projects';
const fields = editedFields<Project>({
  types: { name: 'text', brief: 'longText', deadline: 'date', leadId: 'person', archived: 'flag' },
});

const recordEdits = {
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

export const projectEdits = { ...recordEdits, ...routineEdits };

export const projectEffects: Effects<typeof recordEdits, ById<Project>> = {
  createProject: adds(({ input, recordId, at }) => ({
    brief: '',
    deadline: null,
    leadId: null,
    ...input,
    id: recordId,
    archived: false,
    total: 0,
    done: 0,
    inProgress: 0,
    overdue: 0,
    progress: 0,
    finishedLately: 0,
    startedOn: null,
    nextDueAt: null,
    peopleIds: [],
    peopleCount: 0,
    createdAt: at,
    version: 1,
  })),
  changeProject: copiesInput,
  deleteProject: removes,
};
