import { z } from 'zod';
import { deletedSchema, okSchema, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import {
  passkeyAssertion,
  passkeyOptionsSchema,
  passkeyRegistration,
  passkeySchema,
} from './passkeySchemas';
import {
  accountChanges,
  codeRequest,
  codeVerification,
  deviceSchema,
  refreshRequest,
  tokensSchema,
  userSchema,
} from './schemas';

export const accountContract = {
  'POST /auth/otp/request': {
    summary: 'Send a sign-in code to an address',
    needs: 'public',
    input: codeRequest,
    reply: okSchema,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in with a code, making the account if it is new',
    needs: 'public',
    input: codeVerification,
    reply: tokensSchema,
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token, from the body or the cookie, for new tokens',
    needs: 'public',
    input: refreshRequest,
    reply: tokensSchema,
  },
  'POST /auth/sign-out': {
    summary: "End a refresh token's session",
    needs: 'public',
    input: refreshRequest,
    reply: okSchema,
  },
  'GET /account': {
    summary: "The caller's account",
    needs: 'signedIn',
    reply: userSchema,
  },
  'PATCH /account': {
    summary: "Change the caller's account",
    needs: 'signedIn',
    input: accountChanges,
    reply: userSchema,
  },
  'DELETE /account': {
    summary: "Delete the caller's account and personal workspace",
    needs: 'signedIn',
    reply: deletedSchema,
  },
  'GET /sessions': {
    summary: 'The devices on which the caller is signed in',
    needs: 'signedIn',
    input: pageQuery,
    reply: pageOf(deviceSchema),
  },
  'DELETE /sessions/:id': {
    summary: "Sign one of the caller's devices out",
    needs: 'signedIn',
    reply: deletedSchema,
  },
  'POST /auth/passkey/register/options': {
    summary: 'Start adding a passkey to the account',
    needs: 'signedIn',
    reply: passkeyOptionsSchema,
  },
  'POST /auth/passkey/register': {
    summary: 'Add the passkey that the device made',
    needs: 'signedIn',
    input: passkeyRegistration,
    reply: passkeySchema,
  },
  'POST /auth/passkey/assert/options': {
    summary: 'Start signing in with a passkey',
    needs: 'public',
    reply: passkeyOptionsSchema,
  },
  'POST /auth/passkey/assert': {
    summary: "Sign in with the device's answer",
    needs: 'public',
    input: passkeyAssertion,
    reply: tokensSchema,
  },
  'GET /passkeys': {
    summary: "The caller's passkeys",
    needs: 'signedIn',
    reply: pageOf(passkeySchema),
  },
  'DELETE /passkeys/:id': {
    summary: "Remove one of the caller's passkeys",
    needs: 'signedIn',
    reply: deletedSchema,
  },
  'GET /.well-known/apple-app-site-association': {
    summary: 'The iOS apps that APPLE_APP_IDS names',
    needs: 'public',
    reply: z.looseObject({}),
  },
  'GET /.well-known/assetlinks.json': {
    summary: 'The Android apps that ANDROID_PACKAGES and ANDROID_CERT_FINGERPRINTS name',
    needs: 'public',
    reply: z.array(z.looseObject({})),
  },
} satisfies Routes;
