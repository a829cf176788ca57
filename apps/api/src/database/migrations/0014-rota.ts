import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const index = (name: string, table: string, columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns).execute();
  const tableOfPeoplesShifts = (name: string) =>
    schema
      .createTable(name)
      .addColumn('orgId', 'text', belongsTo('workspaces'))
      .addColumn('employeeId', 'text', belongsTo('employees'))
      .addColumn('shiftId', 'text', pointsTo('shifts'));

  await schema.alterTable('shiftHours').addColumn('plannedBreak', 'text').execute();
  await index('assignmentsByShift', 'shiftAssignments', ['shiftId']);

  await tableOfPeoplesShifts('datedAssignments')
    .addColumn('startsOn', 'text', required)
    .addColumn('endsOn', 'text', required)
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('oneAssignmentPerPosition', ['employeeId', 'position'])
    .execute();
  await index('datedAssignmentsByOrg', 'datedAssignments', ['orgId', 'endsOn']);
  await index('datedAssignmentsByShift', 'datedAssignments', ['shiftId']);

  await tableOfPeoplesShifts('rotaDays')
    .addColumn('date', 'text', required)
    .addPrimaryKeyConstraint('oneEntryPerDate', ['employeeId', 'date'])
    .execute();
  await index('rotaDaysByOrg', 'rotaDays', ['orgId', 'date']);
  await index('rotaDaysByShift', 'rotaDays', ['shiftId', 'employeeId', 'date']);

  await schema
    .createTable('shiftSwaps')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('fromShiftId', 'text', belongsTo('shifts'))
    .addColumn('toShiftId', 'text', belongsTo('shifts'))
    .addColumn('startsOn', 'text', required)
    .addColumn('endsOn', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await index('swapsByOrg', 'shiftSwaps', ['orgId', 'endsOn']);
  await index('swapsByFromShift', 'shiftSwaps', ['fromShiftId']);
  await index('swapsByToShift', 'shiftSwaps', ['toShiftId']);
}
