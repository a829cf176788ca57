import { randomUUID } from 'node:crypto';
import { hourMs, minuteMs } from '@ttpm/domain/calendar';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startStandIn } from '../../../api/standIn/standIn';
import { pairKiosk } from '../../../api/testing/kiosks';
import { memoryStorage } from '../../testing/parts';
import { ApiError } from '../api/ApiError';
import { createClient } from '../api/createClient';
import { createTapQueue } from './tapQueue';
import { createKioskTime, timeHeard } from './time';

const server = await startStandIn();
afterAll(server.close);
const morning = Date.parse('2027-03-15T05:00:00Z');

/** A tablet with clocks of its own, whose storage outlasts a restart. */
async function tablet() {
  server.setTime(morning - 72 * hourMs);
  const { orgId, owner } = await server.company([]);
  const add = async (name) => (await owner.post('/employees', { orgId, name })).id;
  const [cook, waiter] = [await add('Test cook'), await add('Test waiter')];
  const client = createClient({ baseUrl: () => server.url });
  const storage = memoryStorage();
  let paired = await pairKiosk(server, owner, { orgId });
  let [trueMs, setMs, startedAt] = [morning, 0, morning];
  server.setTime(trueMs);
  const clocks = { now: () => trueMs + setMs, steady: () => trueMs - startedAt };
  let time = createKioskTime(clocks, timeHeard(new Date(trueMs).toISOString(), trueMs));

  const device = {
    cook,
    waiter,
    storage,
    /** Stands between the device and the server. */
    network: (send) => send(),
    async restart() {
      const known = time.read();
      startedAt = trueMs;
      time = createKioskTime(clocks, known);
      const call = client.callWith(paired.credential);
      device.queue = createTapQueue({
        orgId,
        storage,
        clocks: {
          ...clocks,
          knownLead: () => time.read().aheadMs,
          askLead: async () =>
            time.hear((await device.network(() => client.callPublic('GET /health'))).now),
        },
        call: (route, input) => device.network(() => call(route, input), input),
        exclusively: (work) => work(),
        onVerdict: () => undefined,
      });
      await device.queue.load();
    },
    pass: (ms) => server.setTime((trueMs += ms)),
    setClock: (ms) => void (setMs = ms),
    switchOff: () => owner.post(`/kiosks/${paired.id}/switch-off`),
    async pairAgain() {
      paired = await pairKiosk(server, owner, { id: paired.id });
      await device.restart();
    },
    async tap(kind, employeeId = cook) {
      await device.queue.add({ id: randomUUID(), employeeId, kind });
      return { kind, at: new Date(trueMs).toISOString() };
    },
    async received() {
      const { requests } = await owner.get(`/attendance/attention?orgId=${orgId}`);
      return requests.flatMap(({ taps }) => taps.map(({ kind, at }) => ({ kind, at })));
    },
  };
  await device.restart();
  return device;
}

const failWith = (status) => Promise.reject(new ApiError({ status, code: 'failed', message: '' }));

test('taps arrive once, in order and at their true times, whatever befalls the device', async () => {
  const mishap = fc.oneof(
    fc.integer({ min: -48, max: 48 }).map((hours) => (device) => device.setClock(hours * hourMs)),
    fc.constant((device) => device.restart()),
    fc.constant((device) => device.pairAgain()),
    fc
      .constantFrom(
        () => failWith(0),
        (send) => send().then(() => failWith(0)),
      )
      .map((network) => (device) => {
        device.network = network;
        return device.queue.flush().catch(() => undefined);
      }),
  );
  const beforeEachTap = fc.array(fc.array(mishap, { maxLength: 3 }), {
    minLength: 5,
    maxLength: 5,
  });
  const property = fc.asyncProperty(beforeEachTap, async (mishaps) => {
    const device = await tablet();
    const tapped = [];
    for (const [place, kind] of ['checkIn', 'lunch', 'resume', 'checkOut', undefined].entries()) {
      for (const befall of mishaps[place]) {
        await befall(device);
        device.pass(10 * minuteMs);
      }
      if (kind) tapped.push(await device.tap(kind));
      device.pass(hourMs);
    }
    device.network = (send) => send();
    await device.queue.flush();
    expect(await device.received()).toEqual(tapped);
    expect(device.storage.entries.size).toBe(0);
  });
  await fc.assert(property, { seed: 17, numRuns: 40 });
}, 120_000);

test('a kiosk that was switched off keeps its taps for the next pairing', async () => {
  const device = await tablet();
  await device.switchOff();
  const tapped = await device.tap('checkIn');
  await expect(device.queue.flush()).rejects.toMatchObject({ problem: { code: 'kiosk_off' } });
  device.pass(hourMs);
  await device.pairAgain();
  await device.queue.flush();
  expect(await device.received()).toEqual([tapped]);
});

test('a tap that the server fails on holds back only its own person', async () => {
  const device = await tablet();
  await device.tap('checkIn');
  device.pass(minuteMs);
  await device.tap('lunch');
  const waiters = await device.tap('checkIn', device.waiter);
  device.network = (send, input) =>
    input?.employeeId === device.cook && input.kind === 'checkIn' ? failWith(500) : send();
  await device.queue.flush();
  expect(await device.received()).toEqual([waiters]);
  expect(device.queue.waiting()).toHaveLength(2);
});

test('the time goes on through sleep, and never starts again before where it stopped', () => {
  let [now, steady] = [morning, 0];
  const clocks = { now: () => now, steady: () => steady };
  const time = createKioskTime(clocks, { aheadMs: 500, atMs: morning + 500 });
  time.setInFront(false);
  [now, steady] = [now + 8 * hourMs, steady + 1000];
  time.setInFront(true);
  const known = time.read();
  expect(known.atMs).toBe(morning + 8 * hourMs + 500);
  now = 0;
  expect(createKioskTime(clocks, known).read().atMs).toBe(known.atMs);
});
