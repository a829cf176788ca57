import type {
  AttendanceRecord,
  CorrectionRequest,
  DatedBreakRules,
  HistoryEntry,
} from '@ttpm/domain/attendance/schemas';
import type { Closing } from '@ttpm/domain/attendance/sheets';

/** Flags are stored as 0 or 1, and lists and objects as JSON. */
type Stored<Shape> = {
  [Name in keyof Shape]: Shape[Name] extends boolean
    ? number
    : NonNullable<Shape[Name]> extends object
      ? string | Extract<Shape[Name], null>
      : Shape[Name];
};

export type RecordRow = Stored<AttendanceRecord> & { orgId: string };
export type RequestRow = Stored<CorrectionRequest> & { orgId: string };

export interface AttendanceTables {
  attendanceRecords: RecordRow;
  /** Only ever appended to. */
  attendanceHistory: Stored<Omit<HistoryEntry, 'before' | 'after'>> & {
    recordId: string;
    /** The version that the entry led to, which also orders a record's entries. */
    recordVersion: number;
    checkInBefore: string | null;
    checkOutBefore: string | null;
    breaksBefore: string;
    checkInAfter: string | null;
    checkOutAfter: string | null;
    breaksAfter: string;
  };
  correctionRequests: Omit<RequestRow, 'employeeName'>;
  breakRules: DatedBreakRules & { orgId: string };
  /** A month is closed while one of its closings is not reopened. `turn` counts them from 1. */
  monthClosings: Closing & { id: string; orgId: string; month: string; turn: number };
  /** What was expected of a person on each day of a closed month, as JSON. */
  closedDays: { closingId: string; employeeId: string; expected: string };
  /** The no-shows that managers have been told of. */
  reportedNoShows: { employeeId: string; date: string };
}
