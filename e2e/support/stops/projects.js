export async function stops(first) {
  const project = await first('/projects');
  return [
    ['projects', 'New project'],
    [`projects/${project.id}`, 'Duplicate project'],
    [`projects/${project.id}?view=board`],
    [`projects/${project.id}?view=history`],
  ];
}
