export const stops = () => [
  ['rota', 'Go to a week'],
  ['my-shifts'],
  ['team-attendance/shifts', 'Add shift'],
  ['team-attendance/holidays', 'Add holiday'],
];
