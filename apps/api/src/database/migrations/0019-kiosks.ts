import type { Kysely } from 'kysely';
import type { BackupRules } from '../backupRules';
import { belongsTo, primary, required } from '../columns';

export const inBackups: BackupRules = { leftOut: ['kiosks.credentialHash', 'kioskPins'] };

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('kiosks')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('name', 'text', required)
    .addColumn('credentialHash', 'text')
    .addColumn('lastTapAt', 'text')
    .execute();
  await schema.createIndex('kiosksByOrg').on('kiosks').column('orgId').execute();
  await schema.createIndex('kiosksByCredential').on('kiosks').column('credentialHash').execute();

  await schema
    .createTable('kioskPins')
    .addColumn('employeeId', 'text', (column) => belongsTo('employees')(column).primaryKey())
    .addColumn('salt', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('wrongTries', 'integer', required)
    .addColumn('lastWrongAt', 'text')
    .execute();

  await schema
    .createTable('kioskOnlyPeople')
    .addColumn('employeeId', 'text', (column) => belongsTo('employees')(column).primaryKey())
    .addColumn('since', 'text', required)
    .execute();

  await schema
    .createTable('kioskTaps')
    .addColumn('id', 'text', primary)
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('provedAt', 'text')
    .addColumn('at', 'text')
    .addColumn('needsManager', 'integer')
    .execute();
  await schema.createIndex('kioskTapsByEmployee').on('kioskTaps').column('employeeId').execute();
}
