import { tsImport } from 'tsx/esm/api';
import { test as base } from './test.js';

export const test = base.extend({
  /** The demo, shared by one worker's tests. */
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { startDemo } = await tsImport('../../apps/api/demo/demo.ts', import.meta.url);
      const demo = await startDemo();
      await use(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
