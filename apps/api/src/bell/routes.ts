import type { bellContract } from '@ttpm/domain/bell/contract';
import { type Notice } from '@ttpm/domain/bell/schemas';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import { announce, type ReadContext } from '../http/context';
import { byWorkspaceId } from '../http/locate';
import type { Handlers } from '../http/route';

const ownNotices = ({ db, actor }: ReadContext) =>
  db.selectFrom('notices').where('employeeId', '=', ownEmployeeId(actor));

const countUnread = (context: ReadContext) =>
  ownNotices(context)
    .where('readAt', 'is', null)
    .select(({ fn }) => fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();

export const bellRoutes: Handlers<typeof bellContract> = {
  'GET /notices': {
    workspace: byWorkspaceId,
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
  },
  'GET /notices/unread': { workspace: byWorkspaceId, run: countUnread },
  'POST /notices/read': {
    workspace: byWorkspaceId,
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
  },
};
