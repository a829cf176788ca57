import { addDays } from '@ttpm/domain/calendar';
import { can } from '@ttpm/domain/permissions';
import { morningMailTime } from '@ttpm/domain/routines/schemas';
import { dateIn, instantAt } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import type { WriteContext } from '../http/context';
import { HttpError } from '../http/errors';
import { eachInTurn } from '../jobs/eachInTurn';
import { contextWithoutAccount, writeInWorkspace } from '../http/writePath';
import { sendMail } from '../mail/sendMail';
import { keepOrganizationRoutines } from '../routines/daily';
import type { Services } from '../services';
import { latestMorning } from './choice';
import { readReport } from './report';
import { morningMail } from './wording';

const selectReaders = (db: Sql) =>
  db
    .selectFrom('morningMails')
    .innerJoin('workspaces', 'workspaces.id', 'morningMails.orgId')
    .innerJoin('users', 'users.id', 'morningMails.userId')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.orgId', '=', 'morningMails.orgId')
        .onRef('memberships.userId', '=', 'morningMails.userId'),
    )
    .select(['morningMails.orgId', 'morningMails.userId', 'language', 'sentThrough'])
    .select(['email', 'role', 'workspaces.name as orgName', 'workspaces.timeZone'])
    .where('isOn', '=', 1)
    .where('memberships.status', '=', 'active');

type Reader = Awaited<ReturnType<ReturnType<typeof selectReaders>['execute']>>[number];

const setSentDate = (db: Sql, { orgId, userId }: Reader, sentThrough: string) =>
  db
    .updateTable('morningMails')
    .set({ sentThrough })
    .where((where) => where.and({ orgId, userId }))
    .execute();

/** A morning that the server slept through is not made up for once its day is over. */
function isDue({ role, sentThrough, timeZone }: Reader, now: number): boolean {
  const today = dateIn(now, timeZone);
  return (
    can(role, 'manageProjects') && sentThrough < today && latestMorning(now, timeZone) === today
  );
}

/** Looks again under the lock: another process may have sent it, or the role may have changed. */
async function claimMorning({ db, now }: WriteContext, reader: Reader): Promise<boolean> {
  const current = await selectReaders(db)
    .where('morningMails.orgId', '=', reader.orgId)
    .where('morningMails.userId', '=', reader.userId)
    .executeTakeFirst();
  if (!current || !isDue(current, Date.parse(now))) return false;
  await setSentDate(db, reader, dateIn(now, current.timeZone));
  return true;
}

/** When the mail before this one was due, but no more than a week ago. */
function previousMorning({ sentThrough, timeZone }: Reader, now: string): string {
  const weekAgo = addDays(dateIn(now, timeZone), -7);
  return instantAt(sentThrough > weekAgo ? sentThrough : weekAgo, morningMailTime, timeZone);
}

/** The day is marked before the mail goes, so that a crash can lose one but never send two. */
async function sendTo(services: Services, reader: Reader) {
  const { orgId, timeZone, sentThrough } = reader;
  // After downtime, the missed routines must be on record before they can be reported.
  await keepOrganizationRoutines(services, orgId, timeZone);
  const context = await contextWithoutAccount(services, services.database.db, orgId);
  if (!context) return;
  const report = await readReport(context, previousMorning(reader, context.now));
  if (!(await writeInWorkspace(services, orgId, (write) => claimMorning(write, reader)))) return;

  const link = `${services.settings.publicUrl}/w/${orgId}`;
  await sendMail(services, morningMail({ ...reader, link }, report), orgId).catch(async (error) => {
    // A refused address would only be refused again.
    if (error instanceof HttpError && error.code === 'mail_refused') return;
    await services.database.write((db) => setSentDate(db, reader, sentThrough));
    throw error;
  });
}

export async function sendMorningMails(services: Services): Promise<void> {
  const readers = await selectReaders(services.database.db).execute();
  const due = readers.filter((reader) => isDue(reader, services.clock()));
  await eachInTurn(due, (reader) => sendTo(services, reader));
}
