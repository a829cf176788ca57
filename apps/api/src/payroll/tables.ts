import type { PayRate } from '@ttpm/domain/payroll/rateSchemas';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';

export interface RateRow extends PayRate {
  enteredOn: string;
  /** Whether a processed run was worked out from it. */
  isUsed: number;
}

export interface PayrollTables {
  payRates: RateRow;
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
