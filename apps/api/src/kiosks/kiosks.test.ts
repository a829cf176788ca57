import { randomUUID } from 'node:crypto';
import { hourMs, minuteMs } from '@ttpm/domain/calendar';
import { describe, expect, test } from 'vitest';
import { openEmpty, serveFrom, textOfBackup } from '../../testing/backups';
import { pairKiosk } from '../../testing/kiosks';
import { startServer } from '../../testing/server';
import { readTables } from '../../testing/tables';
import { backUp } from '../backups/folder';
import { restore } from '../backups/restore';

const shared = await startServer();
const pin = '4071';
/** Monday in Baghdad, by its wall clock. */
const monday = (time) => new Date(`2027-03-15T${time}+03:00`).toISOString();

async function restaurant(server = shared) {
  server.setTime('2027-03-01T06:00:00Z');
  const company = await server.company(['manager', 'employee']);
  const { orgId, owner, manager } = company;
  const { id: cook } = await owner.post('/employees', { orgId, name: 'Test cook' });
  await manager.put(`/kiosk-access/${cook}/pin`, { pin });
  const kiosk = await pairKiosk(server, manager, { orgId });
  server.setTime(monday('08:00'));
  return {
    ...company,
    cook,
    kiosk,
    check: (typed, id = randomUUID()) =>
      kiosk.send('POST', '/kiosk/pin-checks', { id, employeeId: cook, pin: typed }),
    records: () => manager.list(`/attendance?orgId=${orgId}`),
    requests: async () => (await manager.get(`/attendance/attention?orgId=${orgId}`)).requests,
    shown: async (id = cook) => (await kiosk.list('/kiosk/people')).find((each) => each.id === id),
  };
}

