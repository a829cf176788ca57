import { deletedSchema, pageOf } from '../fields';
import type { Routes } from '../routes';
import {
  payrollMonth,
  payrollRunSchema,
  payslipEdit,
  payslipQuery,
  payslipSchema,
  runQuery,
  runSeen,
  runSummarySchema,
} from './schemas';

export const payrollContract = {
  'POST /payroll/calculate': {
    summary: "Make a month's draft, or bring it up to date and keep its edits",
    needs: 'managePay',
    input: payrollMonth,
    reply: payrollRunSchema,
  },
  'GET /payroll': {
    summary: 'Payroll runs without their lines, latest month first',
    needs: 'managePay',
    input: runQuery,
    reply: pageOf(runSummarySchema),
  },
  'GET /payroll/:id': {
    summary: 'A payroll run with its lines and totals',
    needs: 'managePay',
    reply: payrollRunSchema,
  },
  'POST /payroll/:id/process': {
    summary: 'Make a draft final and show its payslips to their owners',
    needs: 'managePay',
    input: runSeen,
    reply: payrollRunSchema,
  },
  'DELETE /payroll/:id': {
    summary: 'Discard a draft with its edits',
    needs: 'managePay',
    reply: deletedSchema,
  },
  'GET /payslips': {
    summary: "Payslips: all for HR, otherwise one's own processed ones",
    needs: 'ownRecords',
    input: payslipQuery,
    reply: pageOf(payslipSchema),
  },
  'GET /payslips/:id': {
    summary: 'One payslip',
    needs: 'ownRecords',
    reply: payslipSchema,
  },
  'PATCH /payslips/:id': {
    summary: "Edit a draft's line",
    needs: 'managePay',
    input: payslipEdit,
    reply: payslipSchema,
  },
} satisfies Routes;
