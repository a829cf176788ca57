import type { Sql } from '../database/database';

export async function firstRecordedDay(db: Sql, employeeId: string): Promise<string | null> {
  const { first } = await db
    .selectFrom('attendanceRecords')
    .select(({ fn }) => fn.min<string | null>('date').as('first'))
    .where('employeeId', '=', employeeId)
    .executeTakeFirstOrThrow();
  return first;
}

export async function wasPaid(db: Sql, employeeId: string): Promise<boolean> {
  const payslip = await db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .select('payslips.id')
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'processed')
    .limit(1)
    .executeTakeFirst();
  return payslip !== undefined;
}

/** Whether anything happened that the organization must keep. A salary or a rota is only a plan. */
export async function hasRecords(db: Sql, orgId: string, employeeId: string): Promise<boolean> {
  for (const table of ['attendanceRecords', 'correctionRequests', 'leaveRequests'] as const) {
    const rows = db.selectFrom(table).select('id').where('employeeId', '=', employeeId);
    if (await rows.limit(1).executeTakeFirst()) return true;
  }
  const task = await db
    .selectFrom('tasks')
    .select('id')
    .where('workspaceId', '=', orgId)
    .where('assigneeId', '=', employeeId)
    .limit(1)
    .executeTakeFirst();
  return task !== undefined || wasPaid(db, employeeId);
}
