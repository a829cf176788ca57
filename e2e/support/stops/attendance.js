export async function stops(first) {
  const { employeeId, date } = await first('/attendance');
  return [
    ['attendance'],
    [`attendance/day/${date}`],
    ['team-attendance'],
    ['team-attendance/attention'],
    ['team-attendance/timesheet'],
    [`team-attendance/${employeeId}`],
    [`team-attendance/${employeeId}/${date}`, 'Correct this day'],
  ];
}
