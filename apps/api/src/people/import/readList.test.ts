import { addDays } from '@ttpm/domain/calendar';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { makeWorkbook } from '../../../testing/workbook';
import { readDate } from './dates';
import { readList } from './readList';

const today = '2027-01-06';
const read = (file, options = {}) =>
  readList({
    base64: Buffer.from(file).toString('base64'),
    today,
    localCurrency: 'IQD',
    ...options,
  });
const faults = ({ problems }) => problems.map(({ row, column, code }) => [row, column, code]);
const column = (heading, cells, options) =>
  read(
    [`Name\t${heading}`, ...cells.map((cell, at) => `Person ${at}\t${cell}`)].join('\n'),
    options,
  );

const expected = [
  {
    name: 'Nadia Sample',
    email: 'nadia@example.com',
    phone: '07510000011',
    jobTitle: 'Baker',
    hireDate: '2021-11-25',
    baseSalary: '1100000',
    salaryCurrency: 'IQD',
    leaveBalances: { vacation: 20 },
  },
  {
    name: 'حسن تجريبي',
    email: '',
    phone: null,
    jobTitle: 'Waiter',
    hireDate: '2023-02-05',
    baseSalary: '550000',
    salaryCurrency: 'IQD',
    leaveBalances: { vacation: 0 },
  },
  {
    name: 'Sample, Karwan',
    email: '',
    phone: null,
    jobTitle: '',
    hireDate: null,
    baseSalary: '820.75',
    salaryCurrency: 'USD',
    leaveBalances: { vacation: 12 },
  },
];

const plain = `Name,Email,Phone,Job title,Hire date,Salary,Currency,Vacation days
Nadia Sample,nadia@example.com,07510000011,Baker,2021-11-25,1100000,IQD,20
حسن تجريبي,,,Waiter,2023-02-05,550000,IQD,
"Sample, Karwan",,,,,820.75,USD,12`;

const arabic = `مطعم تجريبي
قائمة العاملين;2027

ت;الأسم الثلاثي;الايميل;رقم الموبايل;المهنة;تاريخ المباشرة;الراتب الشهري;رصيد الاجازات
١;Nadia Sample;NADIA@example.com;٠٧٥١ ٠٠٠ ٠٠١١;Baker;٢٥/١١/٢٠٢١;١٬١٠٠٬٠٠٠ د.ع;٢٠ يوم
;;;;;;;
٢;حسن تجريبي;لا يوجد;-;Waiter;٥/٢/٢٠٢٣;550.000 دينار;
٣;Sample, Karwan;;;;;820,75 دولار;12
٤;;;;;;;
;المجموع;;;;;1650000;`.replace('١٬١٠٠٬٠٠٠', '١.١٠٠.٠٠٠');

const workbook = makeWorkbook({
  Notes: [['Prices for the week']],
  Staff: [
    ['Our people'],
    [],
    [
      'Start date',
      'Employee name',
      'Position',
      'Mobile',
      'E-mail',
      'Basic salary',
      'Currency',
      'Annual leave',
    ],
    [
      new Date('2021-11-25'),
      'Nadia Sample',
      'Baker',
      '0751-000-0011',
      'nadia@example.com',
      1100000.0000000002,
      'iqd',
      20,
    ],
    [44962, 'حسن تجريبي', 'Waiter', '', '', 550000, 'IQD', ''],
    ['', 'Sample, Karwan', '', '', '', 820.75, '$', 12],
  ],
});

test.each([
  ['plain text', plain],
  ['Windows line ends and a byte order mark', `\ufeff${plain.replaceAll('\n', '\r\n')}`],
  ['a space after each comma', plain.replace(/,(?! )/g, ', ')],
  ["Excel's Unicode text", iconv.encode(plain.replace(/,(?! )/g, '\t'), 'utf16')],
  ['the Arabic Windows code page', iconv.encode(plain, 'windows-1256')],
  ['an Arabic office list', arabic],
  ['a workbook', workbook],
])('%s gives the same people', async (_form, file) => {
  const { people, problems } = await read(file);
  expect(problems).toEqual([]);
  expect(people).toMatchObject(expected);
});

test('an English list with a single accent is read as UTF-8', async () => {
  const file = 'Name,Job title\nJosé Martin,Head of the kitchen\nAnn,Accountant and the rest';
  expect((await read(file)).people[0].name).toBe('José Martin');
});

describe('a hire date', () => {
  test.each([
    '23/10/2022',
    '23.10.22',
    '23 Oct 2022',
    '44857',
    '10/23/2022',
    'October 23rd, 2022',
    '23-oct-22',
    '2022/10/23',
    '20221023',
    '2022-10-23 00:00:00',
    '٢٣ تشرين الأول ٢٠٢٢',
    '23 أكتوبر 2022م',
  ])('%s is 23 October 2022', async (typed) => {
    expect((await column('Hire date', [typed])).people[0].hireDate).toBe('2022-10-23');
  });

  test.each(['31/02/2022', '2022', 'Oct 2022', 'last year', '13/13/2022'])(
    '%s is no date',
    async (typed) => {
      expect(faults(await column('Hire date', [typed]))).toEqual([[2, 'Hire date', 'not_a_date']]);
    },
  );

  test('follows the order that another row proves, unless the rows disagree', async () => {
    const first = async (other) =>
      (await column('Hired', ['03/04/2022', other])).people[0].hireDate;
    expect(await first('25/04/2022')).toBe('2022-04-03');
    expect(await first('04/25/2022')).toBe('2022-03-04');
    expect(faults(await column('Hired', ['03/04/2022', '25/04/2022', '04/25/2022']))).toEqual([
      [2, 'Hired', 'dateOrder'],
    ]);
  });

  test('reads back in every spelling, across sixty years', () => {
    for (let day = '1968-01-01'; day < '2028'; day = addDays(day, 37)) {
      const [year, month, date] = day.split('-');
      const serial = String(Date.parse(day) / 864e5 + 25569);
      expect(readDate(`${date}.${month}.${year.slice(2)}`, today).dayFirst).toBe(day);
      expect(readDate(`${+month}/${+date}/${year}`, today).monthFirst).toBe(day);
      expect(readDate(new Date(day).toUTCString().slice(0, 16), today).dayFirst).toBe(day);
      expect(readDate(serial, today).dayFirst).toBe(day);
    }
  });
});

