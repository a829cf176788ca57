import { expect, test } from 'vitest';
import { startReleasedServer } from '../../releases/released';

test('released days gain scheduled time and overtime, and none of it waits for approval', async () => {
  const { people, ids } = await startReleasedServer();
  const records = await people.owner.list(`/attendance?orgId=${ids.org}`);
  const closed = records.filter(({ minutes, shiftStart }) => minutes !== null && shiftStart);
  expect(closed.length).toBeGreaterThan(5);
  for (const { minutes, shiftStart, shiftEnd, ...figures } of closed) {
    expect(figures.scheduledMinutes).toBe((Date.parse(shiftEnd) - Date.parse(shiftStart)) / 60_000);
    expect(figures.overtimeMinutes - figures.shortMinutes).toBe(minutes - figures.scheduledMinutes);
  }
  const onDaysOff = records.filter(({ isAllOvertime, minutes }) => isAllOvertime && minutes);
  expect(onDaysOff).not.toEqual([]);
  for (const { minutes, overtimeMinutes } of onDaysOff) expect(overtimeMinutes).toBe(minutes);
  expect((await people.owner.get(`/attendance/attention?orgId=${ids.org}`)).overtime).toEqual([]);
});
