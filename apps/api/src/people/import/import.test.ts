import { describe, expect, test, vi } from 'vitest';
import { startServer } from '../../../testing/server';
import { makeWorkbook } from '../../../testing/workbook';

vi.setConfig({ testTimeout: 120_000 });
const server = await startServer();

async function office() {
  const company = await server.company(['hr']);
  const { orgId, hr } = company;
  const send = async (file, options) => {
    const base64 = Buffer.from(file).toString('base64');
    return (
      await hr.send('POST', '/employees/import', { orgId, fileName: 'staff', base64, ...options })
    ).body;
  };
  const staff = async () =>
    (await hr.list(`/employees?orgId=${orgId}&limit=200`)).filter(({ hasAccount }) => !hasAccount);
  return { ...company, send, staff };
}

const list = `Name,Email,Phone,Hire date,Salary
Nadia Sample,nadia@example.com,07510000011,25/11/2021,"1,100,000 IQD"
عبد الله تجريبي,,,,$820.75`;

test('an import stores what its preview showed, mails nobody, and adds nobody twice', async () => {
  const { send, staff } = await office();
  const mails = server.outbox.length;
  const preview = await send(list, { dryRun: true });
  expect(await staff()).toEqual([]);

  expect(await send(list)).toMatchObject({ added: 2, problems: [] });
  const shown = preview.people.map(({ row: _row, listedAs: _listedAs, ...fields }) => fields);
  expect(await staff()).toEqual(
    expect.arrayContaining(shown.map((one) => expect.objectContaining(one))),
  );
  expect(server.outbox).toHaveLength(mails);

  const again = await send(`${list.replace('عبد الله', 'عبدالله')}\nOmar Sample,,,,`);
  expect(again.people.map(({ listedAs }) => listedAs)).toEqual([
    'Nadia Sample',
    'عبد الله تجريبي',
    null,
  ]);
  expect(await staff()).toHaveLength(3);
});

test('two imports of one list at once add each person once', async () => {
  const { send, staff } = await office();
  const results = await Promise.all([send(list), send(list)]);
  expect(results.map(({ added }) => added).sort()).toEqual([0, 2]);
  expect(await staff()).toHaveLength(2);
});

test('one bad row stores nothing', async () => {
  const { send, staff } = await office();
  expect(await send(`${list}\nOmar Sample,,,soon,`)).toMatchObject({
    added: 0,
    problems: [{ row: 4, column: 'Hire date', message: expect.stringContaining('"soon"') }],
  });
  expect(await staff()).toEqual([]);
});

test('dates that all read both ways get one question', async () => {
  const { send, staff } = await office();
  const file = 'Name,Hire date\nNadia,03/04/2022\nOmar,05/06/2023';
  expect(await send(file)).toMatchObject({
    added: 0,
    problems: [{ question: { name: 'dateOrder' } }],
  });
  await send(file, { answers: { dateOrder: 'monthFirst' } });
  expect((await staff()).map(({ hireDate }) => hireDate)).toEqual(['2022-03-04', '2023-05-06']);
});

test('a known name with another phone number is asked about', async () => {
  const { send } = await office();
  await send('Name,Phone\nAli Sample,07510000011');
  const other = 'Name,Phone\nAli Sample,07510000099';
  expect((await send('Name,Phone\nAli Sample,+9647510000011')).added).toBe(0);
  expect((await send(other)).problems).toMatchObject([{ row: 2, code: 'namesakes' }]);
  expect((await send(other, { answers: { namesakes: 'samePeople' } })).added).toBe(0);
  expect((await send(other, { answers: { namesakes: 'newPeople' } })).added).toBe(1);
  expect(await send(other)).toMatchObject({ added: 0, problems: [] });
});

describe('limits', () => {
  const people = (count) => [
    ['Name', 'Salary'],
    ...Array.from({ length: count }, (_, at) => [`Person ${at}`, '$500']),
  ];

  test('let 2,000 people in, and no more', async () => {
    const { send } = await office();
    expect((await send(makeWorkbook({ Staff: people(2001) }))).code).toBe('too_many_people');
    expect((await send(makeWorkbook({ Staff: people(2000) }))).added).toBe(2000);
  });

  const farCell = '<row r="900000"><c r="XFD900000"><v>1</v></c></row>';
  test.each([
    ['a file over 2 MB', () => 'x'.repeat(2 ** 21 + 1), 'file_too_large'],
    [
      'a workbook that unpacks to over 20 MB',
      () => makeWorkbook({ Staff: ' '.repeat(21 * 2 ** 20) }),
      'file_too_large',
    ],
    [
      'a small workbook with billions of empty cells',
      () => makeWorkbook({ Staff: farCell }),
      'file_too_large',
    ],
    [
      'half a workbook',
      () => makeWorkbook({ Staff: people(5) }).subarray(0, 300),
      'unreadable_list',
    ],
    [
      'an old .xls workbook',
      () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(600, '0'), 'hex'),
      'unreadable_list',
    ],
  ])('refuse %s', async (_file, make, code) => {
    expect((await (await office()).send(make())).code).toBe(code);
  });
});
