import { z } from 'zod';

export const backupStatusSchema = z.object({
  /** When the last daily backup that succeeded was made. Null before the first. */
  backupAt: z.string().nullable(),
  overdue: z.boolean(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

/** Both are null on a server that was never restored. */
export const latestRestoreSchema = z.object({
  restoredAt: z.string().nullable(),
  /** The time that the data went back to. */
  backupAt: z.string().nullable(),
});
