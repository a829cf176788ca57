import { companyAt } from './support/attendance.js';
import { button, expect, test, text } from './support/test.js';

const causes = {
  disk_full: "The server's disk is full.",
  database_unavailable: "The server can't reach its database now.",
};

for (const [code, cause] of Object.entries(causes)) {
  test(`a check-in that meets ${code} names the cause, and arrives later`, async ({
    server,
    open,
  }) => {
    const { home, employee, records } = await companyAt(server, 12);
    const page = await open(employee, home, { serviceWorkers: 'block' });
    await expect(text(page, /^Live$/)).toBeVisible();
    await page.route('**/attendance/check-in', (route) =>
      route.fulfill({ status: 503, json: { code, message: '' } }),
    );
    await button(page, 'Check in').click();
    await expect(button(page, /changes will sync/)).toContainText(cause);
    await expect(text(page, 'Saved on this phone')).toBeVisible();

    await page.unrouteAll();
    await expect(text(page, /^Confirmed/)).toBeVisible();
    await expect(text(page, cause)).toBeHidden();
    expect(await records()).toHaveLength(1);
  });
}
