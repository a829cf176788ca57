// Finds unused files, exports and dependencies. Listed here is what no import leads to.
export default {
  // The fault checks and the proxy check call these.
  ignoreBinaries: ['prlimit', 'caddy'],
  workspaces: {
    '.': {
      entry: ['scripts/*.js', 'scripts/serviceWorker/*.ts', 'bench/*.js', 'e2e/support/stops/*.js'],
      ignoreDependencies: [
        // The benchmarks use the API's own copies, and install Parse Server apart when they need it.
        '@ttpm/domain',
        'kysely',
        'ws',
        'parse-server',
      ],
    },
    'apps/api': {
      entry: [
        'src/main.ts',
        'src/**/*.typetest.ts',
        'testing/everyRoute/areas/*.js',
        'demo/page/page.ts',
      ],
    },
    // Metro picks a twin by its platform's name.
    'apps/mobile': { entry: ['app/**/*.tsx', '**/*.{web,ios}.{ts,tsx}', '**/*.typetest.ts'] },
    'packages/domain': { includeEntryExports: true },
  },
};
