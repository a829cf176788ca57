const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx,js}'],
  // These need no phone, and run under Vitest against the real API.
  testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.'],
  setupFiles: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', '(.pnpm|@shopify|'),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 60_000,
};
