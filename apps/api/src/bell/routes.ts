import { noticePage, noticesRead, unreadSchema, type Notice } from '@ttpm/domain/bell/schemas';
import { id, pageQuery } from '@ttpm/domain/fields';
import { z } from 'zod';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import { announce, type ReadContext } from '../http/context';
import { byWorkspaceId } from '../http/locate';
import { command, query } from '../http/route';

const ownNotices = ({ db, actor }: ReadContext) =>
  db.selectFrom('notices').where('employeeId', '=', ownEmployeeId(actor));

const countUnread = (context: ReadContext) =>
  ownNotices(context)
    .where('readAt', 'is', null)
    .select(({ fn }) => fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();

export const bellRoutes = [
  query({
    url: '/notices',
    summary: "The caller's bell, newest first",
    needs: 'ownRecords',
    workspace: byWorkspaceId,
    input: pageQuery.extend({ workspaceId: id }),
    reply: noticePage,
    async run(context, input) {
      const page = await readPage(
        ownNotices(context).selectAll(),
        input,
        ['createdAt', 'id'],
        'desc',
      );
      return mapPage(page, (row) => ({
        ...row,
        details: JSON.parse(row.details) as Notice['details'],
      }));
    },
  }),
  query({
    url: '/notices/unread',
    summary: 'How many notices the caller has not read',
    needs: 'ownRecords',
    workspace: byWorkspaceId,
    input: z.object({ workspaceId: id }),
    reply: unreadSchema,
    run: countUnread,
  }),
  command({
    method: 'POST',
    url: '/notices/read',
    summary: 'Mark notices as read',
    needs: 'ownRecords',
    workspace: byWorkspaceId,
    input: noticesRead,
    reply: unreadSchema,
    async run(context, { ids }) {
      const employeeId = ownEmployeeId(context.actor);
      const unread = context.db
        .updateTable('notices')
        .set({ readAt: context.now })
        .where('employeeId', '=', employeeId)
        .where('readAt', 'is', null);
      if (ids?.length !== 0) await (ids ? unread.where('id', 'in', ids) : unread).execute();
      announce(context, 'bell', { employeeIds: [employeeId] });
      return countUnread(context);
    },
  }),
];
