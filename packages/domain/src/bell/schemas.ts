import { z } from 'zod';
import { id, pageOf } from '../fields';

const noticeSchema = z.object({
  id: z.string(),
  /** Names the sentence that the app shows, such as `task_assigned`. */
  kind: z.string(),
  /** Fills that sentence in. */
  details: z.record(z.string(), z.string()),
  /** The page that the notice opens, below the workspace's home: `tasks/<id>`. */
  link: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticePage = pageOf(noticeSchema);
export const unreadSchema = z.object({ unread: z.number() });

/** Without `ids`, every notice is marked. */
export const noticesRead = z.object({ workspaceId: id, ids: z.array(id).max(500).optional() });
