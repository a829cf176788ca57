/** Doubles from half a second to 30, with jitter so that an office's phones don't return as one. */
export function backoffMs(failures: number): number {
  return Math.min(30_000, 250 * 2 ** failures) * (0.5 + Math.random() / 2);
}
