export const stops = () => [
  ['rota'],
  ['my-shifts'],
  ['team-attendance/shifts', 'Add shift'],
  ['team-attendance/holidays', 'Add holiday'],
];
