import { leaders, signedIn } from '../callers';

export const expectations = (id) => [
  ['GET /backups/latest', leaders, { orgId: id.org }],
  ['GET /restores/latest', signedIn],
];
