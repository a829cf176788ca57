import { button, field } from './test.js';

const hourMs = 3_600_000;

/**
 * A company in whichever time zone it is now about an hour of the day, so that a test never meets
 * midnight. Every day is a working day.
 */
export async function companyAt(server, hour, roles) {
  const offset = ((hour - new Date().getUTCHours() + 35) % 24) - 11;
  const timeZone = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
  const company = await server.company(roles, { timeZone });
  const { orgId, owner } = company;
  await owner.patch(`/organizations/${orgId}`, { weekend: [] });

  const wall = (ms) => new Date(ms + offset * hourMs).toISOString();
  const dateOf = (daysAgo) => wall(Date.now() - daysAgo * 24 * hourMs).slice(0, 10);
  const instant = (daysAgo, time) =>
    new Date(Date.parse(`${dateOf(daysAgo)}T${time}Z`) - offset * hourMs).toISOString();
  return {
    ...company,
    home: `/w/${orgId}`,
    dateOf,
    instant,
    timeOf: (moment) => wall(Date.parse(moment)).slice(11, 16),
    /** Puts people on a shift that is worked every day, and has been for two months. */
    async putOnShift(people, hours) {
      const usual = { orgId, graceMinutes: 10, workingDays: [0, 1, 2, 3, 4, 5, 6] };
      const { id: shiftId } = await owner.post('/shifts', { ...usual, ...hours });
      const employeeIds = people.map(({ employeeId }) => employeeId);
      await owner.post('/roster', { orgId, shiftId, employeeIds, startsOn: dateOf(62) });
    },
    records: () => owner.list(`/attendance?orgId=${orgId}`),
    /** Has the owner enter a day. A check-out before the check-in is on the next day. */
    enter: ({ employeeId }, daysAgo, from, to) =>
      owner.post('/attendance/corrections', {
        employeeId,
        date: dateOf(daysAgo),
        checkIn: instant(daysAgo, from),
        checkOut: to && instant(to > from ? daysAgo : daysAgo - 1, to),
        reason: 'From the paper sheet',
      }),
  };
}

export async function pickTime(page, label, time) {
  await button(page, new RegExp(`^${label}: `)).click();
  await field(page, 'Time').fill(time);
  await button(page, 'Set time').click();
}

/** Team Attendance keeps the pages around it in a menu. */
export async function chooseFromMore(page, item) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}
