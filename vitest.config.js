import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': join(import.meta.dirname, 'apps/mobile') } };

const onDatabase = (name, more = []) => ({
  resolve,
  test: {
    name,
    include: ['apps/api/**/*.test.ts', ...more],
    env: { TEST_DATABASE: name },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/**/*.test.ts'], testTimeout: 30_000 } },
      { test: { name: 'scripts', include: ['scripts/**/*.test.js'] } },
      onDatabase('sqlite'),
      onDatabase('postgres', ['apps/mobile/**/released.node.test.ts']),
      {
        resolve,
        test: {
          name: 'sync',
          include: ['apps/mobile/**/*.node.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
