export async function stops(first) {
  const routine = await first('/routines');
  return [
    ['routines', 'New routine'],
    [`routines/${routine.id}`, 'Edit routine'],
  ];
}