describe('a salary', () => {
  test('takes its currency from the heading, and otherwise asks', async () => {
    const dinars = [{ baseSalary: '700000', salaryCurrency: 'IQD' }];
    expect((await column('Salary (IQD)', ['700000'])).people).toMatchObject(dinars);
    expect((await column('الراتب بالدينار', ['700000'])).people).toMatchObject(dinars);
    expect((await column('Salary', ['700000'])).problems).toMatchObject([
      { question: { name: 'currency', options: ['IQD', 'USD'] } },
    ]);
    expect(
      (await column('Salary', ['700000'], { answers: { currency: 'IQD' } })).people,
    ).toMatchObject(dinars);
  });

  test('asks what the point in 600.000 marks', async () => {
    const amount = async (pointMarks) =>
      (await column('Salary', ['600.000 IQD'], { answers: { pointMarks } })).people[0].baseSalary;
    expect(faults(await column('Salary', ['600.000 IQD']))).toEqual([[2, 'Salary', 'pointMarks']]);
    expect([await amount('thousands'), await amount('decimals')]).toEqual(['600000', '600']);
  });

  test.each([
    ['750 ألف', 'not_a_number'],
    ['#DIV/0!', 'not_a_number'],
    ['-5 USD', 'negative'],
    ['100.50 IQD', 'whole_units'],
    ['$500 IQD', 'two_currencies'],
    ['€500', 'other_currency:IQD'],
  ])('%s is a problem', async (typed, code) => {
    expect(faults(await column('Salary', [typed]))).toEqual([[2, 'Salary', code]]);
  });

  test('by the year or the day is not taken for a monthly one', async () => {
    for (const heading of ['Annual salary', 'Salary (annual)', 'Day pay', 'Wage/day']) {
      expect((await column(heading, ['$9000'])).columns[1].field, heading).toBeNull();
    }
  });

  test("that a workbook's formula could not work out is a problem", async () => {
    const file = makeWorkbook({
      Staff: [
        ['Name', 'Salary'],
        ['Nadia', { error: '#REF!' }],
      ],
    });
    expect(faults(await read(file))).toEqual([[2, 'Salary', 'not_a_number']]);
  });
});

describe('columns', () => {
  test('join the parts of a name, with the family name last', async () => {
    const { people } = await read("Surname,First name,Father's name\nSample,Nadia,Omar");
    expect(people[0].name).toBe('Nadia Omar Sample');
  });

  test('that hold the same thing must be chosen between', async () => {
    const file = 'Name,الاسم,Phone,Mobile\nNadia,نادية,07510000011,07510000012';
    expect(faults(await read(file))).toEqual([
      [1, 'الاسم', 'two_columns'],
      [1, 'Mobile', 'two_columns'],
    ]);
    const { people } = await read(file, { columns: [null, 'name', null, 'phone'] });
    expect(people).toMatchObject([{ name: 'نادية', phone: '07510000012' }]);
  });

  test('with no headings are asked about, and the first person is kept', async () => {
    const pasted = 'Nadia Sample\tWorker\nOmar Sample\tBaker';
    const answers = { firstRowIs: 'person' };
    expect(faults(await read(pasted))).toEqual([[1, '', 'firstRowIs']]);
    expect(faults(await read(pasted, { answers }))).toEqual([[1, '', 'no_name_column']]);
    const { people } = await read(pasted, { answers, columns: ['name', 'jobTitle'] });
    expect(people.map(({ name }) => name)).toEqual(['Nadia Sample', 'Omar Sample']);
  });
});

test('a workbook with two staff sheets asks which', async () => {
  const file = makeWorkbook({ Old: [['Name'], ['Nadia']], New: [['Name'], ['Omar']] });
  expect((await read(file)).problems).toMatchObject([{ question: { options: ['Old', 'New'] } }]);
  expect((await read(file, { answers: { sheet: 'New' } })).people).toMatchObject([
    { name: 'Omar' },
  ]);
});

test('problems are named by row and column, and a row can be left out', async () => {
  const file = `Staff

Name,Email,Phone
Nadia,nadia@example.com,
,omar@example.com,
Sara,sara@,7.7E+09
Zaid,NADIA@example.com,
Sample, Karwan,,07510000011
???? ???,,
Hiba,,
hiba,,`;
  expect(faults(await read(file))).toEqual(
    expect.arrayContaining([
      [5, 'Name', 'required'],
      [6, 'Email', 'not_an_email'],
      [6, 'Phone', 'not_a_phone'],
      [7, 'Email', 'same_address:4'],
      [8, '', 'extra_cells'],
      [9, 'Name', 'lost_letters'],
      [11, 'Name', 'same_person:10'],
    ]),
  );
  expect(faults(await read(file, { skipRows: [5, 6, 7, 8, 9, 11] }))).toEqual([]);
  expect(faults(await read('Name,Job\n"Nadia,Baker\nOmar,Cook'))).toEqual([[2, '', 'open_quote']]);
});
