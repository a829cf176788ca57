/** Baghdad time in 2027, from `03-01 22:30`. */
export const baghdad = (time) => new Date(`2027-${time.replace(' ', 'T')}+03:00`).toISOString();

export const dayShift = { name: 'Day', start: '09:00', end: '17:00', graceMinutes: 10 };
export const nightShift = { name: 'Night', start: '22:00', end: '06:00', graceMinutes: 10 };

export const splitShift = {
  ...dayShift,
  name: 'Split',
  start: '10:00',
  end: '22:00',
  plannedBreak: { kind: 'gap', start: '14:00', end: '18:00' },
};
export const shiftWithLunch = {
  ...dayShift,
  plannedBreak: { kind: 'lunch', start: '13:00', end: '13:30' },
};

/** A company founded on 1 February 2027, with shorthands for one employee's attendance. */
export async function attendanceCompany(server, roles = ['manager', 'employee'], settings = {}) {
  const at = (time) => server.setTime(baghdad(time));
  at('02-01 08:00');
  const company = await server.company(roles, settings);
  const { orgId, owner, manager, employee } = company;

  const tap =
    (path, fields) =>
    (time, waitedMinutes = 0, person = employee) => {
      at(time);
      return person.send('POST', path, { ...fields, orgId, waitedMs: waitedMinutes * 60_000 });
    };

  return {
    ...company,
    at,
    checkIn: tap('/attendance/check-in'),
    checkOut: tap('/attendance/check-out'),
    lunch: tap('/attendance/break', { kind: 'lunch' }),
    shortBreak: tap('/attendance/break', { kind: 'short' }),
    resume: tap('/attendance/resume'),
    correct: (date, fields, by = manager) =>
      by.send('POST', '/attendance/corrections', {
        employeeId: employee.employeeId,
        date: `2027-${date}`,
        reason: 'Phone was dead',
        ...fields,
      }),
    request: (date, fields, by = employee) =>
      by.send('POST', '/attendance/requests', {
        orgId,
        date: `2027-${date}`,
        reason: 'I forgot',
        ...fields,
      }),
    day: (date, person = employee) =>
      person.get(`/attendance/day?orgId=${orgId}&date=2027-${date}`),
    attention: (person = manager) => person.get(`/attendance/attention?orgId=${orgId}`),
    bell: (person = employee) => person.list(`/notices?workspaceId=${orgId}`),
    /** Today's rows, or a date's, by the role in each person's name. */
    async grid(date) {
      const { rows } = await owner.get(
        `/attendance/grid?orgId=${orgId}${date ? `&date=${date}` : ''}`,
      );
      return Object.fromEntries(rows.map((row) => [row.name.replace('Test ', ''), row]));
    },
    month: (month = '2027-03') => employee.get(`/attendance/month?orgId=${orgId}&month=${month}`),
    async approveLeave(date) {
      const leave = { orgId, type: 'unpaid', startDate: date, endDate: date, reason: 'Family' };
      const { id } = await employee.post('/leave', leave);
      return owner.post(`/leave/${id}/approve`);
    },
    async leaveAndReturn(leaves, returns, meanwhile) {
      at(leaves);
      await owner.delete(`/memberships/${employee.membershipId}`);
      await meanwhile?.();
      at(returns);
      const again = { orgId, email: employee.email, name: 'Test employee', role: 'employee' };
      await employee.post(`/invites/${(await owner.post('/invites', again)).id}/accept`);
    },
    async putOnShift(hours, people = [employee], dates = {}) {
      const shift =
        (await owner.list(`/shifts?orgId=${orgId}`)).find(({ name }) => name === hours.name) ??
        (await owner.post('/shifts', { orgId, workingDays: [0, 1, 2, 3, 4], ...hours }));
      const employeeIds = people.map(({ employeeId }) => employeeId);
      await owner.post('/roster', { orgId, employeeIds, shiftId: shift.id, ...dates });
      return shift;
    },
  };
}
