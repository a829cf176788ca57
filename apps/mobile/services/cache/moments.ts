let latest = 0;

/**
 * The time, but always later than any moment given before. Whether a record arrived before a fetch
 * began decides which is shown, so a clock that is set back must not change the answer.
 */
export const nextMoment = () => (latest = Math.max(Date.now(), latest + 1));

/** Carries the order over a restart. */
export function resumeMomentsAfter(moment: number): void {
  latest = Math.max(latest, moment);
}
