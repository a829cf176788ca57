import { addDays, datesFrom, rangeOfMonth, weekdayOf } from '@ttpm/domain/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

const months = ['02', '03', '04', '05'];
const dayFrom = (first, days) => fc.nat(days).map((day) => addDays(first, day));
const someDays = (maxLength) => fc.uniqueArray(dayFrom('2027-02-10', 70), { maxLength });
const dated = (amount, maxLength) =>
  fc.uniqueArray(fc.record({ startsOn: dayFrom('2027-02-01', 110), amount }), {
    maxLength,
    selector: ({ startsOn }) => startsOn,
  });

/** Spans that don't overlap, and that lie inside the employment whenever its dates arrive. */
const someLeave = fc
  .array(fc.record({ gap: fc.nat(12), days: fc.nat(32), isCancelled: fc.boolean() }), {
    maxLength: 3,
  })
  .map((spans) => {
    let next = '2027-02-10';
    return spans.flatMap(({ gap, days, isCancelled }) => {
      const [startDate, endDate] = [addDays(next, gap), addDays(next, gap + days)];
      next = addDays(endDate, 1);
      return endDate < '2027-04-22' ? [{ startDate, endDate, isCancelled }] : [];
    });
  });

const someFacts = fc.record({
  hireDate: fc.option(dayFrom('2027-02-01', 9), { freq: 2 }),
  lastDay: fc.option(dayFrom('2027-04-22', 35), { freq: 2 }),
  salaries: dated(fc.integer({ min: 300, max: 2000 }), 3),
  allowances: dated(fc.integer({ min: 10, max: 90 }), 2),
  leave: someLeave,
  holidays: someDays(5),
  worked: someDays(5),
});

/** The rules written out once more, for facts that are all known beforehand. */
function owedFor(month, { hireDate, lastDay, salaries, allowances, leave, holidays, worked }) {
  const { from, to } = rangeOfMonth(`2027-${month}`);
  const dates = datesFrom(from, to);
  const employed = dates.filter((date) => date >= (hireDate ?? from) && date <= (lastDay ?? to));
  if (employed.length === 0) return 0;

  const average = (rates, first) => {
    const inOrder = rates.toSorted((a, b) => (a.startsOn < b.startsOn ? -1 : 1));
    const on = (date) => inOrder.findLast(({ startsOn }) => startsOn <= date)?.amount ?? first;
    return dates.reduce((sum, date) => sum + on(date), 0) / dates.length;
  };
  const working = employed.filter((date) => weekdayOf(date) < 5 && !holidays.includes(date));
  const away = working.filter(
    (date) =>
      !worked.includes(date) &&
      leave.some((span) => !span.isCancelled && span.startDate <= date && date <= span.endDate),
  );
  const cutOff = employed.length < dates.length ? 30 - employed.length : 0;
  const unpaid = away.length === working.length ? 30 : Math.min(30, away.length + cutOff);
  return (average(salaries, 900) * (30 - unpaid)) / 30 + average(allowances, 0);
}

/** Each fact and each monthly run as a step, in no particular order. */
function stepsOf({ orgId, owner, employee, setTerms, holiday, work }, facts, run) {
  const { employeeId } = employee;
  const rate =
    (kind) =>
    ({ startsOn, amount }) =>
    () =>
      owner.post('/pay-rates', {
        orgId,
        employeeId,
        kind,
        startsOn,
        amount: String(amount),
        currency: 'USD',
      });
  /** The first call enters the leave, and the second cancels it. */
  function leaveSteps({ startDate, endDate, isCancelled }) {
    let entered;
    async function step() {
      if (entered?.id) return owner.post(`/leave/${entered.id}/cancel`);
      if (entered) return;
      entered = (
        await owner.send('POST', '/leave', {
          orgId,
          employeeId,
          type: 'unpaid',
          startDate,
          endDate,
        })
      ).body;
      expect(entered.status ?? entered.code).toMatch(/approved|no_working_days|already_worked/);
    }
    return isCancelled ? [step, step] : [step];
  }
  return [
    () => setTerms({ hireDate: facts.hireDate }),
    () => setTerms({ lastDay: facts.lastDay }),
    ...facts.salaries.map(rate('salary')),
    ...facts.allowances.map(rate('allowance')),
    ...facts.leave.flatMap(leaveSteps),
    ...facts.holidays.map((date) => () => holiday(date.slice(5))),
    ...facts.worked.map((date) => () => work(date.slice(5))),
    ...months.map((month) => () => run(month)),
  ];
}

test('total pay is the same in whatever order the facts and the runs arrive', async () => {
  const places = fc.array(fc.nat(), { minLength: 30, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(someFacts, places, async (facts, place) => {
      const company = await wagesCompany(server);
      // A colleague keeps every run from being empty.
      await company.setTerms({ baseSalary: '500' }, company.manager);
      company.at('06-15');
      let paid = 0;
      const run = async (month) => {
        paid += Number(company.lineOf(await company.pay(month))?.net ?? 0);
      };
      const steps = stepsOf(company, facts, run).map((step, index) => ({
        step,
        place: place[index],
      }));
      for (const { step } of steps.sort((a, b) => a.place - b.place)) await step();
      await run('06');

      // Only an overpayment that no later pay covered may still be open.
      const open = (await company.differences()).map(({ amount }) => Number(amount));
      const stillOpen = open.reduce((sum, amount) => sum + amount, 0);
      expect(stillOpen).toBeLessThanOrEqual(0);
      const owed = [...months, '06'].reduce((sum, month) => sum + owedFor(month, facts), 0);
      expect(Math.abs(paid + stillOpen - owed)).toBeLessThan(0.08);
    }),
    { seed: 16, numRuns: Number(process.env.PROPERTY_RUNS ?? 25) },
  );
}, 600_000);
