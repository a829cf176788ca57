export async function stops(first) {
  const { employeeId } = await first('/attendance');
  return [['directory'], [`directory/${employeeId}`, 'Edit'], ['profile', 'Edit']];
}
