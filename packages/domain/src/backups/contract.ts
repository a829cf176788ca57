import { z } from 'zod';
import { id } from '../fields';
import type { Routes } from '../routes';
import { backupStatusSchema, latestRestoreSchema } from './schemas';

export const backupContract = {
  'GET /backups/latest': {
    summary: 'When the server last made its daily backup, and whether the next is overdue',
    needs: 'editSettings',
    input: z.object({ orgId: id }),
    reply: backupStatusSchema,
  },
  'GET /restores/latest': {
    summary: 'When the server was last restored, and to the backup of what time',
    needs: 'signedIn',
    reply: latestRestoreSchema,
  },
} satisfies Routes;
