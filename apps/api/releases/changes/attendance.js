import { expect } from 'vitest';

/** The released answers were given at noon, when the returner's grace had long ended. */
const noShow = { name: 'Example Returner', date: '2027-06-15' };
/** Nobody is absent on the day on which they join or come back. */
const firstDays = [
  { name: 'Example Newcomer', date: '2027-04-18' },
  { name: 'Example Returner', date: '2027-05-20' },
];

function withState(sheet, { name, date }, state) {
  const row = sheet.rows.find((each) => each.name === name);
  row.states[Number(date.slice(8)) - 1] = state;
  return row;
}

const timesheetOf = ({ date }) =>
  new RegExp(`^/attendance/timesheet\\?.*month=${date.slice(0, 7)}`);

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const changedAnswers = [
  {
    // A row holds a night that is still on in place of today, and so has no `stillWorking`.
    path: /^\/attendance\/grid\?/,
    update: (grid) => ({
      ...grid,
      rows: grid.rows.map(({ stillWorking, ...row }) =>
        row.name === noShow.name && row.date === noShow.date ? { ...row, state: 'no_show' } : row,
      ),
    }),
  },
  {
    path: /^\/attendance\/month\?.*month=2027-06/,
    update(month) {
      const today = month.days.find(({ date }) => date === noShow.date);
      if (today.state === 'not_in_yet' && today.shift?.start < '12:00') today.state = 'no_show';
      return month;
    },
  },
  {
    path: timesheetOf(noShow),
    update(sheet) {
      withState(sheet, noShow, 'no_show');
      return sheet;
    },
  },
  ...firstDays.map((day) => ({
    path: timesheetOf(day),
    update(sheet) {
      withState(sheet, day, 'not_employed').totals.absences -= 1;
      return sheet;
    },
  })),
  {
    // The clock also holds older days that still lack a check-out.
    path: /^\/attendance\/clock\?/,
    update: ({ records, ...clock }) => ({
      ...clock,
      records: expect.arrayContaining(records.map((record) => expect.objectContaining(record))),
    }),
  },
  {
    // Every line keeps its cells and gains five more. One heading is reworded.
    path: /^\/attendance\/timesheet\/export\?/,
    update(file) {
      const lines = file.csv.replace('Unresolved days', 'Days to check').split('\r\n').slice(0, -1);
      const pattern = lines.map((line) => `${escaped(line)}(,[^,\r]+){5}\r\n`).join('');
      return { ...file, csv: expect.stringMatching(new RegExp(`^${pattern}$`)) };
    },
  },
];
