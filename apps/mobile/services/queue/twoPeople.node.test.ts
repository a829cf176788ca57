// What becomes of offline edits when somebody else has touched the same records meanwhile.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { change, creation, deletion, taskSource } from '@/testing/parts';
import { eventually, openPhone, standInForTests } from '@/testing/phone';
import { HttpError } from '../../../api/src/http/errors';

const standIn = await standInForTests();
const { faults } = standIn;
let orgId, owner, admin, employee, phone;

const problems = () => phone.unsent().flatMap(({ problem }) => problem?.code ?? []);
const stored = () => [...phone.storage.entries].filter(([key]) => key.startsWith('queue/')).join();
const newTask = (fields) => owner.post('/tasks', { workspaceId: orgId, title: 'Count', ...fields });
const commentOn = ({ id: taskId }, text) => ({
  kind: 'addComment',
  input: { taskId, id: randomUUID(), text },
  label: '',
});
const commentsOn = async ({ id }) =>
  (await owner.list(`/tasks/${id}/activity`)).flatMap(({ text }) => text || []);

async function edit(path, changes) {
  const { version } = await owner.get(path);
  return owner.patch(path, { ...changes, version });
}

/** Queues edits with no connection, lets others act, and reconnects. */
async function offline(edits, meanwhile = () => undefined) {
  faults.set({ offline: true });
  for (const each of edits) await phone.queue(each);
  await meanwhile();
  faults.set({ offline: false });
  await phone.flushQueue();
}

beforeEach(async () => {
  ({ orgId, owner, admin, employee } = await standIn.company(['admin', 'employee']));
  phone = await openPhone(standIn, admin, orgId);
});

