export const stops = () => [
  ['team-attendance/shifts', 'Add shift'],
  ['team-attendance/holidays', 'Add holiday'],
];
