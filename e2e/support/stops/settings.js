export const stops = () => [
  ['settings', 'Edit organization'],
  ['settings/members', 'Invite'],
];
