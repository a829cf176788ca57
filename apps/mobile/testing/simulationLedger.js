import { expect } from 'vitest';

/** The parts of a record that users type, each as one text. An amount goes with its currency. */
function partsOf({ title, notes, note, clientName, text, amount, currency, rateToBase, lines }) {
  const parts = {
    ...{ title, notes, note, clientName, text },
    money: amount && currency && `${amount} ${currency} at ${rateToBase}`,
    lines: lines && `${lines[0].unitPrice} ${currency}`,
  };
  return Object.fromEntries(Object.entries(parts).filter(([, value]) => value));
}

/** Follows every typed value from its user to the server, and objects to whatever goes wrong. */
export function createLedger() {
  const typed = new Map();
  const known = new Map();
  const madeIds = [];
  const deletedIds = new Set();
  let appliedKeys = new Set();

  const knownTo = (client) => known.get(client) ?? known.set(client, new Set()).get(client);
  const learn = (client, record) =>
    Object.values(partsOf(record)).forEach((value) => knownTo(client).add(value));
  const settle = (record) =>
    Object.values(partsOf(record)).forEach(
      (value) => typed.has(value) && (typed.get(value).isSettled = true),
    );

  return {
    previewsChecked: 0,
    mended: 0,
    giveUp: settle,
    inOrderMade: (records) =>
      [...records].sort((a, b) => madeIds.indexOf(a.id) - madeIds.indexOf(b.id)),

    noteTyped(client, { kind, input, seen = {} }) {
      if (kind.startsWith('create')) madeIds.push(input.id);
      if (kind.startsWith('delete')) deletedIds.add(input.id);
      const recordId = input.taskId ?? input.id;
      for (const [part, value] of Object.entries(partsOf(input))) {
        // A user's later value may replace their own earlier one before either is sent.
        for (const earlier of typed.values()) {
          earlier.isSettled ||=
            earlier.client === client &&
            earlier.recordId === recordId &&
            earlier.part === part &&
            part !== 'text';
        }
        typed.set(value, { client, recordId, part, isSettled: false });
      }
      for (const record of [seen, input]) learn(client, record);
    },

    noteChoice(client, recordId, { theirs, mine, news }, kept) {
      const byOthers = (entry) => entry.recordId === recordId && entry.client !== client;
      const isExplained =
        this.wasRestored || news.includes('categoryId') || [...typed.values()].some(byOthers);
      expect(isExplained, "a conflict with one's own edits").toBe(true);
      learn(client, theirs);
      settle(Object.fromEntries(Object.entries(mine).filter(([name]) => !(name in kept))));
    },

    /** A call has changed a record from `before` to `after`. */
    noteApplied(client, { route, idempotencyKey }, before = {}, after = {}) {
      expect(appliedKeys, 'an edit was applied twice').not.toContain(idempotencyKey);
      appliedKeys.add(idempotencyKey);
      const [old, stored] = [partsOf(before), partsOf(after)];
      for (const [part, value] of Object.entries(old)) {
        const isLocked = route.endsWith('/send') && part === 'lines';
        if (stored[part] !== value || isLocked)
          expect(knownTo(client), `${route} passed over it unseen`).toContain(value);
      }
      for (const value of Object.values(stored))
        expect([...typed.keys()], 'nobody typed this').toContain(value);
      settle(after);
    },

    noteRestored() {
      appliedKeys = new Set();
      this.wasRestored = true;
    },

    /** The values that neither reached the server nor were given up by their user. */
    lost: (goneIds) =>
      [...typed]
        .filter(
          ([, { isSettled, recordId }]) =>
            !isSettled && !deletedIds.has(recordId) && !goneIds(recordId),
        )
        .map(([value]) => value),
  };
}
