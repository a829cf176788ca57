export async function stops(first) {
  const { employeeId } = await first('/attendance');
  return [
    ['directory', 'Add person'],
    ['directory/import'],
    [`directory/${employeeId}`, 'Edit', 'Change salary'],
    ['profile', 'Edit'],
  ];
}
