import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { byId, lists, simulatedClient } from '@/testing/simulatedClient';
import { createUsers } from '@/testing/simulatedUsers';
import { createLedger } from '@/testing/simulationLedger';
import { backUp } from '../../../api/src/backups/folder';
import { restore } from '../../../api/src/backups/restore';
import { openDatabase } from '../../../api/src/database/database';
import { readSettings } from '../../../api/src/settings';
import { startStandIn } from '../../../api/standIn/standIn';
import { createDice } from '../../../api/testing/dice';

const seeds = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 12) }, (_, seed) => seed);
const stepsPerPhase = 40;
const mishaps = [{ offline: true }, { losesReplies: true }, { unavailable: true }];
const exercised = { previewsChecked: 0, mended: 0 };

afterAll(() => expect(Math.min(...Object.values(exercised))).toBeGreaterThan(0));

/** A server on disk, so that it can be backed up and restored, with a company of three. */
async function createWorld() {
  const settings = readSettings({ DATA_DIR: mkdtempSync(join(tmpdir(), 'simulation-')) });
  const start = async () => startStandIn({ database: await openDatabase(settings) });
  let standIn = await start();
  onTestFinished(() => standIn.close().then(() => rmSync(settings.dataDir, { recursive: true })));
  const company = await standIn.company(['admin']);
  const { orgId } = company;
  let { owner } = company;
  const category = (name) => owner.post('/categories', { orgId, name, kind: 'expense' });
  const [open, archived] = [await category('Open'), await category('Archived')];
  await owner.patch(`/categories/${archived.id}`, { archived: true });

  return {
    orgId,
    people: [await standIn.signIn(owner.email), company.admin, await company.hire('admin')],
    categoryId: open.id,
    archivedId: archived.id,
    standIn: () => standIn,
    list: (kind) => owner.call(lists[kind].route, { [lists[kind].scope]: orgId, limit: 200 }),

    /** The record that a queued edit or a call is about, as the server holds it. */
    async read({ kind = '', route = kind, input }) {
      if (input.taskId) {
        const feed = await owner.list(`/tasks/${input.taskId}/activity?limit=200`).catch(() => []);
        return feed.find(({ id }) => id === input.id);
      }
      const path = `${/task|transaction|invoice/i.exec(route)[0].toLowerCase()}s`;
      const id = route.includes('payments') ? input.invoiceId : input.id;
      return owner.get(`/${path}/${id}`).catch(() => undefined);
    },

    backUp: () => backUp({ ...standIn.services, settings }, 'manual'),

    async restore(file) {
      await restore({ ...standIn.services, settings }, file, { force: true });
      await standIn.close();
      standIn = await start();
      owner = await standIn.signIn(owner.email);
    },
  };
}

test.each(seeds)(
  'three clients on a bad network lose, mix and double nothing: seed %i',
  async (seed) => {
    const dice = createDice(seed);
    const world = await createWorld();
    const ledger = createLedger();
    const users = createUsers(dice, world, ledger);
    const faults = () => world.standIn().faults;
    const objections = [];

    async function watch(client, call, send) {
      const before = await world.read(call);
      return send().finally(async () => {
        const after = await world.read(call);
        // The queue would take a throw for a refusal.
        try {
          if (JSON.stringify(before) !== JSON.stringify(after))
            ledger.noteApplied(client, call, before, after);
        } catch (objection) {
          objections.push(objection.message);
        }
      });
    }
    const clients = world.people.map((person) =>
      simulatedClient({
        baseUrl: () => world.standIn().url,
        person,
        orgId: world.orgId,
        now: () => dice.between(0, 100_000),
        watch,
      }),
    );
    for (const client of clients) await client.restart();

    const troubled = () => faults().script(() => dice.chance(0.25) && dice.pick(mishaps));
    const flush = (client) => client.queue.flush();

    async function decideInCalm(client) {
      faults().script();
      await users.decide(client, true);
      troubled();
    }

    /** The app dies at one of its next writes to storage, part-way through sending. */
    async function crash(client) {
      let writesLeft = dice.between(0, 3);
      client.storage.beforeWrite = () => {
        if (writesLeft-- <= 0) throw new Error('Killed');
      };
      await flush(client).catch(() => undefined);
      await client.restart();
    }

    const actions = [
      [2, (client) => users.create(client)],
      [16, users.change],
      [2, users.comment],
      [1, users.send],
      [2, users.pay],
      [1, users.remove],
      [9, flush],
      [8, (client) => client.refetch().catch(() => undefined)],
      [2, (client) => users.decide(client, false)],
      [4, decideInCalm],
      [3, crash],
      [1, () => faults().expireTokens()],
    ].flatMap(([weight, act]) => Array(weight).fill(act));

    async function play() {
      troubled();
      for (let step = 0; step < stepsPerPhase; step++) await dice.pick(actions)(dice.pick(clients));
    }

    await play();
    const backup = seed % 3 === 0 && (await world.backUp());
    await play();
    if (backup) {
      await world.restore(backup);
      ledger.noteRestored();
      for (const client of clients)
        await client.signInAgain(await world.standIn().signIn(client.person.email));
    }
    await play();

    faults().script();
    for (const client of clients) {
      for (let round = 0; client.commands.length > 0; round++) {
        expect(round, 'an edit is stranded').toBeLessThan(100);
        expect(await client.queue.flush()).toBeUndefined();
        await users.decide(client, true);
      }
    }

    const storedIds = new Set();
    for (const client of clients) await client.refetch();
    for (const kind of Object.keys(lists)) {
      const { items } = await world.list(kind);
      for (const { id } of items) storedIds.add(id);
      for (const client of clients) expect(client.shows(kind)).toEqual(items.sort(byId));
    }
    expect(objections).toEqual([]);
    expect(ledger.lost((id) => backup && !storedIds.has(id))).toEqual([]);
    expect(clients.some(({ isSignedOut }) => isSignedOut)).toBe(false);
    for (const name of Object.keys(exercised)) exercised[name] += ledger[name];
  },
);
