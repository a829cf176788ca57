import assert from 'node:assert/strict';
import { vacationDays } from './traffic.js';

async function readAll(client, path) {
  const all = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}&limit=200${cursor && `&cursor=${cursor}`}`);
    all.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}

function tally(items, describe) {
  const counts = {};
  for (const kind of items.map(describe)) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

/** A write that was lost, repeated or half applied puts one of these counts out. */
export async function audit({ company: { owner, orgId }, rounds }) {
  const list = (path) => readAll(owner, `${path}?orgId=${orgId}`);
  const invoices = await list('/invoices');
  const staff = (await list('/employees')).filter(({ id }) => id !== owner.employeeId);
  const numbers = invoices.map(({ number }) => Number(number.match(/\d+$/)[0]));

  assert.deepEqual(
    {
      tasks: tally(await readAll(owner, `/tasks?workspaceId=${orgId}`), (task) => task.status),
      attendance: tally(await list('/attendance'), (record) => record.minutes),
      leave: tally(await list('/leave'), (request) => request.status),
      balances: tally(staff, (person) => person.leaveBalances.vacation),
      invoices: tally(invoices, (invoice) => invoice.paid),
      lastInvoiceNumber: Math.max(...numbers),
      income: tally(await list('/transactions'), (entry) => Number(entry.amount)),
    },
    {
      tasks: { done: rounds, todo: rounds },
      attendance: { 480: rounds },
      leave: { cancelled: rounds },
      balances: { [vacationDays]: staff.length },
      invoices: { '200.00': rounds },
      lastInvoiceNumber: rounds,
      income: { 120: rounds, 80: rounds },
    },
  );
}
