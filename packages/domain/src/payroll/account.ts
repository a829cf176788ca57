// How one processed month stands with one person, in one currency.
import Big from 'big.js';
import { roundMoney } from '../money/amounts';
import { lesserOf } from './pay';
import type { Cause } from './schemas';

/** A late fact, with the dates that it touched. Either is left out where it has no end on that side. */
export interface Change {
  cause: Cause;
  from?: string;
  to?: string;
}

export interface Account {
  currency: string;
  /** The shortfall when the month was last priced. */
  shortfall: string;
  /** The part of it that no run has carried and nobody has waived. */
  amount: string;
  changes: Change[];
  waived: string;
  waivedChanges: Change[];
}

export const emptyAccount = (currency: string): Account => ({
  currency,
  shortfall: '0',
  amount: '0',
  changes: [],
  waived: '0',
  waivedChanges: [],
});

const endsBefore = ({ to }: Change, { from }: Change) => Boolean(to && from && to < from);

/** Where their dates meet, a change of salary can undo another, and so can any change of days. */
const canUndo = (change: Change, earlier: Change[]) =>
  earlier.some(
    (each) =>
      (change.cause === 'salary') === (each.cause === 'salary') &&
      !endsBefore(change, each) &&
      !endsBefore(each, change),
  );

function withAmounts(account: Account, amount: Big, waived: Big): Account {
  return {
    ...account,
    amount: roundMoney(amount, account.currency),
    changes: amount.eq(0) ? [] : account.changes,
    waived: roundMoney(waived, account.currency),
    waivedChanges: waived.eq(0) ? [] : account.waivedChanges,
  };
}

/** How much of the waived amount a change undoes. If it can undo an open amount, that goes first. */
function waiverUndone(account: Account, moved: Big, change: Change): Big {
  const waived = new Big(account.waived);
  const undoesOpen = canUndo(change, account.changes) && moved.times(account.amount).lt(0);
  const rest = undoesOpen ? moved.plus(account.amount) : moved;
  const undoes =
    [moved, rest].every((each) => each.times(waived).lt(0)) &&
    canUndo(change, account.waivedChanges);
  return undoes ? lesserOf(rest.abs(), waived.abs()).times(waived.s) : new Big(0);
}

/** Undoing what HR waived moves no money, since none moved the first time. */
export function withShortfall(account: Account, shortfall: Big, change: Change): Account {
  const moved = shortfall.minus(account.shortfall);
  const undone = waiverUndone(account, moved, change);
  const opened = moved.plus(undone);
  const changes = opened.eq(0) ? account.changes : [...account.changes, change];
  const priced = { ...account, changes, shortfall: roundMoney(shortfall, account.currency) };
  return withAmounts(priced, opened.plus(account.amount), undone.neg().plus(account.waived));
}

/** Of a difference, the part that stays open and the part that was waived. The rest was carried. */
export interface Outcome {
  open: Big;
  waived: Big;
}

export function withOutcome(account: Account, { open, waived }: Outcome): Account {
  const waivedChanges = [...account.waivedChanges, ...(waived.eq(0) ? [] : account.changes)];
  return withAmounts({ ...account, waivedChanges }, open, waived.plus(account.waived));
}
