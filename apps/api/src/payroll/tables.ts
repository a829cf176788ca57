import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';

export interface PayrollTables {
  payrollRuns: Omit<PayrollRun, 'payslips' | 'totals' | 'leftOut' | 'outdated'> & {
    /** JSON: who had no line when it was last calculated. */
    leftOut: string;
  };
  payslips: Omit<Payslip, 'status' | 'employeeName' | 'unpaid'> & {
    /** JSON: how the unpaid days came about. */
    unpaid: string;
    /** JSON: the pay period, kept so that later leave is judged against the month as it was paid. */
    period: string;
  };
}
