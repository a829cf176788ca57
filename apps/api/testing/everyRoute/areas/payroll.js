import { hr, members, self } from '../callers';

export const after = ['people', 'attendance', 'leave'];

export const marks = {
  draftAllowance: { text: (world) => `${world}2468013`, readers: hr },
  standingAllowance: { text: (world) => `${world}1357024`, readers: hr },
};

export async function addRows({ members, marks, ids }) {
  const calculate = (month) => members.hr.post('/payroll/calculate', { orgId: ids.org, month });
  const lineOf = (run) => run.payslips.find((line) => line.employeeId === ids.employee).id;
  // With one earner, the total that goes to the books would be that person's salary.
  await members.hr.post('/employees', {
    orgId: ids.org,
    name: 'Second earner',
    hireDate: '2027-01-01',
    baseSalary: '600000',
    salaryCurrency: 'IQD',
  });
  const february = await calculate('2027-02');
  await members.hr.post(`/payroll/${february.id}/process`);
  await members.hr.post(`/payroll/${february.id}/send-to-books`);
  const ofEmployee = { orgId: ids.org, employeeId: ids.employee };
  const allowance = await members.hr.post('/pay-rates', {
    ...ofEmployee,
    kind: 'allowance',
    amount: marks.standingAllowance,
    currency: 'IQD',
    startsOn: '2027-02-01',
  });
  const [difference] = await members.hr.list(`/pay-differences?orgId=${ids.org}`);
  // Someone whose first salary comes after February was processed has missed that month.
  await members.hr.post('/employees', { orgId: ids.org, name: 'Late entry', baseSalary: '500' });
  await members.hr.put('/pay-settings', { orgId: ids.org, overtimeRate: '2' });
  const march = await calculate('2027-03');
  await members.hr.patch(`/payslips/${lineOf(march)}`, { allowances: marks.draftAllowance });
  return {
    payslip: lineOf(february),
    draftRun: march.id,
    draftLine: lineOf(march),
    processedRun: february.id,
    payRate: allowance.id,
    payDifference: difference.id,
  };
}

const raise = { kind: 'salary', amount: '950000', startsOn: '2027-04-01' };

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const ofEmployee = { orgId: id.org, employeeId: id.employee };
  const month = { month: '2027-03' };
  return [
    ['POST /payroll/calculate', hr, { ...org, ...month }],
    ['GET /payroll', hr, org],
    ['GET /payroll/{id}', hr, { id: id.draftRun }],
    ['POST /payroll/{id}/process', hr, { id: id.draftRun }],
    ['POST /payroll/{id}/overtime', hr, { id: id.draftRun }],
    ['POST /payroll/{id}/send-to-books', hr, { id: id.processedRun }],
    ['GET /payroll/{id}/export', hr, { id: id.draftRun }],
    ['DELETE /payroll/{id}', hr, { id: id.draftRun }],
    ['GET /payslips', members, org],
    ['GET /payslips', [...hr, ...self], { ...ofEmployee, status: 'draft' }],
    ['GET /payslips/{id}', [...hr, ...self], { id: id.payslip }],
    ['GET /payslips/{id}', hr, { id: id.draftLine }],
    ['PATCH /payslips/{id}', hr, { id: id.draftLine, deductions: '1000' }],
    ['PATCH /payslips/{id}', hr, { id: id.draftLine, difference: { id: id.payDifference, isWaived: true } }],
    ['GET /pay-differences', hr, org],
    ['GET /pay-differences', hr, ofEmployee],
    ['POST /pay-differences/{id}/waive', hr, { id: id.payDifference }],
    ['GET /pay-rates', hr, ofEmployee],
    ['POST /pay-rates', hr, { ...ofEmployee, ...raise, currency: 'IQD' }],
    ['PATCH /pay-rates/{id}', hr, { id: id.payRate, amount: '30000' }],
    ['DELETE /pay-rates/{id}', hr, { id: id.payRate }],
    ['GET /pay-settings', hr, org],
    ['PUT /pay-settings', hr, { ...org, overtimeRate: '1.25' }],
  ];
}

export const ownRecordChanges = (id, { employeeId }) => [
  ['POST /pay-rates', { orgId: id.org, employeeId, ...raise, currency: 'USD' }],
];
