import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { makeCompany } from '../../apps/api/testing/client.js';

export const vacationDays = 20;
const writers = 4;

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** Ten writes, most of which change several tables at once. */
async function writeRound(write, { orgId, owner }, person, round) {
  const { employeeId } = person;
  const task = await write(owner, 'POST', '/tasks', {
    workspaceId: orgId,
    title: `${employeeId} ${round}`,
    assigneeId: employeeId,
    repeat: 'weekly',
  });
  await write(person, 'PATCH', `/tasks/${task.id}`, { version: 1, status: 'done' });

  const date = daysAgo(round + 2);
  await write(owner, 'POST', '/attendance/corrections', {
    employeeId,
    date,
    checkIn: `${date}T06:00:00Z`,
    checkOut: `${date}T14:00:00Z`,
    reason: 'Missed day',
  });

  const monday = { startDate: '2099-03-02', endDate: '2099-03-02' };
  const leave = await write(person, 'POST', '/leave', { orgId, type: 'vacation', ...monday });
  await write(owner, 'POST', `/leave/${leave.id}/approve`, {});
  await write(owner, 'POST', `/leave/${leave.id}/cancel`, {});

  const invoice = await write(owner, 'POST', '/invoices', {
    orgId,
    clientName: 'Example Client',
    currency: 'USD',
    issueDate: date,
    dueDate: '2099-03-31',
    lines: [{ description: 'Shelving', qty: 2, unitPrice: '250' }],
  });
  await write(owner, 'POST', `/invoices/${invoice.id}/send`, {});
  for (const amount of ['120', '80']) {
    await write(owner, 'POST', `/invoices/${invoice.id}/payments`, { amount, date });
  }
}

/** Several people write without pause. Like the app's queue, each resends until it is confirmed. */
export async function startTraffic(signIn) {
  const company = await makeCompany(signIn, []);
  const traffic = { company, confirmed: 0, rounds: 0, failures: {}, finish };
  let running = true;

  async function write(client, method, path, body) {
    const headers = { 'idempotency-key': randomUUID() };
    for (;;) {
      const reply = await client.send(method, path, body, headers).catch(() => undefined);
      if (reply?.status === 200) {
        traffic.confirmed += 1;
        return reply.body;
      }
      if (reply && reply.status !== 503) {
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      }
      const code = reply?.body.code ?? 'no answer';
      traffic.failures[code] = (traffic.failures[code] ?? 0) + 1;
      await sleep(50);
    }
  }

  async function keepWriting(person) {
    for (let round = 0; running; round += 1) {
      await writeRound(write, company, person, round);
      traffic.rounds += 1;
    }
  }

  const people = [];
  while (people.length < writers) {
    const person = await company.hire('employee');
    const leaveBalances = { vacation: vacationDays };
    await company.owner.patch(`/employees/${person.employeeId}`, { leaveBalances });
    people.push(person);
  }
  const writing = Promise.all(people.map(keepWriting));

  /** Lets everyone complete the round in hand. */
  async function finish() {
    running = false;
    await writing;
  }
  return traffic;
}
