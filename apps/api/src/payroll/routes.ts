import type { payrollContract } from '@ttpm/domain/payroll/contract';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { calculatePayroll } from './calculate';
import { addAllOvertime, discardDraft, editPayslip } from './commands';
import { listDifferences, waiveDifference } from './differences';
import { exportRun } from './export';
import { processPayroll } from './process';
import { listPayslips, listRuns, readPayslip, readRun } from './queries';
import { addRate, correctRate, listRates, removeRate } from './rateCommands';
import { sendToBooks } from './sendToBooks';
import { readPaySettings, setPaySettings } from './settings';

export const payrollRoutes: Handlers<typeof payrollContract> = {
  'POST /payroll/calculate': { workspace: byOrgId, run: calculatePayroll },
  'GET /payroll': { workspace: byOrgId, run: listRuns },
  'GET /payroll/:id': { workspace: byRecord('payrollRuns'), run: readRun },
  'POST /payroll/:id/process': { workspace: byRecord('payrollRuns'), run: processPayroll },
  'POST /payroll/:id/overtime': { workspace: byRecord('payrollRuns'), run: addAllOvertime },
  'POST /payroll/:id/send-to-books': { workspace: byRecord('payrollRuns'), run: sendToBooks },
  'GET /payroll/:id/export': { workspace: byRecord('payrollRuns'), run: exportRun },
  'DELETE /payroll/:id': { workspace: byRecord('payrollRuns'), run: discardDraft },
  'GET /payslips': { workspace: byOrgId, run: listPayslips },
  'GET /payslips/:id': { workspace: byRecord('payslips'), run: readPayslip },
  'PATCH /payslips/:id': { workspace: byRecord('payslips'), run: editPayslip },
  'GET /pay-differences': { workspace: byOrgId, run: listDifferences },
  'POST /pay-differences/:id/waive': {
    workspace: byRecord('payDifferences'),
    run: waiveDifference,
  },
  'GET /pay-rates': { workspace: byOrgId, run: listRates },
  'POST /pay-rates': { workspace: byOrgId, run: addRate },
  'PATCH /pay-rates/:id': { workspace: byRecord('payRates'), run: correctRate },
  'DELETE /pay-rates/:id': { workspace: byRecord('payRates'), run: removeRate },
  'GET /pay-settings': { workspace: byOrgId, run: readPaySettings },
  'PUT /pay-settings': { workspace: byOrgId, run: setPaySettings },
};
