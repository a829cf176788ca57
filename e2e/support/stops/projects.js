export async function stops(first) {
  const project = await first('/projects');
  return [['projects', 'New project'], [`projects/${project.id}`]];
}
