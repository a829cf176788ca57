import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

/** The app's layers, outermost first. Each imports only from itself and those after it. */
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services', 'stores'],
  ['constants', 'locales'],
];

export default typescript.config(
  { ignores: ['**/dist', '**/.expo', 'data', 'test-results', 'apps/mobile/{android,ios}'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro and Jest load assets, settings and mocks with `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.test.*', 'apps/mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  forbidImports(
    ['packages/domain/**'],
    ['node:*', 'react*', 'expo*', 'kysely', 'fastify', '@ttpm/*'],
    'The domain is pure: no I/O and no platform code.',
  ),
  ...layers.slice(1).map((layer, index) =>
    forbidImports(
      layer.map((folder) => `apps/mobile/${folder}/**`),
      layers.slice(0, index + 1).flatMap((outer) => outer.map((folder) => `@/${folder}/*`)),
      'Imports run one way: routes, components, hooks, services, domain.',
    ),
  ),
);
