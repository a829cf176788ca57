export interface ScheduleTables {
  /** A deleted shift stays, since past days were worked on it. */
  shifts: { id: string; orgId: string; name: string; deletedOn: string | null; version: number };
  /** A shift's hours from a date on. An edit adds a row, so the past keeps its own. */
  shiftHours: {
    shiftId: string;
    startsOn: string;
    start: string;
    end: string;
    graceMinutes: number;
    /** A JSON array of weekdays. */
    workingDays: string;
    /** A JSON `PlannedBreak`. */
    plannedBreak: string | null;
  };
  /** A person's standing shift from a date on, or that they have none. */
  shiftAssignments: { orgId: string; employeeId: string; startsOn: string; shiftId: string | null };
  /** A shift between two dates. Where two overlap, the higher `position` was set later and wins. */
  datedAssignments: {
    orgId: string;
    employeeId: string;
    startsOn: string;
    endsOn: string;
    shiftId: string | null;
    position: number;
  };
  /** A person's shift on one date. Null is a day off. */
  rotaDays: { orgId: string; employeeId: string; date: string; shiftId: string | null };
  /** Between two dates, whoever would work one shift works another. */
  shiftSwaps: {
    id: string;
    orgId: string;
    fromShiftId: string;
    toShiftId: string;
    startsOn: string;
    endsOn: string;
    version: number;
  };
  holidays: { id: string; orgId: string; date: string; name: string; version: number };
}
