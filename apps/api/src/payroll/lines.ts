// How payslips are stored.
import { workingsSchema, type Payslip, type Workings } from '@ttpm/domain/payroll/schemas';
import { noUnpaidDays } from '@ttpm/domain/payroll/unpaidDays';
import type { Sql } from '../database/database';
import type { PayslipRow } from './tables';

const defaultWorkings = workingsSchema.parse({});

export function selectPayslips(db: Sql) {
  return db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .innerJoin('employees', 'employees.id', 'payslips.employeeId')
    .selectAll('payslips')
    .select(['status', 'employees.name as nameToday']);
}

type Selected = PayslipRow & Pick<Payslip, 'status'> & { nameToday: string };

export function toPayslip({ unpaid, workings, nameToday, ...row }: Selected): Payslip {
  return {
    ...row,
    ...defaultWorkings,
    ...(JSON.parse(workings) as Partial<Workings>),
    unpaid: { ...noUnpaidDays, ...(JSON.parse(unpaid) as Partial<Payslip['unpaid']>) },
    employeeName: row.status === 'draft' ? nameToday : row.employeeName,
  };
}

export function toRow(line: Omit<Payslip, 'status'>): PayslipRow {
  const { id, orgId, runId, month, employeeId, employeeName, version } = line;
  const { base, allowances, deductions, unpaidDays, net, currency, salary } = line;
  return {
    ...{ id, orgId, runId, month, employeeId, employeeName, version },
    ...{ base, allowances, deductions, unpaidDays, net, currency, salary },
    absences: line.absences,
    missingCheckOuts: line.missingCheckOuts,
    unpaid: JSON.stringify(line.unpaid),
    workings: JSON.stringify(workingsSchema.parse(line)),
  };
}

export async function readLines(db: Sql, runId: string): Promise<Payslip[]> {
  const rows = await selectPayslips(db)
    .where('runId', '=', runId)
    .orderBy('payslips.employeeName')
    .orderBy('employees.id')
    .execute();
  return rows.map(toPayslip);
}
