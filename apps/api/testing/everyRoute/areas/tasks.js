import { tinyPicture } from '../../pictures';
import { managers, members, self } from '../callers';

export const after = ['projects'];

export const marks = {
  personalTask: {
    text: (world) => `personal-${world} "وظيفة" \u2028 🙂`,
    readers: self,
    record: 'personalTask',
  },
  teamTask: {
    text: (world) => `team-task-${world}`,
    readers: [...managers, ...self],
    record: 'task',
  },
};

export async function addRows({ members: { employee, manager }, marks, ids }) {
  const personal = await employee.post('/tasks', {
    workspaceId: ids.user,
    title: marks.personalTask,
  });
  const assigned = { workspaceId: ids.org, projectId: ids.project, assigneeId: ids.employee };
  const task = await manager.post('/tasks', {
    ...assigned,
    title: marks.teamTask,
    steps: [{ text: marks.teamTask }],
  });
  const comment = await employee.post(`/tasks/${task.id}/comments`, { text: marks.teamTask });
  const { photos } = await employee.post(`/tasks/${task.id}/photos`, {
    upload: { base64: tinyPicture, thumbnail: tinyPicture },
  });
  return {
    personalTask: personal.id,
    task: task.id,
    comment: comment.id,
    step: task.steps[0].id,
    taskPhoto: photos[0].id,
  };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const placed = { assigneeId: id.employee, projectId: id.project };
  return [
    ['GET /tasks', members, { workspaceId: id.org }],
    ['GET /tasks', members, { workspaceId: id.org, ...placed }],
    ['GET /tasks', self, { workspaceId: id.user }],
    ['GET /task-count', members, { workspaceId: id.org, ...placed }],
    ['GET /task-count', self, { workspaceId: id.user }],
    ['POST /tasks', managers, { workspaceId: id.org, title: 'New', ...placed, dueAt: '2027-03-10T06:00:00Z', repeat: 'monthly', steps: [{ text: 'First' }], needsPhoto: true }],
    ['POST /tasks', self, { workspaceId: id.user, title: 'New' }],
    ['GET /tasks/{id}', [...managers, ...self], { id: id.task }],
    ['GET /tasks/{id}', self, { id: id.personalTask }],
    ['PATCH /tasks/{id}', managers, { id: id.task, version: 1, title: 'Renamed', ...placed, repeat: 'daily', status: 'done', steps: [{ id: id.step, text: 'First' }] }],
    ['PATCH /tasks/{id}', [...managers, ...self], { id: id.task, version: 1, status: 'done', photoId: id.taskPhoto, waitedMs: 0 }],
    ['PATCH /tasks/{id}', self, { id: id.personalTask, version: 1, status: 'done' }],
    // A stale version is answered with the record, so only its readers may get that far.
    ['PATCH /tasks/{id}', [...managers, ...self], { id: id.task, version: 9, status: 'done' }, 409],
    ['DELETE /tasks/{id}', managers, { id: id.task }],
    ['DELETE /tasks/{id}', self, { id: id.personalTask }],
    ['GET /tasks/{id}/activity', [...managers, ...self], { id: id.task }],
    ['POST /tasks/{taskId}/comments', [...managers, ...self], { taskId: id.task, text: 'Soon' }],
    ['DELETE /tasks/{taskId}/comments/{id}', self, { taskId: id.task, id: id.comment }],
    ['PUT /tasks/{taskId}/steps/{stepId}', [...managers, ...self], { taskId: id.task, stepId: id.step, done: true }],
    ['PUT /tasks/{taskId}/stuck', [...managers, ...self], { taskId: id.task, reason: 'No key' }],
    ['POST /tasks/{taskId}/nudge', managers, { taskId: id.task }],
    ['POST /tasks/{taskId}/photos', [...managers, ...self], { taskId: id.task, upload: { base64: tinyPicture } }],
    ['GET /tasks/{taskId}/photos/{id}', [...managers, ...self], { taskId: id.task, id: id.taskPhoto }],
    ['DELETE /tasks/{taskId}/photos/{id}', [...managers, ...self], { taskId: id.task, id: id.taskPhoto }],
    ['GET /workload', members, org],
  ];
}
