import { hr, members, self } from '../callers';

export const after = ['people', 'attendance', 'leave'];

export const marks = {
  draftAllowance: { text: (world) => `${world}2468013`, readers: hr },
};

export async function addRows({ members, marks, ids }) {
  const calculate = (month) => members.hr.post('/payroll/calculate', { orgId: ids.org, month });
  const lineOf = (run) => run.payslips.find((line) => line.employeeId === ids.employee).id;
  const february = await calculate('2027-02');
  await members.hr.post(`/payroll/${february.id}/process`);
  const march = await calculate('2027-03');
  await members.hr.patch(`/payslips/${lineOf(march)}`, { allowances: marks.draftAllowance });
  return { payslip: lineOf(february), draftRun: march.id, draftLine: lineOf(march) };
}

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
    ['DELETE /payroll/{id}', hr, { id: id.draftRun }],
    ['GET /payslips', members, org],
    ['GET /payslips', [...hr, ...self], { ...ofEmployee, status: 'draft' }],
    ['GET /payslips/{id}', [...hr, ...self], { id: id.payslip }],
    ['GET /payslips/{id}', hr, { id: id.draftLine }],
    ['PATCH /payslips/{id}', hr, { id: id.draftLine, deductions: '1000' }],
  ];
}
