import { expect, test } from 'vitest';
import {
  expectations,
  markedRecords,
  ownRecordChanges,
  readers,
} from '../../testing/everyRoute/expectations';
import { startWalker, valueAt, withValue } from '../../testing/everyRoute/walker';
import { makeWorld } from '../../testing/everyRoute/world';
import { waitFor } from '../../testing/process';

const { server, inputs, call, freeze } = await startWalker();
const [home, other] = [await makeWorld(server, 1), await makeWorld(server, 2)];
freeze();

const { members, invited, removed } = home;
const callers = {
  ...members,
  invited,
  removed,
  outsider: other.members.owner,
  nobody: server.nobody,
  kiosk: home.kiosk,
};
const lines = expectations(home.ids);
const isRefusal = (status) => status === 403 || status === 404;
const marksIn = (text, marks) =>
  Object.keys(marks).filter((kind) => text.includes(JSON.stringify(marks[kind]).slice(1, -1)));

test('every route in the OpenAPI document has a line of expectations, and no other has', () => {
  expect([...new Set(lines.map(({ route }) => route))].sort()).toEqual([...inputs.keys()].sort());
});

test.each(lines)('$route is for $allowed', async ({ route, allowed, fields, status }) => {
  const [found, wanted] = [{}, {}];
  // A kiosk's credential is no sign-in, and a user's token is no kiosk's credential.
  const isStranger = (name) => name === 'nobody' || name === 'kiosk' || allowed[0] === 'kiosk';
  for (const [name, person] of Object.entries(callers)) {
    const reply = await call(person, route, fields);
    found[name] = isRefusal(reply.status) ? 'refused' : reply.status;
    if (!allowed.includes(name)) wanted[name] = isStranger(name) ? 401 : 'refused';
    else wanted[name] = typeof status === 'number' ? status : (status[name] ?? 200);
  }
  expect(found).toEqual(wanted);
});

test('marked records reach their readers in replies and events, and nobody else', async () => {
  const { nobody, kiosk, ...people } = callers;
  const [heard, sent] = [{}, {}];
  for (const [name, person] of Object.entries(people)) {
    heard[name] = await person.listen();
    const joined = await heard[name].hub.invoke('JoinOrganization', home.ids.org).then(
      () => true,
      () => false,
    );
    expect(joined, name).toBe(name in members);
    await heard[name].hub.invoke('JoinOrganization', home.ids.user).catch(() => undefined);
    sent[name] = '';
  }
  await expect(nobody.listen()).rejects.toThrow('401');
  await expect(kiosk.listen()).rejects.toThrow('401');
  for (const { route, fields } of lines) {
    const { text } = await call(kiosk, route, fields);
    expect([...marksIn(text, home.marks), ...marksIn(text, other.marks)], route).toEqual([]);
  }

  for (const [name, person] of Object.entries(people)) {
    for (const { route, fields } of lines) sent[name] += (await call(person, route, fields)).text;
  }
  for (const [name, person] of Object.entries(people)) {
    // A socket keeps its order, so all else has arrived once this has.
    await person.post('/tasks', { workspaceId: person.user.id, title: 'Last of all' });
    const events = () => JSON.stringify(heard[name].events);
    await waitFor('the last event', () => events().includes('Last of all'));
    await heard[name].hub.stop();

    const readable = Object.keys(readers).filter((kind) => readers[kind].includes(name));
    const everything = sent[name] + events();
    expect(marksIn(everything, home.marks), name).toEqual(readable);
    expect(marksIn(everything, other.marks), name).toEqual([]);
    const records = markedRecords(home.ids);
    expect(readable, name).toEqual(expect.arrayContaining(marksIn(events(), records)));
  }
});

test.each(['admin', 'manager', 'hr'])('the %s cannot change their own records', async (role) => {
  for (const [route, fields] of ownRecordChanges(home.ids, members[role])) {
    expect.soft((await call(members[role], route, fields)).status, route).toBe(403);
  }
});

const twins = new Map(Object.keys(home.ids).map((kind) => [home.ids[kind], other.ids[kind]]));

const idFields = [...inputs].flatMap(([route, leaves]) =>
  leaves
    .filter(({ shape }) => shape.format === 'uuid')
    .map(({ path }) => ({ route, path, field: path.join('.') })),
);
const isNewId = ({ route, field }) => field === 'id' && !route.includes('{id}');

/** A step's id means something only within its task, and a taken `successorId` is replaced. */
const namesNoRecord = ({ field }) => field === 'steps.0.id' || field === 'successorId';

test.each(idFields.filter((input) => !isNewId(input) && !namesNoRecord(input)))(
  "$route refuses another organization's $field",
  async ({ route, path }) => {
    const using = lines.filter((line) => line.route === route && valueAt(line.fields, path));
    expect(using, 'lines that give this field').not.toEqual([]);
    for (const { allowed, fields } of using) {
      const foreign = withValue(fields, path, twins.get(valueAt(fields, path)));
      const { status, text } = await call(callers[allowed[0]], route, foreign);
      expect(marksIn(text, other.marks)).toEqual([]);
      if (status !== 200) expect([403, 404, 422]).toContain(status);
      // Ids that only narrow down the caller's own records may instead match none of them.
      else if (route === 'GET /task-count') expect(JSON.parse(text).count).toBe(0);
      else if (route !== 'POST /notices/read') expect(JSON.parse(text).items).toEqual([]);
    }
  },
);

test.each(idFields.filter(isNewId))("$route cannot take over another's id", async ({ route }) => {
  const { allowed, fields } = lines.find((line) => line.route === route);
  const replies = [];
  for (const id of twins.values()) {
    replies.push(await call(callers[allowed[0]], route, { ...fields, id }));
  }
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 422]));
  expect(marksIn(replies.map(({ text }) => text).join(), other.marks)).toEqual([]);
});