describe('taps', () => {
  test('someone with no account works a day with a lunch and a break', async () => {
    const { cook, kiosk, manager, orgId, check, records, shown } = await restaurant();
    expect(await shown()).toEqual({
      id: cook,
      name: 'Test cook',
      hasPin: true,
      stance: 'not_in',
      since: null,
      nextTaps: ['checkIn'],
    });
    for (const [time, kind, stance] of [
      ['08:00', 'checkIn', 'working'],
      ['12:00', 'lunch', 'lunch'],
      ['12:30', 'resume', 'working'],
      ['14:00', 'short', 'short'],
      ['14:10', 'resume', 'working'],
      ['16:00', 'checkOut', 'out'],
    ]) {
      shared.setTime(monday(time));
      expect((await check(pin)).body.nextTaps).toContain(kind);
      expect(await kiosk.tap(cook, kind, { pin })).toEqual({
        at: monday(time),
        needsManager: false,
      });
      expect(await shown()).toMatchObject({ stance, since: monday(time) });
    }
    expect(await records()).toMatchObject([{ employeeId: cook, minutes: 450, unconfirmed: false }]);

    await manager.delete(`/kiosks/${kiosk.id}`);
    const { history } = await manager.get(
      `/attendance/day?orgId=${orgId}&employeeId=${cook}&date=2027-03-15`,
    );
    expect(history.map(({ details }) => details.tap.kioskName)).toEqual(
      Array(6).fill('Front door'),
    );
  });

  test('a tap with no checked PIN changes no time until a manager accepts it', async () => {
    const { cook, kiosk, manager, records, requests, shown } = await restaurant();
    await kiosk.tap(cook, 'checkIn', { pin });
    const before = await records();
    shared.setTime(monday('18:00'));
    const receipt = await kiosk.tap(cook, 'checkOut', { waitedMs: 2 * hourMs });
    expect(receipt).toEqual({ at: monday('16:00'), needsManager: true });
    expect(await records()).toEqual(before);
    expect(await shown()).toMatchObject({ stance: 'out' });

    const [request] = await requests();
    await manager.post(`/attendance/requests/${request.id}/approve`);
    expect(await records()).toMatchObject([{ checkOut: monday('16:00'), minutes: 480 }]);
  });

  test("a joker's taps with no PIN keep nobody from recording their real day", async () => {
    const { cook, kiosk, manager, check, records, requests } = await restaurant();
    await kiosk.tap(cook, 'checkIn');
    shared.setTime(monday('09:00'));
    expect((await check(pin)).body.nextTaps).toContain('checkIn');
    await kiosk.tap(cook, 'checkIn', { pin });
    shared.setTime(monday('12:00'));
    await kiosk.tap(cook, 'checkOut');
    shared.setTime(monday('17:00'));
    expect((await check(pin)).body.nextTaps).toEqual(['resume', 'checkOut']);
    await kiosk.tap(cook, 'checkOut', { pin });

    const [request] = await requests();
    await manager.post(`/attendance/requests/${request.id}/reject`);
    expect(await records()).toMatchObject([{ checkIn: monday('09:00'), minutes: 480 }]);
  });

  test('a checked PIN confirms its own tap, however late that arrives, and no other', async () => {
    const { cook, kiosk, employee, check } = await restaurant();
    const [late, unused, wrong] = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of [late, unused]) await check(pin, id);
    await check('0000', wrong);
    const borrowed = { id: late, employeeId: employee.employeeId, kind: 'checkIn' };
    expect((await kiosk.send('POST', '/kiosk/taps', borrowed)).body.code).toBe('id_in_use');

    shared.setTime(monday('08:10'));
    const waitedMs = 10 * minuteMs;
    expect((await kiosk.tap(cook, 'checkIn', { id: late, waitedMs })).needsManager).toBe(false);
    expect(
      (await kiosk.tap(cook, 'lunch', { id: wrong, waitedMs: waitedMs - 5000 })).needsManager,
    ).toBe(true);
    expect((await kiosk.tap(cook, 'checkOut', { id: unused })).needsManager).toBe(true);
  });

  test('a tap is taken once: sent twice at a time, or again after a new pairing', async () => {
    const { cook, kiosk, manager, orgId, requests } = await restaurant();
    const id = randomUUID();
    const [first, twin] = await Promise.all([1, 2].map(() => kiosk.tap(cook, 'checkIn', { id })));
    await manager.delete(`/kiosks/${kiosk.id}`);
    shared.setTime(monday('11:00'));
    const next = await pairKiosk(shared, manager, { orgId, name: 'Back door' });
    expect([twin, await next.tap(cook, 'checkIn', { id })]).toEqual([first, first]);
    expect(await requests()).toMatchObject([{ taps: [{ kind: 'checkIn', at: monday('08:00') }] }]);
  });

  test('someone who has left is off the list, but a tap of theirs that waited still arrives', async () => {
    const { owner, employee, kiosk, requests, shown } = await restaurant();
    const { employeeId } = employee;
    await employee.put(`/kiosk-access/${employeeId}/pin`, { pin });
    shared.setTime(monday('10:00'));
    await owner.delete(`/memberships/${employee.membershipId}`);
    expect(await shown(employeeId)).toBeUndefined();
    const check = { id: randomUUID(), employeeId, pin };
    expect((await kiosk.send('POST', '/kiosk/pin-checks', check)).status).toBe(404);
    await kiosk.tap(employeeId, 'checkIn', { waitedMs: 2 * hourMs });
    expect(await requests()).toMatchObject([{ employeeId, checkIn: monday('08:00') }]);
  });

  test('the list leaves out who has not started, and keeps a last night until it ends', async () => {
    const { orgId, owner, cook, kiosk, shown } = await restaurant();
    const soon = await owner.post('/employees', {
      orgId,
      name: 'Test starter',
      hireDate: '2027-03-16',
    });
    await owner.patch(`/employees/${cook}`, { lastDay: '2027-03-15' });
    shared.setTime(monday('22:00'));
    expect(await shown(soon.id)).toBeUndefined();
    await kiosk.tap(cook, 'checkIn', { pin });
    shared.setTime('2027-03-16T05:00:00+03:00');
    expect([await shown(soon.id), await shown()]).toMatchObject([
      { stance: 'not_in' },
      { stance: 'working' },
    ]);
    await kiosk.tap(cook, 'checkOut', { pin });
    expect(await shown()).toBeUndefined();
  });
});

describe('PINs', () => {
  test('wrong tries pause one PIN for minutes at most, and a reset ends the pause', async () => {
    const { cook, kiosk, manager, check } = await restaurant();
    const tries = await Promise.all(Array.from({ length: 12 }, () => check('0000')));
    expect(tries.filter(({ body }) => body.code === 'wrong_pin')).toHaveLength(4);
    expect((await check(pin)).body).toMatchObject({ code: 'pin_paused', details: { seconds: 30 } });
    expect((await kiosk.tap(cook, 'checkIn')).at).toBe(monday('08:00'));

    for (let minute = 10; minute < 60; minute += 5) {
      shared.setTime(monday(`08:${minute}`));
      await check('0000');
    }
    expect((await check(pin)).body.details).toEqual({ seconds: 300 });
    shared.setTime(monday('09:00'));
    expect((await check(pin)).status).toBe(200);

    for (let count = 0; count < 5; count += 1) await check('0000');
    await manager.put(`/kiosk-access/${cook}/pin`, { pin: ' ٩٠١٢' });
    expect([(await check(pin)).body.code, (await check('9012')).status]).toEqual([
      'wrong_pin',
      200,
    ]);
  });

  test('its holder changes it at the kiosk, just after typing the old one', async () => {
    const { cook, kiosk, check } = await restaurant();
    const change = async (tapId) =>
      (await kiosk.send('POST', '/kiosk/pin-changes', { tapId, employeeId: cook, pin: '5555' }))
        .status;
    const [wrong, stale, used, fresh] = Array.from({ length: 4 }, () => randomUUID());
    await check(pin, stale);
    shared.setTime(monday('08:05'));
    await check('0000', wrong);
    await kiosk.tap(cook, 'checkIn', { id: used, pin });
    expect([await change(wrong), await change(stale), await change(used)]).toEqual([422, 422, 422]);
    await check(pin, fresh);
    expect(await change(fresh)).toBe(200);
    expect((await check('5555')).status).toBe(200);
  });

  test.each(['123', '12345', '12 4', 'abcd', ''])('"%s" is no PIN', async (typed) => {
    const { cook, manager } = await restaurant();
    const { body } = await manager.send('PUT', `/kiosk-access/${cook}/pin`, { pin: typed });
    expect(body.fields).toEqual({ pin: 'not_a_pin' });
  });
});

