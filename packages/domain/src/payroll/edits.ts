import {
  adds,
  changes,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
} from '../editKind';
import { editLine, fitsLine } from './lines';
import type { PayRate } from './rateSchemas';
import type { Payslip, PayslipEdit } from './schemas';

const lineEdits = {
  changePayslip: editKind({
    route: 'PATCH /payslips/:id',
    does: 'change',
    areas: ['payroll'],
    records: 'GET /payslips',
    fields: editedFields<Payslip>({
      types: {
        base: 'money',
        allowances: 'money',
        deductions: 'money',
        unpaidDays: 'number',
        note: 'text',
      },
      secret: ['base', 'allowances', 'deductions', 'note'],
    }),
  }),
  /** An absence, a difference or the overtime. */
  tickPayslip: editKind({
    route: 'PATCH /payslips/:id',
    does: 'report',
    areas: ['payroll'],
    records: 'GET /payslips',
  }),
};

const records = 'GET /pay-rates';
const fields = editedFields<PayRate>({
  types: { amount: 'money', currency: 'choice', startsOn: 'date' },
  together: [['amount', 'currency']],
  secret: ['amount', 'currency'],
});

const rateEdits = {
  addPayRate: editKind({
    route: 'POST /pay-rates',
    does: 'create',
    areas: ['people', 'payroll'],
    records,
    fields,
  }),
  correctPayRate: editKind({
    route: 'PATCH /pay-rates/:id',
    does: 'change',
    areas: ['people', 'payroll'],
    records,
    fields,
  }),
  removePayRate: editKind({
    route: 'DELETE /pay-rates/:id',
    does: 'delete',
    areas: ['people', 'payroll'],
    records,
  }),
};

export const payrollEdits = { ...lineEdits, ...rateEdits };

const edited = (line: Payslip, input: PayslipEdit): Payslip =>
  line.status === 'draft' && fitsLine(line, input) ? { ...line, ...editLine(line, input) } : line;

export const payslipEffects: Effects<typeof lineEdits, ById<Payslip>> = {
  changePayslip: changes((line, { input }) => edited(line, input)),
  tickPayslip: changes((line, { input }) => edited(line, input)),
};

export const rateEffects: Effects<typeof rateEdits, ById<PayRate>> = {
  addPayRate: adds(({ input, recordId }) => ({ ...input, id: recordId, version: 1 })),
  correctPayRate: copiesInput,
  removePayRate: removes,
};
