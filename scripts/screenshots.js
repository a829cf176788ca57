// Retakes the README's pictures from the demo, into docs/screenshots.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { startDemo } from '../apps/api/demo/demo.ts';
import { enterDemo, moveTo } from '../e2e/support/tour.js';
import { chromiumPath } from './lib/chromium.js';
import { root } from './lib/prepare.js';

const pictures = [
  { name: 'home', role: 'manager', path: '' },
  { name: 'projects', role: 'manager', path: 'projects' },
  { name: 'attendance-grid', role: 'hr', path: 'team-attendance' },
  { name: 'arabic', role: 'employee', path: 'attendance', language: 'ar' },
];
/** Long enough for rings and bars to finish moving. */
const restMs = 800;

const folder = join(root, 'docs/screenshots');
mkdirSync(folder, { recursive: true });
const demo = await startDemo();
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  for (const { name, role, path, language = 'en' } of pictures) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Baghdad',
    });
    await enterDemo(page, demo, role, { theme: 'dark', language });
    await moveTo(page, `/w/${demo.orgId}/${path}`);
    await page.waitForTimeout(restMs);
    await page.screenshot({ path: join(folder, `${name}.png`) });
    await page.close();
    console.log(`docs/screenshots/${name}.png`);
  }
} finally {
  await browser.close();
  await demo.close();
}
