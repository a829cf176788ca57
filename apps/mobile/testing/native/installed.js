// An installed app's own settings, which Jest's preset leaves out.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'ttpm' } },
}));
