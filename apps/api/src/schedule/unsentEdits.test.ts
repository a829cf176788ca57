import { datesFrom } from '@ttpm/domain/calendar';
import { calendarOf } from '@ttpm/domain/schedule/layers';
import { sheetEffects } from '@ttpm/domain/schedule/sheetEffects';
import { scheduleEdits } from '@ttpm/domain/schedule/edits';
import { toRequest } from '@ttpm/domain/routes';
import { calledShiftOn, isDayOff } from '@ttpm/domain/schedule/workCalendar';
import { expect, test } from 'vitest';
import { createDice } from '../../standIn/dice';
import { baghdad } from '../../testing/attendance';
import { march, rotaCompany } from '../../testing/rota';
import { startServer } from '../../testing/server';

const server = await startServer();

function daysIn(sheet) {
  const calendar = calendarOf(sheet, sheet.people[0], sheet);
  return datesFrom(sheet.from, sheet.to).map((date) => ({
    date,
    shift: calledShiftOn(calendar, date),
    isOff: isDayOff(calendar, date),
  }));
}

function anyEdit(dice, { orgId, employee: { employeeId }, shiftIds }) {
  const pick = (items) => items[dice.between(0, items.length - 1)];
  const shiftId = () => pick(Object.values(shiftIds));
  const choice = () => pick([shiftId(), shiftId(), null, 'usual']);
  const first = dice.between(1, 24);
  const span = { startsOn: march(first), endsOn: march(first + dice.between(0, 9)) };
  const employeeIds = [employeeId];
  if (dice.chance(0.03)) return ['deleteShift', { id: shiftId() }];
  const [kind, input] = pick([
    ['assignShift', { employeeIds, shiftId: shiftId(), ...span }],
    ['assignShift', { employeeIds, shiftId: pick([shiftId(), null]), startsOn: span.startsOn }],
    ['setRotaDays', { days: [{ employeeId, date: span.startsOn, shiftId: choice() }] }],
    [
      'setRotaDays',
      { days: [{ employeeId, date: span.endsOn, shiftId: choice() }], keepLeave: true },
    ],
    [
      'repeatRota',
      {
        ...span,
        patterns: [{ employeeId, shiftIds: [choice(), choice(), choice()] }],
        replace: dice.chance(0.5),
      },
    ],
    ['createSwap', { fromShiftId: shiftId(), toShiftId: shiftId(), ...span }],
    [
      'changeShift',
      { id: shiftId(), hoursFrom: span.startsOn, workingDays: [dice.between(0, 5), 6] },
    ],
    ['createHoliday', { date: span.endsOn, name: 'Eid' }],
  ]);
  return [kind, { ...input, ...(!input.id && { orgId }) }];
}

test.each([1, 2, 3, 4, 5, 6])(
  'unsent edits show what the server makes of them (%i)',
  async (seed) => {
    const dice = createDice(`rota ${seed}`);
    const company = await rotaCompany(server);
    const { orgId, manager, employee, at, takeLeave } = company;
    await takeLeave(15, 17);
    at('03-12 09:00');
    const range = `from=${march(1)}&to=${march(35)}`;
    const read = () =>
      manager.get(`/rota/sheet?orgId=${orgId}&employeeId=${employee.employeeId}&${range}`);

    let [shown, accepted] = [await read(), 0];
    for (let step = 0; step < 40; step++) {
      const [kind, input] = anyEdit(dice, company);
      const { method, path, body } = toRequest(scheduleEdits[kind].route, input);
      const answer = await manager.send(method, path, body);
      expect(answer.status).toBeLessThan(500);
      if (answer.status >= 300) continue;
      accepted++;
      const edit = { input, recordId: answer.body.id, at: baghdad('03-12 09:00') };
      shown = sheetEffects[kind](shown, { ...edit, timeZone: shown.timeZone });
      expect(daysIn(shown), `after ${kind}`).toEqual(daysIn(await read()));
    }
    expect(accepted).toBeGreaterThan(10);
  },
);
