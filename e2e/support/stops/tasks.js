export async function stops(first) {
  const task = await first('/tasks');
  return [['my-tasks'], ['team-tasks', 'New task', 'Filters'], [`tasks/${task.id}`], ['workload']];
}
