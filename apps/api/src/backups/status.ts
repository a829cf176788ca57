import { randomUUID } from 'node:crypto';
import type { BackupStatus } from '@ttpm/domain/backups/schemas';
import { dayMs, hourMs } from '@ttpm/domain/calendar';
import type { HubEvents } from '@ttpm/domain/events';
import type { Sql } from '../database/database';
import { insertAll } from '../database/insertAll';
import type { Signal } from '../hub/signals';
import type { BackupServices } from './backupServices';
import { backUp } from './folder';
import { noteUpkeep, readUpkeep } from './upkeep';

/** A day, and time for several more tries. */
const overdueAfterMs = dayMs + 2 * hourMs;

/** A time far in the future came from a wrong clock, and is no more recent than one long past. */
const isWithin = (ms: number, now: string, time?: string) =>
  time !== undefined && Math.abs(Date.parse(now) - Date.parse(time)) < ms;

export async function readBackupStatus(db: Sql, now: string): Promise<BackupStatus> {
  const { backedUp, warnedOwners } = await readUpkeep(db);
  return {
    backupAt: backedUp ?? null,
    overdue: backedUp ? !isWithin(overdueAfterMs, now, backedUp) : Boolean(warnedOwners),
  };
}

export async function backUpDaily(services: BackupServices): Promise<void> {
  const backedUp = new Date(services.clock()).toISOString();
  await backUp(services, 'daily');
  await services.database.write(async (db) => {
    await noteUpkeep(db, { backedUp });
    await db.deleteFrom('upkeep').where('event', 'in', ['foundOverdue', 'warnedOwners']).execute();
  });
}

/** Returns whether there was an owner to warn. */
async function warnOwners(db: Sql, signals: Signal[], now: string, backupAt?: string) {
  const owners = await db
    .selectFrom('memberships')
    .innerJoin('employees', 'employees.membershipId', 'memberships.id')
    .select(['employees.id as employeeId', 'employees.orgId'])
    .where('role', '=', 'owner')
    .where('memberships.status', '=', 'active')
    .execute();
  const notice = {
    kind: backupAt ? 'backup_overdue' : 'backup_never_made',
    details: JSON.stringify({ backupAt }),
    link: 'settings',
    createdAt: now,
  };
  const notices = owners.map(({ employeeId }) => ({ ...notice, id: randomUUID(), employeeId }));
  await insertAll(db, 'notices', notices);
  for (const { employeeId, orgId } of owners) {
    const payload: HubEvents['WorkspaceChanged'] = { workspaceId: orgId, area: 'bell' };
    const audience = { employeeIds: [employeeId] };
    signals.push({ type: 'event', name: 'WorkspaceChanged', payload, audience });
  }
  return owners.length > 0;
}

/** Rings every owner's bell, once a day for as long as no backup succeeds. */
export async function warnIfOverdue({ database, clock }: BackupServices): Promise<void> {
  const now = new Date(clock()).toISOString();
  await database.write(async (db, signals) => {
    const { backedUp, foundOverdue, warnedOwners } = await readUpkeep(db);
    if (isWithin(overdueAfterMs, now, backedUp) || isWithin(dayMs, now, warnedOwners)) return;
    // A server that was switched off is making its backup just now, so the first look only notes it.
    if (!foundOverdue) return noteUpkeep(db, { foundOverdue: now });
    if (await warnOwners(db, signals, now, backedUp)) await noteUpkeep(db, { warnedOwners: now });
  });
}
