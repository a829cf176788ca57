import { z } from 'zod';
import { id, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { noticePage, noticesRead, unreadSchema } from './schemas';

export const bellContract = {
  'GET /notices': {
    summary: "The caller's bell, newest first",
    needs: 'ownRecords',
    input: pageQuery.extend({ workspaceId: id }),
    reply: noticePage,
  },
  'GET /notices/unread': {
    summary: 'How many notices the caller has not read',
    needs: 'ownRecords',
    input: z.object({ workspaceId: id }),
    reply: unreadSchema,
  },
  'POST /notices/read': {
    summary: 'Mark notices as read',
    needs: 'ownRecords',
    input: noticesRead,
    reply: unreadSchema,
  },
} satisfies Routes;
