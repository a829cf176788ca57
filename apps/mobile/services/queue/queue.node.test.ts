import { beforeEach, describe, expect, test } from 'vitest';
import { change } from '@/testing/parts';
import { eventually, openPhone, standInForTests } from '@/testing/phone';

const standIn = await standInForTests();
const { faults } = standIn;
let orgId, owner, manager, phone;

const onServer = () => owner.list(`/tasks?workspaceId=${orgId}`);
const titlesOnServer = async () => (await onServer()).map(({ title }) => title).sort();
const problems = () => phone.unsent().map(({ problem }) => problem?.code);

async function existing(title) {
  const task = await owner.post('/tasks', { workspaceId: orgId, title });
  await eventually(phone.titles).toContain(title);
  return task;
}

async function reconnect() {
  faults.set({ offline: false, unavailable: false, losesReplies: false, forbidden: false });
  await phone.flushQueue();
}

beforeEach(async () => {
  ({ orgId, owner, manager } = await standIn.company(['manager']));
  phone = await openPhone(standIn, manager, orgId);
});

test("a create's reply is lost, the app restarts and replays: one task", async () => {
  faults.set({ losesReplies: true });
  await phone.add('Order paper');
  await eventually(titlesOnServer).toEqual(['Order paper']);
  phone = await phone.restart();
  expect(phone.unsent()).toHaveLength(1);
  expect(phone.titles()).toEqual(['Order paper']);

  await reconnect();
  expect(phone.unsent()).toEqual([]);
  expect(await titlesOnServer()).toEqual(['Order paper']);
});

test('an edit to a deleted task shows why, stops retrying, and holds nothing back', async () => {
  const [gone] = [await existing('A'), await existing('B')];
  faults.set({ offline: true });
  await phone.change('A', { notes: 'first' });
  await phone.change('B', { notes: 'kept' });
  await phone.change('A', { priority: 'high' });
  await owner.delete(`/tasks/${gone.id}`);

  await reconnect();
  expect(await onServer()).toMatchObject([{ title: 'B', notes: 'kept' }]);
  expect(problems()).toEqual(['not_found', 'not_found']);
  expect(phone.unsent()[0].input.notes).toBe('first');
  await phone.settle();
  expect(phone.titles()).toEqual(['B']);
  faults.calls.length = 0;
  await phone.flushQueue();
  expect(faults.calls).not.toContain(`PATCH /tasks/${gone.id}`);
});

test('two tasks made while the server answers 503 survive a refetch and upload by themselves', async () => {
  faults.script(({ method }) => ({ unavailable: method === 'POST' }));
  await phone.add('One');
  await phone.add('Two');
  await eventually(() => phone.useQueue.getState().holdUp?.status).toBe(503);
  await phone.queryClient.refetchQueries();
  expect(phone.titles()).toEqual(['One', 'Two']);

  faults.script();
  await eventually(titlesOnServer).toEqual(['One', 'Two']);
});

test("one's own consecutive edits never conflict, from the create onwards", async () => {
  faults.set({ offline: true });
  await phone.add('Draft');
  await phone.change('Draft', { title: '  Untrimmed  ' });
  await phone.change('  Untrimmed  ', { status: 'in_progress' });
  await phone.change('  Untrimmed  ', { title: 'Final', status: 'done' });
  await reconnect();
  expect(phone.unsent()).toEqual([]);
  expect(await onServer()).toMatchObject([{ title: 'Final', status: 'done', version: 4 }]);
});

test('a refused edit can be retried, and a discarded one leaves no trace', async () => {
  faults.set({ forbidden: true });
  await phone.add('Wanted');
  await phone.add('Unwanted');
  await eventually(problems).toEqual(['forbidden', 'forbidden']);
  await reconnect();
  const [wanted, unwanted] = phone.unsent();
  await phone.discardEdit(unwanted.id);
  await phone.retryEdit(wanted.id);
  expect(phone.titles()).toEqual(['Wanted']);
  expect(await titlesOnServer()).toEqual(['Wanted']);
});

