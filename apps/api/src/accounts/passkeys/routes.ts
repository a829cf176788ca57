import {
  passkeyAssertion,
  passkeyOptionsSchema,
  passkeyRegistration,
  passkeySchema,
} from '@ttpm/domain/accounts/passkeySchemas';
import { tokensSchema } from '@ttpm/domain/accounts/schemas';
import { byId, deletedSchema, pageOf } from '@ttpm/domain/fields';
import { wholePage } from '../../database/paging';
import { ownWorkspace } from '../../http/locate';
import { command, publicRoute, query } from '../../http/route';
import { deliverTokens } from '../cookie';
import { openSession } from '../sessions';
import { checkPasskey, offerSignIn } from './assertion';
import { domainFileRoutes } from './domainFiles';
import { addPasskey, listPasskeys, offerRegistration, removePasskey } from './registration';

export const passkeyRoutes = [
  command({
    method: 'POST',
    url: '/auth/passkey/register/options',
    summary: 'Start adding a passkey to the account',
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: passkeyOptionsSchema,
    run: (context, _input, settings) => offerRegistration(context, settings),
  }),
  command({
    method: 'POST',
    url: '/auth/passkey/register',
    summary: 'Add the passkey that the device made',
    needs: 'ownTasks',
    workspace: ownWorkspace,
    input: passkeyRegistration,
    reply: passkeySchema,
    run: addPasskey,
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/passkey/assert/options',
    summary: 'Start signing in with a passkey',
    reply: passkeyOptionsSchema,
    run: offerSignIn,
  }),
  publicRoute({
    method: 'POST',
    url: '/auth/passkey/assert',
    summary: "Sign in with the device's answer",
    input: passkeyAssertion,
    reply: tokensSchema,
    async run(context, { credential, deviceName, useCookie }) {
      const userId = await checkPasskey(context, credential);
      return deliverTokens(context, await openSession(context, userId, deviceName), useCookie);
    },
  }),
  query({
    url: '/passkeys',
    summary: "The caller's passkeys",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: pageOf(passkeySchema),
    run: async (context) => wholePage(await listPasskeys(context)),
  }),
  command({
    method: 'DELETE',
    url: '/passkeys/:id',
    summary: "Remove one of the caller's passkeys",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    params: byId,
    reply: deletedSchema,
    run: removePasskey,
  }),
  ...domainFileRoutes,
];