test('a phone is refused for someone who checks in only at a kiosk, from then on', async () => {
  const { orgId, manager, employee, kiosk, records } = await restaurant();
  const { employeeId } = employee;
  await employee.put(`/kiosk-access/${employeeId}/pin`, { pin });
  await manager.patch(`/kiosk-access/${employeeId}`, { kioskOnly: true });
  expect((await employee.get(`/attendance/clock?orgId=${orgId}`)).kioskOnly).toBe(true);
  shared.setTime(monday('08:01'));
  await employee.post('/attendance/check-in', { orgId, waitedMs: 5 * minuteMs });
  for (const [path, kind] of [['check-out'], ['break', 'lunch'], ['resume']]) {
    const { body } = await employee.send('POST', `/attendance/${path}`, { orgId, kind });
    expect(body.code, path).toBe('kiosk_only');
  }
  await kiosk.tap(employeeId, 'checkOut', { pin });
  expect(await records()).toMatchObject([{ minutes: 5 }]);

  await manager.patch(`/kiosk-access/${employeeId}`, { kioskOnly: false });
  await employee.post('/attendance/resume', { orgId });
});

describe('the credential', () => {
  test('ends when its kiosk is paired again, switched off or deleted, and outlasts its maker', async () => {
    const { orgId, owner, manager, kiosk } = await restaurant();
    const statusOf = async (device) => (await device.send('GET', '/kiosk/people')).status;
    const second = await pairKiosk(shared, manager, { id: kiosk.id });
    await owner.delete(`/memberships/${manager.membershipId}`);
    expect([await statusOf(kiosk), await statusOf(second)]).toEqual([401, 200]);
    await owner.post(`/kiosks/${kiosk.id}/switch-off`);
    expect(await statusOf(second)).toBe(401);
    expect(await owner.list(`/kiosks?orgId=${orgId}`)).toMatchObject([{ isOn: false }]);
    const third = await pairKiosk(shared, owner, { id: kiosk.id });
    await owner.delete(`/kiosks/${kiosk.id}`);
    expect(await statusOf(third)).toBe(401);
  });

  test('is stored nowhere, and neither its hash nor a PIN’s is in a backup', async () => {
    const source = await openEmpty();
    const { orgId, manager, cook, kiosk } = await restaurant(await serveFrom(source));
    const key = { 'idempotency-key': 'once' };
    const { credential } = await manager.post(`/kiosks/${kiosk.id}/pair`, {}, key);
    await manager.put(`/kiosk-access/${cook}/pin`, { pin }, key);
    const tables = await readTables(source.database);
    expect(JSON.stringify(tables)).not.toContain(credential);
    expect(JSON.stringify(tables)).not.toContain(`"${pin}\\"`);

    const file = await backUp(source, 'manual');
    const [{ credentialHash }, { hash }] = [tables.kiosks, tables.kioskPins].map(([row]) =>
      JSON.parse(row),
    );
    for (const secret of [credentialHash, hash]) expect(textOfBackup(file)).not.toContain(secret);

    const target = await openEmpty();
    await restore(target, file);
    const again = await (await serveFrom(target)).signIn(manager.email);
    expect(await again.list(`/kiosks?orgId=${orgId}`)).toMatchObject([{ isOn: false }]);
    expect(await again.get(`/kiosk-access/${cook}`)).toMatchObject({ hasPin: false });
  });
});

test('kiosks have names of their own, and are limited in number', async () => {
  const { orgId, manager, kiosk } = await restaurant();
  const add = async (name) => (await manager.send('POST', '/kiosks', { orgId, name })).body.code;
  expect(await add(' front DOOR')).toBe('kiosk_name_taken');
  for (let number = 2; number <= 20; number += 1)
    expect(await add(`Door ${number}`)).toBeUndefined();
  expect(await add('Door 21')).toBe('too_many_kiosks');
  const rename = (name) => manager.send('PATCH', `/kiosks/${kiosk.id}`, { name });
  expect([(await rename('Door 2')).status, (await rename('Front Door')).status]).toEqual([
    422, 200,
  ]);
});
