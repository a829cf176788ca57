import { routineJobs } from '../src/routines/jobs';

export const everyDay = [0, 1, 2, 3, 4, 5, 6];

/** A time of January 2027 in Baghdad, such as `02 23:00`. The 2nd is a Saturday. */
export const january = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+03:00`;

/** A company with a manager and two cooks, open every day, at 09:00 on 1 January. */
export async function openKitchen(server) {
  server.setTime(january('01 09:00'));
  const company = await server.company(['manager']);
  const { orgId, owner, manager } = company;
  const [first, second] = [
    await company.hire('employee', 'First cook'),
    await company.hire('employee', 'Second cook'),
  ];
  const hours = { name: 'Kitchen', start: '15:00', end: '23:00', workingDays: everyDay };
  const { id: shiftId } = await owner.post('/shifts', { orgId, graceMinutes: 0, ...hours });
  const peopleIds = [first.employeeId, second.employeeId];
  await owner.post('/roster', { orgId, shiftId, employeeIds: peopleIds, startsOn: '2027-01-01' });

  return {
    ...company,
    first,
    second,
    shiftId,
    addRoutine: (fields) =>
      manager.post('/routines', {
        orgId,
        title: 'Close the kitchen',
        weekdays: everyDay,
        dueTime: '23:00',
        peopleIds,
        ...fields,
      }),

    /** Moves the clock and runs the jobs, as a server that has just started would. */
    async runAt(dayAndTime) {
      server.setTime(january(dayAndTime));
      for (const job of routineJobs) await job.run(server.services);
    },

    tasksOn: ({ id }, day) => manager.list(`/routines/${id}/tasks?date=2027-01-${day}`),

    /** The month's grid, such as `{ '02': 'onTime', '03': 'late missed' }`. */
    async gridOf({ id }) {
      const range = 'from=2027-01-01&to=2027-01-31';
      const days = await manager.list(`/routine-days?orgId=${orgId}&routineId=${id}&${range}`);
      const outcomes = (day) =>
        ['onTime', 'late', 'missed', 'open'].flatMap((name) => Array(day[name]).fill(name));
      return Object.fromEntries(days.map((day) => [day.date.slice(8), outcomes(day).join(' ')]));
    },

    finish: (person, { id, version }, more) =>
      person.patch(`/tasks/${id}`, { version, status: 'done', ...more }),

    setRota: ({ employeeId }, day, shiftId) =>
      owner.put('/rota', { orgId, days: [{ employeeId, date: `2027-01-${day}`, shiftId }] }),

    async giveLeave(person, day) {
      const dates = { startDate: `2027-01-${day}`, endDate: `2027-01-${day}` };
      const { id } = await person.post('/leave', {
        orgId,
        type: 'unpaid',
        reason: 'Ill',
        ...dates,
      });
      await manager.post(`/leave/${id}/approve`, {});
    },

    noticesOf: async (person, kind) =>
      (await person.list(`/notices?workspaceId=${orgId}`)).filter((notice) => notice.kind === kind),
  };
}
