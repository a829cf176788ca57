import { z } from 'zod';
import { language } from '../accounts/schemas';
import { csvFileSchema } from '../csv';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { newPayRate, payRateChanges, payRateSchema } from './rateSchemas';
import {
  differenceQuery,
  openDifferenceSchema,
  paySettingsForm,
  paySettingsSchema,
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
  'POST /payroll/:id/overtime': {
    summary: "Add all approved overtime to a draft's allowances, except on one's own line",
    needs: 'managePay',
    input: runSeen,
    reply: payrollRunSchema,
  },
  'POST /payroll/:id/send-to-books': {
    summary: "Hand a processed month's total in each currency to the accountant, once",
    needs: 'managePay',
    reply: payrollRunSchema,
  },
  'GET /payroll/:id/export': {
    summary: "A run's lines as CSV",
    needs: 'managePay',
    input: z.object({ language: language.default('en') }),
    reply: csvFileSchema,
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
  'GET /pay-differences': {
    summary: 'What processed months should have paid otherwise, and no run has carried yet',
    needs: 'managePay',
    input: differenceQuery,
    reply: pageOf(openDifferenceSchema),
  },
  'POST /pay-differences/:id/waive': {
    summary: 'Close a difference without carrying it. `amount` is the one that the caller saw',
    needs: 'managePay',
    input: z.object({ amount: z.string().max(60).optional() }),
    reply: deletedSchema,
  },
  'GET /pay-rates': {
    summary: "A person's salaries and standing allowances, each from its date",
    needs: 'managePay',
    input: pageQuery.extend({ orgId: id, employeeId: id }),
    reply: pageOf(payRateSchema),
  },
  'POST /pay-rates': {
    summary: 'Set a salary or a standing allowance from a date, in place of any from that date',
    needs: 'managePay',
    input: newPayRate,
    reply: payRateSchema,
  },
  'PATCH /pay-rates/:id': {
    summary: 'Correct a salary or a standing allowance',
    needs: 'managePay',
    input: payRateChanges,
    reply: payRateSchema,
  },
  'DELETE /pay-rates/:id': {
    summary: 'Remove one that was entered by mistake',
    needs: 'managePay',
    reply: deletedSchema,
  },
  'GET /pay-settings': {
    summary: "The organization's overtime rate",
    needs: 'managePay',
    input: z.object({ orgId: id }),
    reply: paySettingsSchema,
  },
  'PUT /pay-settings': {
    summary: 'Set the overtime rate, for drafts from their next calculation',
    needs: 'managePay',
    input: paySettingsForm.extend({ orgId: id }),
    reply: paySettingsSchema,
  },
} satisfies Routes;
