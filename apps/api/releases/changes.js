// What an upgrade from 0.1.0 changes on purpose. Everything else must come through as it was.

/** Each area lists its own in `changes/<area>.js`. */
const areas = Object.values(import.meta.glob('./changes/*.js', { eager: true }));

/** Tables whose rows need not be there afterwards. */
export const replacedTables = [
  // The signing secret is replaced, and with it whatever it signed that lasts only minutes.
  'secrets',
  'signInCodes',
  'passkeyChallenges',
  // A backup falls due at once.
  'jobs',
  ...areas.flatMap((area) => area.replacedTables ?? []),
];

/**
 * Answers that are now different. `path` matches the address, and `update` takes the released body
 * and returns today's. Say why beside each.
 */
export const changedAnswers = areas.flatMap((area) => area.changedAnswers ?? []);
