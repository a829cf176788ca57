import { backUpDaily, warnIfOverdue } from '../apps/api/src/backups/status.ts';
import { noteUpkeep, readUpkeep } from '../apps/api/src/backups/upkeep.ts';
import { openDatabase } from '../apps/api/src/database/database.ts';
import { readSettings } from '../apps/api/src/settings.ts';
import { expect, test, text } from './support/test.js';

test('an overdue backup rings the bell, and Settings shows it until one succeeds', async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const settings = readSettings({ DATA_DIR: server.dataDir });
  const database = await openDatabase(settings);
  const services = { settings, database, clock: Date.now };
  await expect.poll(() => readUpkeep(database.db)).toHaveProperty('backedUp');
  const longAgo = '2025-03-01T06:00:00.000Z';
  await noteUpkeep(database.db, { backedUp: longAgo, foundOverdue: longAgo });
  await warnIfOverdue(services);

  const page = await open(owner, `/w/${orgId}/bell`);
  await text(page, 'Your data has not been backed up since 1 Mar 2025 09:00').click();
  await expect(text(page, 'The daily backup is overdue')).toBeVisible();
  const inArabic = await open(owner, `/w/${orgId}/bell`, { preferences: { language: 'ar' } });
  await text(inArabic, 'لم تُحفظ نسخة احتياطية من بياناتك منذ').click();
  await expect(text(inArabic, 'تأخرت النسخة الاحتياطية اليومية')).toBeVisible();

  await backUpDaily(services);
  await database.close();
  await page.reload();
  await expect(text(page, 'The server backs up all your data once a day')).toBeVisible();
});
