// Every check, quickest first. Each also runs alone, as `npm run <name>`.
import { chromiumPath } from './lib/chromium.js';
import { install, run } from './lib/prepare.js';

const checks = [
  'format:check',
  'lint',
  'types',
  'unused',
  'test:domain',
  'test:api',
  'test:postgres',
  'test:sync',
  'test:app',
  'export:phones',
  'test:browser',
];

await install();
if (!chromiumPath()) run('npx playwright install chromium');
for (const check of checks) {
  console.log(`\n== ${check}`);
  run(`npm run --silent ${check}`);
}
