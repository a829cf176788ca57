import type { backupContract } from '@ttpm/domain/backups/contract';
import { byOrgId, ownWorkspace } from '../http/locate';
import type { Handlers } from '../http/route';
import { readBackupStatus } from './status';
import { readUpkeep } from './upkeep';

export const backupRoutes: Handlers<typeof backupContract> = {
  'GET /backups/latest': { workspace: byOrgId, run: ({ db, now }) => readBackupStatus(db, now) },
  'GET /restores/latest': {
    workspace: ownWorkspace,
    async run({ db }) {
      const { restored, restoredBackupMade } = await readUpkeep(db);
      return { restoredAt: restored ?? null, backupAt: restoredBackupMade ?? null };
    },
  },
};
