import { describe, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/ports.js';
import { apiClient } from '../testing/client';
import { onPostgres } from '../testing/database';
import { waitFor } from '../testing/process';
import { startDemo } from './demo';

describe.skipIf(onPostgres)('the demo', { timeout: 180_000 }, () => {
  test.each([
    ['a working morning', '2027-03-17T07:00:00Z'],
    ['the first minute of a month, on a Friday', '2027-09-30T21:00:00Z'],
  ])('fills every area when started on %s', async (_when, instant) => {
    const demo = await startDemo({ now: Date.parse(instant) });
    onTestFinished(demo.close);
    demo.setTime(instant);
    const { owner, employee } = demo.as;
    const list = (path, person = owner) =>
      person.list(`${path}?orgId=${demo.orgId}&workspaceId=${demo.orgId}`);

    expect(await list('/employees')).toHaveLength(28);
    for (const path of ['/kiosks', '/projects', '/shifts', '/holidays', '/transactions']) {
      expect(await list(path), path).not.toEqual([]);
    }
    for (const path of ['/tasks', '/attendance', '/leave', '/payslips']) {
      expect(await list(path, employee), path).not.toEqual([]);
    }
    const statuses = async (path) => new Set((await list(path)).map(({ status }) => status));
    expect(await statuses('/payroll')).toEqual(new Set(['draft', 'processed']));
    expect(await statuses('/leave')).toEqual(new Set(['pending', 'approved', 'rejected']));
    expect((await statuses('/invoices')).size).toBe(6);
    const attention = await owner.get(`/attendance/attention?orgId=${demo.orgId}`);
    for (const kind of ['requests', 'missingCheckOuts', 'unconfirmed']) {
      expect(attention[kind], kind).not.toEqual([]);
    }

    const browser = apiClient(demo.url);
    const signedIn = await browser.send('POST', '/demo/sign-in/hr');
    const cookie = signedIn.headers.get('set-cookie').split(';')[0];
    expect((await browser.post('/auth/refresh', {}, { cookie })).user.email).toBe('hr@example.com');
    expect((await browser.send('POST', '/demo/sign-in/constructor')).status).toBe(404);
  });

  test('a visitor who arrives while it is filling waits, and is then served', async () => {
    const port = await freePort();
    const starting = startDemo({ port });
    onTestFinished(async () => (await starting).close());
    const ask = () => fetch(`http://127.0.0.1:${port}/demo/state`).catch(() => undefined);
    const reply = await waitFor('the demo to listen', ask);
    expect(reply.status).toBe(200);
    expect((await reply.json()).people).toHaveLength(7);
  });
});
