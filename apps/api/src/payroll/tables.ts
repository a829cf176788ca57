import type { PayRate } from '@ttpm/domain/payroll/rateSchemas';
import type { Payslip, RunSummary, Workings } from '@ttpm/domain/payroll/schemas';
import type { Generated } from 'kysely';

export interface RateRow extends PayRate {
  enteredOn: string;
  /** Whether a processed run was worked out from it. */
  isUsed: number;
}

export interface PayslipRow extends Omit<Payslip, keyof Workings | 'status' | 'unpaid'> {
  /** JSON: how the unpaid days came about. */
  unpaid: string;
  /** JSON `Workings`. Those that are left out have their defaults. */
  workings: string;
}

/** An `Account`, with its lists as JSON. */
export interface DifferenceRow {
  id: string;
  orgId: string;
  employeeId: string;
  month: string;
  currency: string;
  shortfall: string;
  amount: string;
  /** Whether the amount is other than zero. */
  isOpen: number;
  changes: string;
  settled: string;
}

export interface PayrollTables {
  payRates: RateRow;
  paySettings: { orgId: string; overtimeRate: string };
  payrollRuns: RunSummary & {
    /** JSON, written when it is processed: who had no line, and the missed months that it named. */
    leftOut: string;
    missed: Generated<string>;
  };
  payslips: PayslipRow;
  /** A processed month whose pay to one person follows later changes. */
  paidMonths: {
    orgId: string;
    employeeId: string;
    month: string;
    /** JSON `Paid`. Empty for the month of a hire that was entered after it was processed. */
    paid: string | null;
    /** Minutes of its approved overtime that no run has paid. */
    lateOvertime: number;
    /** A JSON list of `PaidOvertime`: what later runs paid of its overtime, oldest first. */
    overtimePaidLater: Generated<string>;
  };
  payDifferences: DifferenceRow;
  /** JSON lists of the processed months in which a person had no line but now would. */
  missedMonths: { orgId: string; employeeId: string; toName: string; named: string };
  /** What the accountant may see of a processed run. */
  payrollTotals: {
    id: string;
    orgId: string;
    month: string;
    currency: string;
    amount: string;
    sentAt: string;
  };
}
