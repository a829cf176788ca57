import {
  accountChanges,
  codeRequest,
  codeVerification,
  deviceSchema,
  refreshRequest,
  tokensSchema,
  userSchema,
} from '@ttpm/domain/accounts/schemas';
import { byId, deletedSchema, okSchema, pageOf, pageQuery } from '@ttpm/domain/fields';
import { ownWorkspace } from '../http/locate';
import { command, publicRoute, query } from '../http/route';
import { sendCode, spendCode } from './codes';
import { clearCookie, deliverTokens, readCookie } from './cookie';
import { deleteAccount } from './deleteAccount';
import { listDevices, signDeviceOut } from './devices';
import { passkeyRoutes } from './passkeys/routes';
import { endSession, openSession, readRefreshToken, refreshSession } from './sessions';
import { ensureUser, readUser, updateAccount } from './users';

export const accountRoutes = [
  publicRoute({
    method: 'POST',
    url: '/auth/otp/request',
    summary: 'Send a sign-in code to an address',
    input: codeRequest,
    reply: okSchema,
    async run(context, { email, language }) {
      await sendCode(context, email, language);
      return { ok: true } as const;
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/otp/verify',
    summary: 'Sign in with a code, making the account if it is new',
    input: codeVerification,
    reply: tokensSchema,
    async run(context, { email, code, deviceName, useCookie }) {
      await spendCode(context, email, code);
      const now = new Date(context.clock()).toISOString();
      const userId = await context.database.write((db) => ensureUser(db, email, now));
      return deliverTokens(context, await openSession(context, userId, deviceName), useCookie);
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade a refresh token, from the body or the cookie, for new tokens',
    input: refreshRequest,
    reply: tokensSchema,
    async run(context, { refreshToken }) {
      const tokens = await refreshSession(context, refreshToken ?? readCookie(context));
      return deliverTokens(context, tokens, !refreshToken);
    },
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/sign-out',
    summary: "End a refresh token's session",
    input: refreshRequest,
    reply: okSchema,
    async run(context, { refreshToken }) {
      const { sessionId } = readRefreshToken(context, refreshToken ?? readCookie(context));
      await context.database.write((db, signals) => endSession(db, signals, sessionId));
      clearCookie(context);
      return { ok: true } as const;
    },
  }),
  query({
    url: '/account',
    summary: "The caller's account",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: userSchema,
    run: ({ db, actor }) => readUser(db, actor.userId),
  }),
  command({
    method: 'PATCH',
    url: '/account',
    summary: "Change the caller's account",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    input: accountChanges,
    reply: userSchema,
    run: updateAccount,
  }),
  command({
    method: 'DELETE',
    url: '/account',
    summary: "Delete the caller's account and personal workspace",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: deletedSchema,
    endsWorkspace: true,
    run: deleteAccount,
  }),
  query({
    url: '/sessions',
    summary: 'The devices on which the caller is signed in',
    needs: 'ownTasks',
    workspace: ownWorkspace,
    input: pageQuery,
    reply: pageOf(deviceSchema),
    run: listDevices,
  }),
  command({
    method: 'DELETE',
    url: '/sessions/:id',
    summary: "Sign one of the caller's devices out",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    params: byId,
    reply: deletedSchema,
    run: signDeviceOut,
  }),
  ...passkeyRoutes,
];
