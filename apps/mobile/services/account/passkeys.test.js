import { requireOptionalNativeModule } from 'expo';
import * as library from 'react-native-passkeys';
import { api } from '@/services/api/api';
import { canUsePasskeys } from '@/services/device/passkeys';
import { addPasskey, signInWithPasskey } from './passkeys';
import { beginSession } from './session';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('@/services/api/api', () => ({ api: { call: jest.fn(), callPublic: jest.fn() } }));
jest.mock('./session', () => ({
  beginSession: jest.fn(),
  signInOptions: () => ({ useCookie: false }),
}));

const options = { challenge: 'abc' };
const credential = { id: 'key' };
beforeEach(() => jest.clearAllMocks());

test('without the native module, passkeys are off and the library is left alone', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(canUsePasskeys()).toBe(false);
  expect(library.isSupported).not.toHaveBeenCalled();

  requireOptionalNativeModule.mockReturnValue({});
  expect(canUsePasskeys()).toBe(true);
});

test("the server's options go to the phone, and the phone's new passkey to the server", async () => {
  api.call.mockResolvedValue(options);
  library.create.mockResolvedValue(credential);
  await addPasskey();
  expect(library.create).toHaveBeenCalledWith(options);
  expect(api.call.mock.lastCall).toMatchObject(['POST /auth/passkey/register', { credential }]);
});

test('an accepted passkey begins a session', async () => {
  const tokens = { accessToken: 'access' };
  api.callPublic.mockResolvedValueOnce(options).mockResolvedValueOnce(tokens);
  library.get.mockResolvedValue(credential);
  await signInWithPasskey();
  expect(api.callPublic.mock.lastCall[1]).toEqual({ credential, useCookie: false });
  expect(beginSession).toHaveBeenCalledWith(tokens);
});

test('an iPhone with only a passcode is told what it lacks', async () => {
  api.callPublic.mockResolvedValue(options);
  // As the library's Swift throws it, and Expo wraps it.
  library.get.mockRejectedValue(
    new Error("Calling the 'get' function has failed\n→ Caused by: Biometrics must be enabled"),
  );
  await expect(signInWithPasskey()).rejects.toMatchObject({ code: 'passkey_needs_biometrics' });
});

test.each([
  ['is dismissed', () => Promise.reject(new Error('UserCancelled'))],
  ['finds nothing', () => Promise.resolve(null)],
])('a prompt that %s points to the code', async (_outcome, prompt) => {
  api.callPublic.mockResolvedValue(options);
  library.get.mockImplementation(prompt);
  await expect(signInWithPasskey()).rejects.toMatchObject({ code: 'passkey_not_used' });
  expect(beginSession).not.toHaveBeenCalled();
});
