import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { isRefused } from '@/services/queue/command';
import { conflictsIn, keptBy } from '@/services/queue/conflicts';
import { changesOf, valuesIn } from '@/services/queue/fields';
import { change, creation, deletion } from './parts';

const rates = { USD: '1', IQD: '0.00076' };
const date = '2027-01-05';

/**
 * What the users do. Every value that they type is unique, so `ledger` can follow its fate.
 * `world` holds the organization, its categories, and `read`, which gives a record as it is stored.
 */
export function createUsers(dice, world, ledger) {
  const { orgId } = world;
  let count = 1000;
  const word = () => `value ${count++}`;
  const amountIn = (currency) => `${count++}${currency === 'USD' ? '.00' : ''}`;
  const anyCurrency = () => dice.pick(Object.keys(rates));
  const money = (currency) => ({
    amount: amountIn(currency),
    currency,
    rateToBase: rates[currency],
  });
  const lines = (currency) => ({
    currency,
    lines: [{ description: 'Lunch', qty: 1, unitPrice: amountIn(currency) }],
  });
  const anyCategory = () => dice.pick([world.categoryId, world.categoryId, world.archivedId]);

  const fresh = {
    Task: () => ({ workspaceId: orgId, title: word() }),
    Transaction: () => ({
      orgId,
      date,
      type: 'expense',
      categoryId: anyCategory(),
      ...money(anyCurrency()),
    }),
    Invoice: () => ({
      orgId,
      clientName: word(),
      issueDate: date,
      dueDate: '2199-01-01',
      ...lines(anyCurrency()),
    }),
  };
  const edited = {
    Task: [
      () => ({ title: word() }),
      () => ({ notes: word() }),
      () => ({ title: word(), notes: word() }),
    ],
    Transaction: [
      () => ({ note: word() }),
      ({ currency }) => money(currency),
      () => money(anyCurrency()),
      () => ({ note: word(), categoryId: anyCategory() }),
    ],
    Invoice: [
      () => ({ clientName: word() }),
      ({ currency }) => lines(currency),
      () => lines(anyCurrency()),
    ],
  };

  async function add(client, edit) {
    ledger.noteTyped(client, edit);
    await client.queue.add(orgId, edit);
  }
  const create = (client, kind = dice.pick(Object.keys(fresh))) =>
    add(client, creation(kind, fresh[kind]()));
  const onRecord = (kinds, toEdit) => (client) => {
    const kind = dice.pick(kinds);
    // Keeping to the oldest records makes the users collide.
    const oldest = ledger
      .inOrderMade(client.shows(kind).filter(({ isPayment }) => !isPayment))
      .slice(0, 2);
    return oldest.length > 0 ? add(client, toEdit(dice.pick(oldest), kind)) : create(client, kind);
  };
  const anyKind = Object.keys(fresh);

  /** Makes a choice, and checks that what it previewed is what the server then holds. */
  async function choose(client, { command, conflict }, isCalm) {
    const choice = conflict.canKeepMine && dice.chance(0.6) ? 'mine' : 'theirs';
    const kept = keptBy(choice, conflict);
    ledger.noteChoice(client, command.recordId, conflict, kept);
    const others = client.commands.filter(
      ({ id, recordId }) => recordId === command.recordId && !conflict.commandIds.includes(id),
    );
    await client.queue.choose(command.id, choice, conflict);
    if (!isCalm || others.length > 0) return;
    await client.queue.flush();
    if (client.commands.some(({ recordId }) => recordId === command.recordId)) return;
    const stored = await world.read(command);
    if (choice === 'mine' && conflict.wholeRecord?.kind.startsWith('delete'))
      expect(stored).toBeUndefined();
    else expect(valuesIn(stored, command)).toMatchObject({ ...conflict.theirs, ...kept });
    ledger.previewsChecked++;
  }

  /** Settles one conflict or refusal, as its user would. */
  async function decide(client, isCalm) {
    if (isCalm) await client.queue.flush();
    const [stale] = conflictsIn(client.commands);
    if (stale) return choose(client, stale, isCalm);
    const refused = client.commands.find(isRefused);
    if (refused?.problem.code === 'category_archived') {
      ledger.mended++;
      return client.queue.retry(refused.id, { categoryId: world.categoryId });
    }
    if (!refused) return;
    expect(refused.problem.code).toMatch(
      /^(not_found|invoice_(not_)?sent|more_than_balance|dollar_rate_is_one|rate_needed)$/,
    );
    ledger.giveUp({ ...refused.input, ...changesOf(refused) });
    await client.queue.discard(refused.id);
  }

  return {
    decide,
    create,
    change: onRecord(anyKind, (seen, kind) => change(kind, seen, dice.pick(edited[kind])(seen))),
    remove: onRecord(anyKind, (seen, kind) => deletion(kind, seen)),
    send: onRecord(['Invoice'], (seen) => ({
      kind: 'sendInvoice',
      input: { id: seen.id },
      seen,
      label: '',
    })),
    comment: onRecord(['Task'], ({ id }) => ({
      kind: 'addComment',
      input: { taskId: id, id: randomUUID(), text: word() },
      label: '',
    })),
    pay: onRecord(['Invoice'], ({ id, currency }) => ({
      kind: 'recordPayment',
      input: { invoiceId: id, id: randomUUID(), date, amount: '1', rateToBase: rates[currency] },
      recordId: id,
      label: '',
    })),
  };
}
