import type { payrollContract } from '@ttpm/domain/payroll/contract';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { calculatePayroll } from './calculate';
import { discardDraft, editPayslip, processPayroll } from './commands';
import { listPayslips, listRuns, readPayslip, readRun } from './queries';

export const payrollRoutes: Handlers<typeof payrollContract> = {
  'POST /payroll/calculate': { workspace: byOrgId, run: calculatePayroll },
  'GET /payroll': { workspace: byOrgId, run: listRuns },
  'GET /payroll/:id': { workspace: byRecord('payrollRuns'), run: readRun },
  'POST /payroll/:id/process': { workspace: byRecord('payrollRuns'), run: processPayroll },
  'DELETE /payroll/:id': { workspace: byRecord('payrollRuns'), run: discardDraft },
  'GET /payslips': { workspace: byOrgId, run: listPayslips },
  'GET /payslips/:id': { workspace: byRecord('payslips'), run: readPayslip },
  'PATCH /payslips/:id': { workspace: byRecord('payslips'), run: editPayslip },
};
