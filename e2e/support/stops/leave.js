export const stops = () => [
  ['leave', 'Request leave'],
  ['leave-approvals', 'Enter for someone'],
];
