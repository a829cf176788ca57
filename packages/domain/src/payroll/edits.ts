import { changes, editedFields, editKind, type ById, type Effects } from '../editKind';
import { editFigures } from './pay';
import type { Payslip } from './schemas';

export const payrollEdits = {
  changePayslip: editKind({
    route: 'PATCH /payslips/:id',
    does: 'change',
    areas: ['payroll'],
    records: 'GET /payslips',
    fields: editedFields<Payslip>({
      types: { base: 'money', allowances: 'money', deductions: 'money', unpaidDays: 'number' },
      secret: ['base', 'allowances', 'deductions'],
    }),
  }),
};

export const payslipEffects: Effects<typeof payrollEdits, ById<Payslip>> = {
  changePayslip: changes((line, { input }) =>
    line.status === 'draft' ? { ...line, ...editFigures(line, input) } : line,
  ),
};
