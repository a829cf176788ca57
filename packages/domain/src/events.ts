/** What an edit or an event can make stale. The app's queries say which areas they follow. */
export type Area =
  | 'workspaces'
  | 'account'
  | 'people'
  | 'tasks'
  | 'projects'
  | 'routines'
  | 'kiosks'
  | 'comments'
  | 'bell'
  | 'attendance'
  | 'requests'
  | 'schedule'
  | 'leave'
  | 'payroll'
  | 'books';

export interface RecordChange {
  workspaceId: string;
  id: string;
  version: number;
  /** The record as it now stands, where sending it saves every listener a request. */
  record?: { id: string; version: number };
  /** The record was deleted, or the listener may no longer read it. */
  gone?: true;
}

/** The hub's events by name, each with its one argument. */
export interface HubEvents {
  TaskChanged: RecordChange;
  AttendanceChanged: RecordChange;
  WorkspaceChanged: { workspaceId: string; area: Area };
}