describe('money', () => {
  const dinars = { amount: '131000', currency: 'IQD', rateToBase: '0.000763358779' };
  const dollars = { amount: '100.00', currency: 'USD', rateToBase: '1' };
  const newCategory = (name) => owner.post('/categories', { orgId, name, kind: 'expense' });
  const expense = ({ id }) => ({
    orgId,
    date: '2027-01-05',
    type: 'expense',
    categoryId: id,
    ...dinars,
  });
  const line = (unitPrice) => [{ description: 'Lunch', qty: 1, unitPrice }];
  const newInvoice = () =>
    owner.post('/invoices', {
      orgId,
      clientName: 'Client',
      currency: 'IQD',
      issueDate: '2027-01-05',
      dueDate: '2199-01-05',
      lines: line('131000'),
    });

  test.each([
    ['mine', { ...dinars, amount: '140000' }],
    ['theirs', dollars],
  ])('an amount, its currency and its rate are kept whole: keep %s', async (choice, kept) => {
    const seen = await owner.post('/transactions', expense(await newCategory('Gas')));
    const path = `/transactions/${seen.id}`;
    await offline([change('Transaction', seen, { amount: '140000', note: 'Refill' })], () =>
      edit(path, dollars),
    );
    expect(phone.conflicts()).toMatchObject([
      { mine: { ...dinars, amount: '140000' }, theirs: dollars },
    ]);
    await phone.keep(choice);
    expect(await owner.get(path)).toMatchObject({ ...kept, note: 'Refill' });
  });

  test("a draft invoice's lines keep their currency", async () => {
    const seen = await newInvoice();
    const path = `/invoices/${seen.id}`;
    await offline([change('Invoice', seen, { lines: line('140000') })], () =>
      edit(path, { currency: 'USD', lines: line('100') }),
    );
    await phone.keep('mine');
    expect(await owner.get(path)).toMatchObject({ currency: 'IQD', total: '140000' });
  });

  test("a colleague's payment is no conflict with an edit to the client's phone", async () => {
    const seen = await owner.post(`/invoices/${(await newInvoice()).id}/send`);
    const payment = { amount: '1000', date: '2027-01-05', rateToBase: dinars.rateToBase };
    await offline([change('Invoice', seen, { clientPhone: '07701234567' })], () =>
      owner.post(`/invoices/${seen.id}/payments`, payment),
    );
    expect(phone.unsent()).toEqual([]);
    expect(await owner.get(`/invoices/${seen.id}`)).toMatchObject({
      clientPhone: '07701234567',
      paid: '1000',
    });
  });

  test.each(['in its form', 'in the list of unsent changes', 'before reconnecting'])(
    'an expense in a category that was archived saves once it is mended %s',
    async (where) => {
      const [archived, other] = [await newCategory('Old'), await newCategory('New')];
      const create = creation('Transaction', expense(archived));
      const mending = change(
        'Transaction',
        { ...create.input, version: 1 },
        { categoryId: other.id },
      );
      const isEarly = where === 'before reconnecting';
      await offline(isEarly ? [create, mending] : [create], () =>
        owner.patch(`/categories/${archived.id}`, { archived: true }),
      );
      expect(problems()).toEqual(isEarly ? [] : ['category_archived']);
      if (where === 'in its form') await phone.submitEdit(orgId, mending);
      else if (!isEarly) await phone.mendEdit(phone.unsent()[0].id, { categoryId: other.id });
      expect(phone.unsent()).toEqual([]);
      expect(await owner.list(`/transactions?orgId=${orgId}`)).toMatchObject([
        { categoryId: other.id },
      ]);
    },
  );

  test("an employee's unsent edit and its conflict hold no salary that the edit does not change", async () => {
    const path = `/employees/${employee.employeeId}`;
    const seen = await edit(path, { baseSalary: '987.65', salaryCurrency: 'USD' });
    await offline([change('Employee', seen, { jobTitle: 'Cook' })], () =>
      edit(path, { jobTitle: 'Waiter', baseSalary: '876.54' }),
    );
    expect(problems()).toEqual(['stale_version']);
    expect(stored()).not.toMatch(/987\.65|876\.54|@/);
    await phone.keep('mine');
    expect(await owner.get(path)).toMatchObject({ jobTitle: 'Cook', baseSalary: '876.54' });
  });

  test('an edit of one leave balance leaves the other to whoever changed it', async () => {
    const path = `/employees/${employee.employeeId}`;
    const seen = await edit(path, { leaveBalances: { vacation: 10, sick: 5 } });
    await offline([change('Employee', seen, { leaveBalances: { vacation: 12, sick: 5 } })], () =>
      edit(path, { leaveBalances: { sick: 3 } }),
    );
    await phone.keep('mine');
    expect((await owner.get(path)).leaveBalances).toEqual({ vacation: 12, sick: 3 });
  });
});

