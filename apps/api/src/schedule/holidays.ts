import type { Deleted } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import type { Holiday, HolidayEdit, NewHoliday } from '@ttpm/domain/schedule/schemas';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import type { WriteContext } from '../http/context';
import { checkVersion, notFound } from '../http/errors';
import { changeSchedule } from './changeSchedule';

export function selectHolidays(db: Sql, orgId: string) {
  return db.selectFrom('holidays').selectAll().where('orgId', '=', orgId);
}

async function checkDateIsFree(db: Sql, { id, orgId, date }: Holiday) {
  const other = await selectHolidays(db, orgId).where('date', '=', date).executeTakeFirst();
  if (!other || other.id === id) return;
  throw new Refusal('holiday_exists', `That date is already a holiday: ${other.name}.`, {
    name: other.name,
  });
}

const onDate = (date: string) => ({ cause: 'holiday' as const, from: date, to: date });

const readHoliday = ({ db, actor }: WriteContext, id: string) =>
  selectHolidays(db, actor.workspaceId).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export async function createHoliday(context: WriteContext, input: NewHoliday): Promise<Holiday> {
  const { db } = context;
  const holiday = { ...input, id: await claimId(db, 'holidays', input.id), version: 1 };
  await checkDateIsFree(db, holiday);
  await changeSchedule(context, [onDate(holiday.date)], () =>
    db.insertInto('holidays').values(holiday).execute(),
  );
  return holiday;
}

export async function editHoliday(
  context: WriteContext,
  { id, version, ...edit }: HolidayEdit & { id: string },
): Promise<Holiday> {
  const { db } = context;
  const before = await readHoliday(context, id);
  checkVersion(before, version);
  const holiday = { ...before, ...edit, version: before.version + 1 };
  await checkDateIsFree(db, holiday);
  const dates = holiday.date === before.date ? [] : [before.date, holiday.date];
  await changeSchedule(context, dates.map(onDate), () =>
    db.updateTable('holidays').set(holiday).where('id', '=', id).execute(),
  );
  return holiday;
}

export async function deleteHoliday(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  const holidays = selectHolidays(context.db, context.actor.workspaceId);
  checkVersion(await holidays.where('id', '=', id).executeTakeFirstOrThrow(notFound), version);
  const { date } = await readHoliday(context, id);
  await changeSchedule(context, [onDate(date)], () =>
    context.db.deleteFrom('holidays').where('id', '=', id).execute(),
  );
  return { id, deleted: true };
}
