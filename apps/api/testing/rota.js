import { addDays } from '@ttpm/domain/calendar';
import { attendanceCompany, dayShift, nightShift } from './attendance.js';

export const march = (day) => addDays('2027-03-01', day - 1);

const splitShift = {
  name: 'Split',
  start: '10:00',
  end: '22:00',
  graceMinutes: 10,
  plannedBreak: { kind: 'gap', start: '14:00', end: '18:00' },
};

/** A company with three shifts, and shorthands for one employee's rota by the days of March 2027. */
export async function rotaCompany(server) {
  const company = await attendanceCompany(server);
  const { orgId, owner, manager, employee } = company;
  const { employeeId } = employee;
  const shiftIds = {};
  for (const shift of [dayShift, nightShift, splitShift]) {
    const made = await owner.post('/shifts', { orgId, workingDays: [0, 1, 2, 3, 4], ...shift });
    shiftIds[shift.name] = made.id;
  }
  const idOf = (name) => shiftIds[name] ?? name;
  const nameOf = (id) => Object.keys(shiftIds).find((name) => shiftIds[name] === id) ?? '-';
  const dates = (first, last) => ({ startsOn: march(first), endsOn: last && march(last) });

  return {
    ...company,
    shiftIds,
    assign: (name, first, last) =>
      manager.post('/roster', {
        orgId,
        employeeIds: [employeeId],
        shiftId: idOf(name),
        ...dates(first, last),
      }),
    give: (namesByDay, options) =>
      manager.put('/rota', {
        orgId,
        days: Object.entries(namesByDay).map(([day, name]) => ({
          employeeId,
          date: march(Number(day)),
          shiftId: idOf(name),
        })),
        ...options,
      }),
    repeat: (names, first, last, options) =>
      manager.post('/rota/repeat', {
        orgId,
        patterns: [{ employeeId, shiftIds: names.map(idOf) }],
        ...dates(first, last),
        ...options,
      }),
    swap: (from, to, first, last) =>
      manager.post('/shift-swaps', {
        orgId,
        fromShiftId: idOf(from),
        toShiftId: idOf(to),
        ...dates(first, last),
      }),
    /** The shifts' names in one line, with a dash for none. */
    async rota(first, last) {
      const range = `from=${march(first)}&to=${march(last)}`;
      const days = await manager.list(`/rota?orgId=${orgId}&employeeId=${employeeId}&${range}`);
      return days.map(({ shiftId }) => nameOf(shiftId)).join(' ');
    },
    async takeLeave(first, last, type = 'unpaid') {
      const span = { startDate: march(first), endDate: march(last) };
      const { id } = await employee.post('/leave', { orgId, type, reason: 'Family', ...span });
      return manager.post(`/leave/${id}/approve`, {});
    },
    notices: async () =>
      (await employee.list(`/notices?workspaceId=${orgId}`)).filter(
        ({ kind }) => kind === 'shifts_changed',
      ),
  };
}