describe('tasks', () => {
  test('a comment passes a conflict, and Keep both brings the Done', async () => {
    const seen = await newTask({ assigneeId: employee.employeeId });
    const path = `/tasks/${seen.id}`;
    phone = await openPhone(standIn, employee, orgId);
    await offline([change('Task', seen, { status: 'done' }), commentOn(seen, 'All counted')], () =>
      edit(path, { priority: 'high' }),
    );
    expect(await commentsOn(seen)).toEqual(['All counted']);
    expect(phone.task('Count').status).toBe('done');
    const [conflict] = phone.conflicts();
    expect([conflict.mine, conflict.news]).toEqual([{ status: 'done' }, ['priority']]);
    expect(phone.isUncontested(conflict)).toBe(true);
    await eventually(() => phone.useQueue.getState().isReviewing).toBe(true);
    await phone.keep('mine');
    expect(await owner.get(path)).toMatchObject({ status: 'done', priority: 'high' });
  });

  test.each([
    ['mine', 'mine 2'],
    ['theirs', 'theirs 2'],
  ])(
    'two saves on each side make one choice, between the latest: keep %s',
    async (choice, notes) => {
      const seen = await newTask();
      const path = `/tasks/${seen.id}`;
      const first = { notes: 'mine 1', priority: 'low' };
      await offline(
        [change('Task', seen, first), change('Task', { ...seen, ...first }, { notes: 'mine 2' })],
        () => edit(path, { notes: 'theirs 1' }),
      );
      await phone.settle();
      await edit(path, { notes: 'theirs 2' });
      await eventually(phone.conflicts).toMatchObject([
        { mine: { notes: 'mine 2' }, theirs: { notes: 'theirs 2' } },
      ]);
      await phone.keep(choice);
      expect(phone.unsent()).toEqual([]);
      expect(await owner.get(path)).toMatchObject({ notes, priority: 'low' });
    },
  );

  test('Keep mine starts a task that somebody else has finished', async () => {
    const seen = await newTask();
    await offline([change('Task', seen, { status: 'in_progress' })], () =>
      edit(`/tasks/${seen.id}`, { status: 'done' }),
    );
    await phone.keep('mine');
    expect(phone.unsent()).toEqual([]);
    expect((await owner.get(`/tasks/${seen.id}`)).status).toBe('in_progress');
  });

  test('a Done on a task that was archived meanwhile is not offered', async () => {
    const seen = await newTask();
    await offline([change('Task', seen, { status: 'done' })], () =>
      edit(`/tasks/${seen.id}`, { archived: true }),
    );
    expect(phone.conflicts()).toMatchObject([{ canKeepMine: false }]);
  });

  test.each([
    ['theirs', [{ notes: 'Do not lose this' }]],
    ['mine', []],
  ])('deleting a task that somebody has written on asks first: keep %s', async (choice, left) => {
    const seen = await newTask();
    await offline([deletion('Task', seen)], () =>
      edit(`/tasks/${seen.id}`, { notes: 'Do not lose this' }),
    );
    expect(phone.conflicts()).toMatchObject([{ news: ['notes'] }]);
    await phone.keep(choice);
    expect(await owner.list(`/tasks?workspaceId=${orgId}`)).toMatchObject(left);
  });

  test('a task for a deleted project saves in another, with its Done and its comment', async () => {
    const [gone, other] = [
      await owner.post('/projects', { orgId, name: 'A' }),
      await owner.post('/projects', { orgId, name: 'B' }),
    ];
    const create = creation('Task', { workspaceId: orgId, title: 'New', projectId: gone.id });
    const draft = { ...create.input, status: 'todo', version: 1 };
    await offline(
      [create, change('Task', draft, { status: 'done' }), commentOn(draft, 'Noted')],
      () => owner.delete(`/projects/${gone.id}`),
    );
    expect(problems()).toHaveLength(1);
    await phone.submitEdit(orgId, change('Task', phone.task('New'), { projectId: other.id }));
    expect(await owner.get(`/tasks/${draft.id}`)).toMatchObject({
      projectId: other.id,
      status: 'done',
    });
    expect(await commentsOn(draft)).toEqual(['Noted']);
  });

  test('setting a refused field again mends the change that it was part of', async () => {
    const [gone, other] = [
      await owner.post('/projects', { orgId, name: 'A' }),
      await owner.post('/projects', { orgId, name: 'B' }),
    ];
    const seen = await newTask();
    await offline([change('Task', seen, { projectId: gone.id, notes: 'Kept' })], () =>
      owner.delete(`/projects/${gone.id}`),
    );
    await phone.submitEdit(orgId, change('Task', seen, { projectId: other.id }));
    expect(phone.unsent()).toEqual([]);
    expect(await owner.get(`/tasks/${seen.id}`)).toMatchObject({
      projectId: other.id,
      notes: 'Kept',
    });
  });

  test('a task that was taken away while offline leaves no copy to open', async () => {
    const { id } = await newTask({ assigneeId: employee.employeeId });
    phone = await openPhone(standIn, employee, orgId);
    await phone.queryClient.fetchQuery(phone.recordQuery(taskSource, orgId, id));
    await phone.queryClient.fetchInfiniteQuery(
      phone.listQuery(taskSource, orgId, { status: 'todo' }, 50),
    );
    faults.set({ offline: true });
    await edit(`/tasks/${id}`, { assigneeId: admin.employeeId });
    faults.set({ offline: false });
    phone = await phone.restart();
    await phone.settle();

    faults.set({ offline: true });
    phone = await phone.restart();
    expect(phone.findCached(orgId, taskSource, new Set([id]))).toEqual([]);
    const recent = phone.queryClient.getQueryData(phone.recentQuery(orgId, 'GET /tasks').queryKey);
    expect(recent).toMatchObject([{ id, problem: { status: 403 } }]);
    expect([...phone.storage.entries.values()].join()).not.toContain('Count');
  });
});

