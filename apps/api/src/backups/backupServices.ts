import type { Database } from '../database/database';
import type { Settings } from '../settings';

/** All that a backup or a restore needs. Both also run where no server does. */
export interface BackupServices {
  settings: Settings;
  database: Database;
  clock: () => number;
}
