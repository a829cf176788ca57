import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { editsTo } from '@/hooks/data/collection';
import { taskCollection } from '@/testing/parts';
import { standInForTests } from '@/testing/phone';
import { simulatedClient } from '@/testing/simulatedClient';
import { createDice } from '../../../api/testing/dice';

vi.mock('@/services/device/ids', () => ({ newId: randomUUID }));

const seeds = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 20) }, (_, seed) => seed);
const stepsPerSeed = 80;
const mishaps = [{ offline: true }, { losesReplies: true }, { unavailable: true }];

const standIn = await standInForTests();
const { orgId, owner, admin, manager } = await standIn.company(['admin', 'manager']);
const edits = editsTo(taskCollection);

/** What the three users do. Every value that they type is unique, so the server's log tells its fate. */
function createPlay(dice, projectId) {
  const typed = new Map();
  const deletedIds = new Set();

  async function type(client, field, toEdit, task) {
    const value = `value ${typed.size}`;
    const edit = toEdit(value);
    const taskId = task?.id ?? edit.recordId;
    const { id: commandId } = await client.queue.add(orgId, edit);
    typed.set(value, { client, field, taskId, commandId, saw: [task?.[field]] });
  }

  /** Settles one refused edit, as its user would. */
  async function decide(client) {
    const { id, problem, recordId } = client.commands.find((command) => command.problem) ?? {};
    if (!problem) return;
    const entries = [...typed.values()];
    const entry = entries.find(({ commandId }) => commandId === id);
    if (problem.current) {
      const others = entries.filter(
        (other) => other.taskId === recordId && other.client !== client,
      );
      expect(others, "a conflict with one's own edits").not.toEqual([]);
      entry.saw.push(problem.current[entry.field]);
      if (dice.chance(0.7)) return client.queue.retry(id);
    } else expect(problem.code).toBe('not_found');
    if (entry) entry.isDiscarded = true;
    await client.queue.discard(id);
  }

  const create = (client) =>
    type(client, 'title', (title) =>
      taskCollection.create(edits, { workspaceId: orgId, projectId, title }),
    );
  const withTask = (act) => (client) => {
    const task = dice.pick(client.tasks().sort((a, b) => a.title.localeCompare(b.title)));
    return task ? act(client, task) : create(client);
  };
  const change = withTask((client, task) => {
    const field = dice.pick(['title', 'notes']);
    return type(client, field, (value) => edits.update('', task, { [field]: value }), task);
  });
  // With no id of its own, only its key keeps a comment from being added twice.
  const comment = withTask((client, task) => {
    const call = { method: 'POST', path: `/tasks/${task.id}/comments`, refersTo: [task.id] };
    return type(client, 'comment', (text) => ({ ...call, areas: [], body: { text } }), task);
  });
  const remove = withTask((client, task) => {
    deletedIds.add(task.id);
    return client.queue.add(orgId, edits.remove('', task));
  });
  const flush = (client) => client.queue.flush();
  const refetch = (client) => client.refetch().catch(() => undefined);

  /** The app dies at one of its next writes to storage, part-way through sending. */
  async function crash(client) {
    let writesLeft = dice.between(0, 3);
    client.storage.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('Killed');
    };
    await flush(client).catch(() => undefined);
    await client.restart();
  }

  const weighted = [
    [2, create],
    [12, change],
    [3, comment],
    [1, remove],
    [10, flush],
    [7, refetch],
    [5, decide],
    [3, crash],
    [1, () => standIn.faults.expireTokens()],
  ];
  const actions = weighted.flatMap(([weight, act]) => Array(weight).fill(act));
  return { typed, deletedIds, decide, step: (client) => dice.pick(actions)(client) };
}

/** Every value that reached a task, oldest first. Each must have replaced one that its user knew of. */
async function readLog(task, typed, firstTitle) {
  const entries = (await owner.list(`/tasks/${task.id}/activity?limit=200`)).reverse();
  const held = { title: firstTitle, notes: '' };
  const values = [firstTitle];
  for (const { kind, text, changes } of entries) {
    if (kind === 'comment') values.push(text);
    if (kind !== 'changed') continue;
    for (const [field, value] of Object.entries(changes)) {
      const { saw, client } = typed.get(value);
      const wasKnown = saw.includes(held[field]) || typed.get(held[field])?.client === client;
      expect(wasKnown, `${value} overwrote ${held[field]} unseen`).toBe(true);
      values.push((held[field] = value));
    }
  }
  expect(task).toMatchObject(held);
  return values;
}

test.each(seeds)(
  'three clients on a bad network lose and double nothing: seed %i',
  async (seed) => {
    const dice = createDice(seed);
    const { id: projectId } = await owner.post('/projects', { orgId, name: `Seed ${seed}` });
    const params = { workspaceId: orgId, projectId, limit: 200 };
    const wanderingClock = () => dice.between(0, 100_000);
    const clients = [owner, admin, manager].map((person) =>
      simulatedClient(standIn.url, person, params, wanderingClock),
    );
    const { typed, deletedIds, decide, step } = createPlay(dice, projectId);
    for (const client of clients) await client.restart();

    standIn.faults.script(() => dice.chance(0.25) && dice.pick(mishaps));
    for (let count = 0; count < stepsPerSeed; count++) await step(dice.pick(clients));

    standIn.faults.script();
    for (const client of clients) {
      while (client.commands.length > 0) {
        expect(await client.queue.flush()).toBeUndefined();
        await decide(client);
      }
    }

    const tasks = await owner.list(`/tasks?${new URLSearchParams(params)}`);
    for (const client of clients) {
      await client.refetch();
      expect(client.tasks()).toEqual(tasks);
      expect(client.isSignedOut).toBe(false);
    }
    const kept = [...typed].filter(([, edit]) => !edit.isDiscarded && !deletedIds.has(edit.taskId));
    const applied = [];
    for (const task of tasks) {
      const [firstTitle] = [...typed].find(([, { taskId }]) => taskId === task.id);
      applied.push(...(await readLog(task, typed, firstTitle)));
    }
    expect(applied.sort()).toEqual(kept.map(([value]) => value).sort());
  },
);
