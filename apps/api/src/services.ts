import { loadSigner, type Signer } from './accounts/signer';
import { backUp } from './backups/folder';
import type { Database } from './database/database';
import { migrate } from './database/migrate';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the process that a route may touch. Tests swap the clock and the mailer. */
export interface Services {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  signer: Signer;
  /** Milliseconds since 1970: the only source of the time. */
  clock: () => number;
}

export async function prepareServices(parts: Omit<Services, 'signer'>): Promise<Services> {
  await migrate(parts.database, () => backUp(parts, 'before-upgrade'));
  return { ...parts, signer: await loadSigner(parts.database, parts.clock) };
}
