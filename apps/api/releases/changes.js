// What an upgrade from 0.1.0 changes on purpose. Everything else must come through as it was.

/** Tables whose rows need not be there afterwards. */
export const replacedTables = [
  // The signing secret is replaced, and with it whatever it signed that lasts only minutes.
  'secrets',
  'signInCodes',
  'passkeyChallenges',
  // A backup falls due at once.
  'jobs',
];

/**
 * Answers that are now different. `path` matches the address, and `update` takes the released body
 * and returns today's. Say why beside each.
 */
export const changedAnswers = [];
