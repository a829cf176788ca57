import type { ExpressionBuilder, Kysely } from 'kysely';

interface Tables {
  memberships: { id: string; status: string; statusBeforeInvite: string | null };
  employees: { membershipId: string; joinedOn: string | null };
}

const whoHaveJoined = (query: ExpressionBuilder<Tables, 'memberships'>) =>
  query.selectFrom('employees').select('membershipId').where('joinedOn', 'is not', null);

export async function up(db: Kysely<Tables>): Promise<void> {
  for (const column of ['contactEmail', 'contactPhone']) {
    await db.schema.alterTable('employees').addColumn(column, 'text').execute();
  }
  for (const column of ['statusBeforeInvite', 'endedAt']) {
    await db.schema.alterTable('memberships').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('sessions').addColumn('openedBy', 'text').execute();
  await db
    .updateTable('memberships')
    .set({ statusBeforeInvite: 'removed' })
    .where('status', '=', 'invited')
    .where('id', 'in', whoHaveJoined)
    .execute();
}
