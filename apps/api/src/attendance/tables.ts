import type {
  AttendanceRecord,
  CorrectionRequest,
  HistoryEntry,
} from '@ttpm/domain/attendance/schemas';

export interface AttendanceTables {
  attendanceRecords: Omit<AttendanceRecord, 'unconfirmed'> & { orgId: string; unconfirmed: number };
  /** Only ever appended to. */
  attendanceHistory: Omit<HistoryEntry, 'before' | 'after'> & {
    recordId: string;
    /** The version that the entry led to, which also orders a record's entries. */
    recordVersion: number;
    checkInBefore: string | null;
    checkOutBefore: string | null;
    checkInAfter: string | null;
    checkOutAfter: string | null;
  };
  correctionRequests: Omit<CorrectionRequest, 'employeeName' | 'voidsDay' | 'taps'> & {
    orgId: string;
    voidsDay: number;
    /** A JSON array. */
    taps: string;
  };
}
