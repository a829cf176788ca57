import { z } from 'zod';
import { id, requiredText } from '../fields';
import { showsNothing } from '../text';
import type { Tap } from './taps';

const maxSteps = 50;
export const maxStepLength = 200;

export const stepSchema = z.object({
  /** Unique within its task. A repeat's steps keep their ids. */
  id: z.string(),
  text: z.string(),
  doneAt: z.string().nullable(),
  /** The name of whoever ticked it; null in a personal workspace. */
  doneBy: z.string().nullable(),
  /** The tick reached the server noticeably later than it was made. */
  waited: z.boolean(),
  /** When it was last ticked or unticked. */
  changedAt: z.string().nullable(),
});
export type Step = z.infer<typeof stepSchema>;

function hasDistinctIds(steps: { id?: string }[]): boolean {
  const ids = steps.flatMap((step) => step.id ?? []);
  return new Set(ids).size === ids.length;
}

/** A task's whole list, in order. A step that keeps its id keeps its tick. */
export const newSteps = z
  .array(z.object({ id: id.optional(), text: requiredText(maxStepLength) }))
  .max(maxSteps)
  .refine(hasDistinctIds, 'malformed');
export type NewStep = z.infer<typeof newSteps>[number];

const unticked = { doneAt: null, doneBy: null, waited: false, changedAt: null };

/** The steps as they are after an edit. Give new ones their ids first. */
export function withTicksOf(before: Step[], edited: NewStep[]): Step[] {
  const known = new Map(before.map((step) => [step.id, step]));
  return edited.map(({ id = '', text }) => ({ ...unticked, ...known.get(id), id, text }));
}

export const withoutTicks = (steps: Step[]) => steps.map(({ id, text }) => ({ id, text }));

export const countTicked = (steps: Step[]) => steps.filter(({ doneAt }) => doneAt).length;

/** Of two people who tick one step, the first to reach the server is the one recorded. */
export function tickStep(step: Step, done: boolean, by: string | null, tap: Tap): Step {
  if (done === (step.doneAt !== null)) return step;
  const tick = done ? { doneAt: tap.at, doneBy: by, waited: tap.waited } : unticked;
  return { ...step, ...tick, changedAt: tap.at };
}

/** A bullet, a tick box or a number such as "1." or "٢)". "1.5 kg" and "-18°C" are no markers. */
const listMarker =
  /^\s*(?:[•◦▪☐☑✅✓✔]\ufe0f?|[-*–—]\s|\[[ x]?\]|\p{Nd}{1,2}\s?[.)-](?!\p{Nd}))\s*/iu;

/** One step for each line of pasted text, without the list's own bullets or numbers. */
export const readStepLines = (text: string) =>
  text
    .split(/[\r\n\u2028]/)
    .map((line) => line.replace(listMarker, '').trim())
    .filter((line) => !showsNothing(line));
