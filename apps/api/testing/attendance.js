/** Baghdad time in 2027, from `03-01 22:30`. */
export const baghdad = (time) => new Date(`2027-${time.replace(' ', 'T')}+03:00`).toISOString();

export const dayShift = { name: 'Day', start: '09:00', end: '17:00', graceMinutes: 10 };
export const nightShift = { name: 'Night', start: '22:00', end: '06:00', graceMinutes: 10 };

/** A company founded on 1 February 2027, with shorthands for one employee's attendance. */
export async function attendanceCompany(server, roles = ['manager', 'employee'], settings = {}) {
  const at = (time) => server.setTime(baghdad(time));
  at('02-01 08:00');
  const company = await server.company(roles, settings);
  const { orgId, owner, manager, employee } = company;

  const tap =
    (path) =>
    (time, waitedMinutes = 0, person = employee) => {
      at(time);
      return person.send('POST', path, { orgId, waitedMs: waitedMinutes * 60_000 });
    };

  return {
    ...company,
    at,
    checkIn: tap('/attendance/check-in'),
    checkOut: tap('/attendance/check-out'),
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
    async leaveAndReturn(leaves, returns, meanwhile) {
      at(leaves);
      await owner.delete(`/memberships/${employee.membershipId}`);
      await meanwhile?.();
      at(returns);
      const again = { orgId, email: employee.email, name: 'Again', role: 'employee' };
      await employee.post(`/invites/${(await owner.post('/invites', again)).id}/accept`);
    },
    async putOnShift(hours, people = [employee]) {
      const shift = await owner.post('/shifts', { orgId, workingDays: [0, 1, 2, 3, 4], ...hours });
      const employeeIds = people.map(({ employeeId }) => employeeId);
      await owner.post('/roster', { orgId, employeeIds, shiftId: shift.id });
      return shift;
    },
  };
}
