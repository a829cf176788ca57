import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testSupport = {
  group: ['**/testing/**', '**/e2e/**'],
  message: 'Only tests may import test support.',
};

/** Keeps test support, and any `patterns`, out of these source files. The last match for a file wins. */
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*', '**/testing/**', 'apps/api/releases/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [testSupport, ...patterns] }] },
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
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/^(Text|SectionLabel)$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.raw=/^'/])",
          message: 'A phone throws on text outside a Text, even a space.',
        },
      ],
      // Metro and Jest load assets, settings and mocks with `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // What runs on phones runs on Hermes.
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/domain/**/*.ts'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'localeCompare',
          message: 'Hermes builds a collator each time. Use compareNames.',
        },
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((missing) => ({ ...missing, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.test.*', 'apps/mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  forbidImports(['apps/**', 'scripts/serviceWorker/**']),
  forbidImports(['packages/domain/**'], {
    group: ['node:*', 'react*', 'expo*', 'kysely', 'fastify', '@ttpm/*'],
    message: 'The domain is pure: no I/O and no platform code.',
  }),
  ...layers.slice(1).map((layer, index) =>
    forbidImports(
      layer.map((folder) => `apps/mobile/${folder}/**`),
      {
        group: layers
          .slice(0, index + 1)
          .flatMap((outer) => outer.map((folder) => `@/${folder}/*`)),
        message: 'Imports run one way: routes, components, hooks, services, domain.',
      },
    ),
  ),
);