test("a form's refusal goes back to the form, and not into the queue", async () => {
  await existing('A');
  const edit = change('Task', phone.task('A'), { title: ' ' });
  await expect(phone.submitEdit(orgId, edit)).rejects.toMatchObject({ problem: { status: 400 } });
  expect(phone.unsent()).toEqual([]);
});

describe('two saves from one version', () => {
  async function collide(theirs, ...mine) {
    const { id } = await existing('A');
    faults.set({ offline: true });
    for (const values of mine) await phone.change('A', values);
    await owner.patch(`/tasks/${id}`, { version: 1, ...theirs });
    await reconnect();
  }

  test('the second gets both versions, and "Keep mine" sends only its own fields', async () => {
    await collide({ notes: 'theirs', priority: 'low' }, { notes: 'mine' });
    expect(phone.unsent()).toMatchObject([
      { problem: { current: { notes: 'theirs', version: 2 } } },
    ]);
    await phone.keep('mine');
    expect(await onServer()).toMatchObject([{ notes: 'mine', priority: 'low', version: 3 }]);
  });

  test('"Keep theirs" leaves the server alone, and shows its copy', async () => {
    await collide({ notes: 'theirs' }, { notes: 'mine' });
    await phone.keep('theirs');
    await eventually(() => phone.task('A')).toMatchObject({ notes: 'theirs', version: 2 });
  });

  test('the same change on both sides asks nothing', async () => {
    await collide({ status: 'done' }, { status: 'done' });
    expect(phone.unsent()).toEqual([]);
  });

  test('one choice settles all the edits of a record', async () => {
    await collide({ notes: 'theirs' }, { priority: 'high' }, { status: 'done' }, { notes: 'mine' });
    expect(phone.conflicts()).toMatchObject([{ contested: ['notes'] }]);
    await phone.keep('mine');
    expect(await onServer()).toMatchObject([{ priority: 'high', status: 'done', notes: 'mine' }]);
    expect(problems()).toEqual([]);
  });

  test('an edit on top of an unconfirmed one does not overwrite what that one was hiding', async () => {
    const { id } = await existing('A');
    faults.set({ losesReplies: true });
    await phone.change('A', { notes: 'mine' });
    await eventually(onServer).toMatchObject([{ version: 2 }]);
    await owner.patch(`/tasks/${id}`, { version: 2, notes: 'theirs' });
    await eventually(() => phone.task('A')).toMatchObject({ notes: 'mine', version: 3 });
    await phone.change('A', { notes: 'mine again' });
    await reconnect();
    expect(problems()).toEqual(['stale_version']);
  });

  test("the stand-in's switch makes a real one", async () => {
    await existing('A');
    faults.set({ conflict: true });
    await phone.change('A', { status: 'done' });
    await eventually(problems).toEqual(['stale_version']);
  });
});

describe('storage', () => {
  const isCached = (key) => key.startsWith('cache/');

  test('when it is full, the cache makes way for an edit', async () => {
    await phone.storeCacheNow();
    faults.set({ offline: true });
    phone.storage.beforeWrite = (_key, value) => {
      if (value && [...phone.storage.entries.keys()].some(isCached)) throw new Error('Full');
    };
    await phone.add('Kept');
    phone = await phone.restart();
    expect(phone.titles()).toEqual(['Kept']);
  });

  test('an edit that cannot be stored is refused, and never shows as saved', async () => {
    phone.storage.beforeWrite = (key) => {
      if (!isCached(key)) throw new Error('Full');
    };
    await expect(phone.add('Lost')).rejects.toMatchObject({ problem: { code: 'storage_full' } });
    expect(phone.titles()).toEqual([]);
  });

  test('damaged entries and a later format stop nothing, and the later one is kept', async () => {
    const { id } = manager.user;
    const later = `queue/${id}/later`;
    phone.storage.entries.set(`cache/${id}/torn`, '{"key":[');
    phone.storage.entries.set(`queue/${id}/torn`, '{"format":1,"me');
    phone.storage.entries.set(later, '{"format":3}');
    phone = await phone.restart();
    await phone.add('Works');
    await eventually(titlesOnServer).toEqual(['Works']);
    expect(phone.storage.entries.has(later)).toBe(true);
  });
});
