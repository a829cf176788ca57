import { byId, deletedSchema, pageOf } from '@ttpm/domain/fields';
import {
  payrollMonth,
  payrollRunSchema,
  payslipEdit,
  payslipQuery,
  payslipSchema,
  runQuery,
  runSeen,
  runSummarySchema,
} from '@ttpm/domain/payroll/schemas';
import { byOrgId, byRecord } from '../http/locate';
import { command, query } from '../http/route';
import { calculatePayroll } from './calculate';
import { discardDraft, editPayslip, processPayroll } from './commands';
import { listPayslips, listRuns, readPayslip, readRun } from './queries';

const oneRun = { needs: 'managePay', workspace: byRecord('payrollRuns'), params: byId } as const;

const onePayslip = {
  url: '/payslips/:id',
  workspace: byRecord('payslips'),
  params: byId,
  reply: payslipSchema,
};

export const payrollRoutes = [
  command({
    method: 'POST',
    url: '/payroll/calculate',
    summary: "Make a month's draft, or bring it up to date and keep its edits",
    needs: 'managePay',
    workspace: byOrgId,
    input: payrollMonth,
    reply: payrollRunSchema,
    run: calculatePayroll,
  }),
  query({
    url: '/payroll',
    summary: 'Payroll runs without their lines, latest month first',
    needs: 'managePay',
    workspace: byOrgId,
    input: runQuery,
    reply: pageOf(runSummarySchema),
    run: listRuns,
  }),
  query({
    ...oneRun,
    url: '/payroll/:id',
    summary: 'A payroll run with its lines and totals',
    reply: payrollRunSchema,
    run: readRun,
  }),
  command({
    ...oneRun,
    method: 'POST',
    url: '/payroll/:id/process',
    summary: 'Make a draft final and show its payslips to their owners',
    input: runSeen,
    reply: payrollRunSchema,
    run: processPayroll,
  }),
  command({
    ...oneRun,
    method: 'DELETE',
    url: '/payroll/:id',
    summary: 'Discard a draft with its edits',
    reply: deletedSchema,
    run: discardDraft,
  }),
  query({
    url: '/payslips',
    summary: "Payslips: all for HR, otherwise one's own processed ones",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: payslipQuery,
    reply: pageOf(payslipSchema),
    run: listPayslips,
  }),
  query({ ...onePayslip, summary: 'One payslip', needs: 'ownRecords', run: readPayslip }),
  command({
    ...onePayslip,
    method: 'PATCH',
    summary: "Edit a draft's line",
    needs: 'managePay',
    input: payslipEdit,
    run: editPayslip,
  }),
];
