import type { accountContract } from '@ttpm/domain/accounts/contract';
import { ownWorkspace } from '../http/locate';
import type { Handlers } from '../http/route';
import { checkCode, sendCode } from './codes';
import { clearCookies, deliverTokens, readCookie } from './cookie';
import { deleteAccount } from './deleteAccount';
import { listDevices, signDeviceOut } from './devices';
import { passkeyRoutes } from './passkeys/routes';
import { openSession, refreshSession, signOut } from './sessions';
import { readUser, updateAccount } from './users';

export const accountRoutes: Handlers<typeof accountContract> = {
  'POST /auth/otp/request': {
    async run(context, { email, language }) {
      await sendCode(context, email, language);
      return { ok: true };
    },
  },
  'POST /auth/otp/verify': {
    async run(context, { email, code, deviceName, useCookie }) {
      const userId = await checkCode(context, email, code);
      return deliverTokens(context, await openSession(context, userId, deviceName), useCookie);
    },
  },
  'POST /auth/refresh': {
    async run(context, { refreshToken }) {
      const tokens = await refreshSession(context, refreshToken ?? readCookie(context));
      return deliverTokens(context, tokens, !refreshToken);
    },
  },
  'POST /auth/sign-out': {
    async run(context, { refreshToken }) {
      await signOut(context, refreshToken ?? readCookie(context));
      clearCookies(context);
      return { ok: true };
    },
  },
  'GET /account': { workspace: ownWorkspace, run: ({ db, actor }) => readUser(db, actor.userId) },
  'PATCH /account': { workspace: ownWorkspace, run: updateAccount },
  'DELETE /account': { workspace: ownWorkspace, keepsNoReply: true, run: deleteAccount },
  'GET /sessions': { workspace: ownWorkspace, run: listDevices },
  'DELETE /sessions/:id': { workspace: ownWorkspace, run: signDeviceOut },
  ...passkeyRoutes,
};
