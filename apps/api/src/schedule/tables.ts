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
  };
  /** A person's shift from a date on, or that they have none. */
  shiftAssignments: { orgId: string; employeeId: string; startsOn: string; shiftId: string | null };
  holidays: { id: string; orgId: string; date: string; name: string; version: number };
}
