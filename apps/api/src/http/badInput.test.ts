import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectations } from '../../testing/everyRoute/expectations';
import { startWalker, withValue } from '../../testing/everyRoute/walker';
import { makeWorld } from '../../testing/everyRoute/world';

const { server, inputs, call, freeze } = await startWalker();
const world = await makeWorld(server);
freeze();

const cursor = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const wrongTypes = [undefined, null, '', 'a\0b', [], { toString: 1 }];

/** Values that look nearly right for their kind of field, which get furthest into the code. */
const nearMisses = {
  uuid: ['00000000-0000-0000-0000-000000000000', world.ids.user, world.ids.invite],
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '٢٠٢٧-٠٣-١٠'],
  'date-time': [
    '2027-02-30T25:00:00Z',
    '2027-06-30T23:59:60Z',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999-23:59',
  ],
  month: ['2027-13', '0000-01', '1900-01', '2199-12'],
  number: [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 'NaN'],
  cursor: [1, 2, 3, 4].flatMap((length) =>
    ['x', '\0', 1].map((value) => cursor(...Array(length).fill(value))),
  ),
  string: [
    '\ud800',
    '%_\\\'"',
    '__proto__',
    '1e999',
    '-1',
    '0',
    '.',
    '0.0000000000001',
    '999999999999',
    '24:00',
    'AAAA',
  ],
  array: [[null], [[]], Array(501).fill(0)],
};

function badValues({ path, shape }) {
  if (shape.enum) return [...wrongTypes, ...shape.enum];
  const isMonth = shape.pattern?.startsWith('^\\d{4}-(');
  const kind = [
    path.at(-1) === 'cursor' && 'cursor',
    isMonth && 'month',
    shape.format,
    /integer|number/.test(shape.type) && 'number',
    shape.type,
  ].find((name) => name in nearMisses);
  const longest = shape.maxLength
    ? ['9', '🙂'].map((unit) => unit.repeat(shape.maxLength / unit.length))
    : [];
  return [...wrongTypes, ...(nearMisses[kind] ?? []), ...longest];
}

const callers = { ...world.members, invited: world.invited, kiosk: world.kiosk };
const lines = expectations(world.ids);
const routes = [...inputs].map(([route, leaves]) => {
  const { allowed, fields } = lines.find((line) => line.route === route);
  return { route, leaves, fields, person: callers[allowed[0]] };
});

async function expectClearAnswer(answer, what) {
  const { status, text } = await answer;
  const label = `${JSON.stringify(what).slice(0, 300)} gave ${text.slice(0, 100)}`;
  expect.soft(status, label).toBeLessThan(500);
  if (status >= 400) expect.soft(text, label).toMatch(/^\{"code":"\w+","message":"/);
}

test.each(routes)('$route answers bad input without failing', async (line) => {
  const { route, leaves, fields, person } = line;
  const send = (changes) => {
    const sent = changes.reduce((all, [path, value]) => withValue(all, path, value), fields);
    return expectClearAnswer(call(person, route, sent), changes);
  };
  const singles = leaves.flatMap((leaf) => badValues(leaf).map((value) => [leaf.path, value]));
  await Promise.all(singles.map((change) => send([change])));

  // A range is checked as a pair, so both its ends must also go to the edge together.
  for (const edge of [0, 1, 2, 3]) {
    const edges = leaves.flatMap((leaf) => {
      const values = badValues(leaf).filter((value) =>
        /^(1900|2199)-/.test(JSON.stringify(value)?.slice(1)),
      );
      return values.length > 0 ? [[leaf.path, values]] : [];
    });
    if (edges.length < 2) break;
    await send(edges.map(([path, values], place) => [path, values[(edge >> (place % 2)) & 1]]));
  }

  if (leaves.length === 0) return;
  const anyValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));
  const anyChange = fc.tuple(fc.constantFrom(...leaves.map(({ path }) => path)), anyValue);
  const mixed = fc.array(fc.oneof(fc.constantFrom(...singles), anyChange), {
    minLength: 1,
    maxLength: 3,
  });
  await Promise.all(fc.sample(mixed, { seed: 2027, numRuns: 12 }).map(send));
});

const json = { 'content-type': 'application/json' };
const brokenRequests = [
  { headers: json, body: '{"title":' },
  { headers: json, body: 'null' },
  { headers: json, body: '{"__proto__":{"role":"owner"}}' },
  { headers: json, body: `${'['.repeat(20_000)}${']'.repeat(20_000)}` },
  { headers: { 'content-type': 'text/plain' }, body: 'hello' },
  { headers: { 'content-type': 'image/png' }, body: Buffer.from([0xff, 0, 0xfe]) },
  { headers: { 'idempotency-key': 'é'.repeat(300) } },
  { headers: { authorization: 'Bearer a.b.c', cookie: 'refreshToken=j:{"a":1}; =%' } },
];

test('every write answers a broken body or header without failing', async () => {
  for (const { route, fields, person } of routes.filter(({ route }) => !route.startsWith('GET'))) {
    await Promise.all(
      brokenRequests.map((broken) =>
        expectClearAnswer(call(person, route, fields, broken), [route, broken]),
      ),
    );
  }
});

test.each(['/tasks/%zz', '/tasks/%00', `/tasks/${'a'.repeat(500)}`, '/tasks?limit=1&limit=2'])(
  'a broken address is refused in the usual form (%#)',
  (url) => expectClearAnswer(call(callers.owner, 'GET /tasks', {}, { url }), url),
);
