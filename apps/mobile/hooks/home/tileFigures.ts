import type { Destination } from '@/constants/destinations';
import { useNetFigure, useOverdueFigure, useSpentFigure } from '@/hooks/books/useBooksAtHand';
import { useAttentionFigure, useClockFigure } from '@/hooks/attendance/useTileFigures';
import { useApprovalsFigure, useLeaveFigure } from '@/hooks/leave/useLeave';
import { usePayrollFigure } from '@/hooks/payroll/usePayroll';
import { useHeadcount } from '@/hooks/people/useHeadcount';
import { useMyTasksFigure, useProjectsFigure, useTeamTasksFigure } from '@/hooks/tasks/tileFigures';
import type { TileFigure } from './TileFigure';

/** The hook that gives each Home tile its live figure. */
export const tileFigures: Partial<Record<Destination['page'], () => TileFigure>> = {
  // Tasks
  'my-tasks': useMyTasksFigure,
  'team-tasks': useTeamTasksFigure,
  projects: useProjectsFigure,

  // Attendance
  attendance: useClockFigure,
  'team-attendance': useAttentionFigure,

  // Leave and payroll
  leave: useLeaveFigure,
  'leave-approvals': useApprovalsFigure,
  payroll: usePayrollFigure,

  // People
  directory: useHeadcount,

  // Books
  transactions: useSpentFigure,
  invoices: useOverdueFigure,
  'cash-flow': useNetFigure,
};
