// Runs every check, as many at once as the machine has room for. With --quick, runs only those
// that together take about a minute. Each also runs alone, as `npm run <script>`.
import { availableParallelism, totalmem } from 'node:os';
import { chromiumPath } from './lib/chromium.js';
import { install, run } from './lib/prepare.js';
import { runStages } from './lib/stages.js';

const bytesPerCore = 1.5 * 2 ** 30;
const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
const cores = Math.max(1, Math.min(availableParallelism(), Math.floor(memory / bytesPerCore)));
const half = Math.ceil(cores / 2);

/** A test runner that keeps to half of the cores. */
const tests = (script, args = '') => ({
  script,
  cores: half,
  args: `--maxWorkers=${half} ${args}`,
});

const smallChecks = [
  { script: 'types' },
  { script: 'lint' },
  { script: 'unused' },
  { script: 'circles' },
  { script: 'test:domain', args: '--maxWorkers=1 --no-isolate' },
  { script: 'test:scripts' },
];

/** Tests that start other processes or work through thousands of cases. */
const slowTests = [
  '{demo,cli,backups,releases}/**',
  '{processes,guessing,caps,simulation,appConfig,released,twoPeople,badInput,import}.*',
  '*{[pP]roperties,[aA]nyOrder}*',
];
const withoutSlow = slowTests.map((pattern) => `--exclude "**/${pattern}"`).join(' ');

// Both lists put the longest stages first, so that no core waits for one at the end.
const quick = [
  // Without isolation, each worker loads the server once for all of its files.
  tests('test:api', `--no-isolate ${withoutSlow}`),
  { script: 'test:sync', args: `--maxWorkers=1 ${withoutSlow}` },
  ...smallChecks,
];

const everything = [
  tests('test:postgres'),
  tests('test:app'),
  tests('test:api'),
  { script: 'build', cores: half },
  // Two Metro builds at once would compete for one cache.
  { script: 'export:phones', cores: half, after: 'build' },
  tests('test:sync'),
  ...smallChecks,
  { script: 'format:check' },
  // These wait for what a page shows, so they get the machine to themselves.
  { script: 'test:browser', cores, after: 'build' },
];

const isQuick = process.argv.includes('--quick');
await install();
if (!isQuick && !chromiumPath()) run('npx playwright install chromium');
if (!(await runStages(isQuick ? quick : everything, cores))) process.exitCode = 1;
