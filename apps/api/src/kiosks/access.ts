// Each person's kiosk settings: their PIN, and whether they check in only at a kiosk.
import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { selectPeople } from '../organizations/members';
import { peopleToChange, personToRead } from '../schedule/access';
import { storePin } from './pins';

/** Everyone on the staff list, those who have left included. */
export const selectAccess = ({ db, actor }: ReadContext) =>
  selectPeople(db, actor.workspaceId)
    .leftJoin('kioskPins', 'kioskPins.employeeId', 'employees.id')
    .leftJoin('kioskOnlyPeople', 'kioskOnlyPeople.employeeId', 'employees.id')
    .select(['kioskPins.employeeId as pinHolder', 'kioskOnlyPeople.since as kioskOnlySince']);

/** Those who have not left before a date. */
export const selectStaff = (context: ReadContext, date: string) =>
  selectAccess(context)
    .where('status', '!=', 'removed')
    .where((where) => where.or([where('lastDay', 'is', null), where('lastDay', '>=', date)]));

type Row = Awaited<ReturnType<ReturnType<typeof selectAccess>['executeTakeFirstOrThrow']>>;

const toAccess = ({ id, name, pinHolder, kioskOnlySince }: Row): KioskAccess => ({
  id,
  name,
  hasPin: pinHolder !== null,
  kioskOnly: kioskOnlySince !== null,
});

export async function listAccess(
  context: ReadContext,
  page: PageQuery,
): Promise<Page<KioskAccess>> {
  const staff = selectStaff(context, dateIn(context.now, context.actor.timeZone));
  return mapPage(await readPage(staff, page, ['name', 'employees.id']), toAccess);
}

export async function readAccess(context: ReadContext, { id }: { id: string }) {
  const person = selectAccess(context).where('employees.id', '=', await personToRead(context, id));
  return toAccess(await person.executeTakeFirstOrThrow(notFound));
}

export async function setPin(context: WriteContext, { id, pin }: { id: string; pin: string }) {
  // Whoever may read a person's settings may set their PIN: they themselves, and managers.
  const access = await readAccess(context, { id });
  await storePin(context, id, pin);
  return { ...access, hasPin: true };
}

export async function setKioskOnly(
  context: WriteContext,
  { id, kioskOnly }: Pick<KioskAccess, 'id' | 'kioskOnly'>,
) {
  const { db, now } = context;
  await peopleToChange(context, [id]);
  const change = kioskOnly
    ? db
        .insertInto('kioskOnlyPeople')
        .values({ employeeId: id, since: now })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('kioskOnlyPeople').where('employeeId', '=', id);
  await change.execute();
  announce(context, 'kiosks', { holding: 'manageAttendance', employeeIds: [id] });
  announce(context, 'attendance', { employeeIds: [id] });
  return readAccess(context, { id });
}
