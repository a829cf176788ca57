// How one processed month stands with one person, in one currency.
import Big from 'big.js';
import { roundMoney } from '../money/amounts';
import { sharing, sumOf } from './pay';
import type { Cause } from './schemas';

/** A late fact, with the dates that it touched. Either is left out where it has no end on that side. */
export interface Change {
  cause: Cause;
  from?: string;
  to?: string;
}

/** A part of the shortfall, and the changes that brought it about. */
interface Part {
  amount: string;
  changes: Change[];
  isWaived: boolean;
}

export interface Account {
  currency: string;
  /** The shortfall when the month was last priced. */
  shortfall: string;
  /** The part of it that no run has carried and nobody has waived. */
  amount: string;
  changes: Change[];
  /** The parts that were carried or waived and have not been undone, newest first. */
  settled: Part[];
}

export const emptyAccount = (currency: string): Account => ({
  currency,
  shortfall: '0',
  amount: '0',
  changes: [],
  settled: [],
});

const endsBefore = ({ to }: Change, { from }: Change) => Boolean(to && from && to < from);

/** Where their dates meet, a change of salary can undo another, and so can any change of days. */
const canUndo = (change: Change, earlier: Change) =>
  (change.cause === 'salary') === (earlier.cause === 'salary') &&
  !endsBefore(change, earlier) &&
  !endsBefore(earlier, change);

/** How much a change looks like the undoing of a part, or 0 if it can't be. */
function likeness(change: Change, moved: Big, part: Part): number {
  if (moved.times(part.amount).gte(0)) return 0;
  const scores = part.changes
    .filter((earlier) => canUndo(change, earlier))
    .map((earlier) => {
      // Each sign outweighs all those after it.
      const signs = [
        earlier.cause === change.cause,
        Boolean(earlier.to) === Boolean(change.to),
        earlier.from === change.from,
        earlier.to === change.to,
        moved.neg().eq(part.amount),
      ];
      return signs.reduce((score, holds) => score * 2 + Number(holds), 1);
    });
  return Math.max(0, ...scores);
}

/** How much of each part a change undoes: the likest first, then the open one, then the newest. */
function undoneBy(change: Change, moved: Big, parts: Part[]): Map<Part, Big> {
  const ranked = parts
    .map((part) => ({ part, score: likeness(change, moved, part) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const take = sharing(moved.abs());
  return new Map(
    ranked.map(({ part }) => [part, take(new Big(part.amount).abs()).times(-moved.s)]),
  );
}

function withAmounts(account: Account, open: Big, settled: Part[]): Account {
  return {
    ...account,
    amount: roundMoney(open, account.currency),
    changes: open.eq(0) ? [] : account.changes,
    settled: settled.filter(({ amount }) => !new Big(amount).eq(0)),
  };
}

/** Undoing what HR waived moves no money, since none moved the first time. */
export function withShortfall(account: Account, shortfall: Big, change: Change): Account {
  const moved = shortfall.minus(account.shortfall);
  const open = { amount: account.amount, changes: account.changes, isWaived: false };
  const undone = undoneBy(change, moved, [open, ...account.settled]);
  const undoneOf = (part: Part) => undone.get(part) ?? new Big(0);
  const opened = moved.plus(
    sumOf(account.settled.filter(({ isWaived }) => isWaived).map(undoneOf)),
  );
  const settled = account.settled.map((part) => ({
    ...part,
    amount: new Big(part.amount).minus(undoneOf(part)).toFixed(),
  }));
  const changes = opened.eq(0) ? account.changes : [...account.changes, change];
  const priced = { ...account, changes, shortfall: roundMoney(shortfall, account.currency) };
  return withAmounts(priced, opened.plus(account.amount), settled);
}

/** Of a difference, the part that stays open and the part that was waived. The rest was carried. */
export interface Outcome {
  open: Big;
  waived: Big;
}

export function withOutcome(account: Account, { open, waived }: Outcome): Account {
  const { changes } = account;
  const carried = new Big(account.amount).minus(open).minus(waived);
  return withAmounts(account, open, [
    { amount: waived.toFixed(), changes, isWaived: true },
    { amount: carried.toFixed(), changes, isWaived: false },
    ...account.settled,
  ]);
}