test('an edit that the server keeps failing on is set aside, and the others go on', async () => {
  const [broken, sound] = [await newTask({ title: 'Broken' }), await newTask({ title: 'Sound' })];
  faults.script(({ method, url }) => {
    if (method === 'PATCH' && url.endsWith(broken.id))
      throw new HttpError(500, 'server_error', 'No.');
  });
  const checkIn = { kind: 'checkIn', input: { orgId }, recordId: 'clock', label: '' };
  await offline([
    change('Task', broken, { notes: 'x' }),
    checkIn,
    change('Task', sound, { notes: 'y' }),
  ]);
  expect(phone.unsent()).toMatchObject([{ recordId: broken.id, problem: { status: 500 } }]);
  expect((await owner.get(`/tasks/${sound.id}`)).notes).toBe('y');
  expect((await admin.get(`/attendance/clock?orgId=${orgId}`)).records).toHaveLength(1);

  faults.script();
  await eventually(phone.unsent).toEqual([]);
  expect((await owner.get(`/tasks/${broken.id}`)).notes).toBe('x');
});

test('trying an online action again after a lost reply does it once', async () => {
  const attempt = phone.createRepeatableCalls();
  const create = (call) => call('POST /organizations', { name: 'Second branch' });
  faults.set({ losesReplies: true });
  await expect(attempt(create)).rejects.toThrow();
  faults.set({ losesReplies: false });
  await attempt(create);
  const named = async () =>
    (await admin.list('/workspaces')).filter(({ name }) => name === 'Second branch');
  expect(await named()).toHaveLength(1);
  await attempt(create);
  expect(await named()).toHaveLength(2);
});

test('a list too long to store comes back marked as cut', async () => {
  for (let count = 0; count < 200; count++) await newTask({ notes: 'n'.repeat(5000) });
  await phone.queryClient.refetchQueries({ type: 'active' });
  faults.set({ offline: true });
  phone = await phone.restart();
  const { pages } = phone.queryClient.getQueryData(
    phone.listQuery(taskSource, orgId, {}, 200).queryKey,
  );
  expect(pages[0].items.length).toBeLessThan(200);
  expect(phone.hasMore(pages)).toBe(true);
});

test('draining a long queue reads and writes each edit a few times, not once per other edit', async () => {
  const seen = await newTask();
  const count = 60;
  const edits = Array.from({ length: count }, (_, index) => [
    creation('Task', { workspaceId: orgId, title: `Task ${index}` }),
    change('Task', seen, { notes: `Note ${index}` }),
  ]).flat();
  const [reads, writes] = [vi.spyOn(phone.storage, 'multiGet'), vi.spyOn(phone.storage, 'setItem')];
  onTestFinished(() => vi.restoreAllMocks());
  await offline(edits, () => [reads, writes].forEach((spy) => spy.mockClear()));
  expect(phone.unsent()).toEqual([]);
  expect(reads.mock.calls.flatMap(([keys]) => keys).length).toBeLessThan(2 * edits.length);
  expect(writes.mock.calls.filter(([key]) => key.startsWith('queue/')).length).toBeLessThan(
    edits.length,
  );
});
