import type { accountContract } from '@ttpm/domain/accounts/contract';
import { wholePage } from '../../database/paging';
import { ownWorkspace } from '../../http/locate';
import type { Handlers } from '../../http/route';
import { deliverTokens } from '../cookie';
import { openSession } from '../sessions';
import { checkPasskey, offerSignIn } from './assertion';
import { domainFileRoutes } from './domainFiles';
import { addPasskey, listPasskeys, offerRegistration, removePasskey } from './registration';

export const passkeyRoutes = {
  'POST /auth/passkey/register/options': {
    workspace: ownWorkspace,
    run: (context, _input, settings) => offerRegistration(context, settings),
  },
  'POST /auth/passkey/register': { workspace: ownWorkspace, run: addPasskey },
  'POST /auth/passkey/assert/options': { run: offerSignIn },
  'POST /auth/passkey/assert': {
    async run(context, { credential, deviceName, useCookie }) {
      const userId = await checkPasskey(context, credential);
      const tokens = await openSession(context, userId, deviceName, 'passkey');
      return deliverTokens(context, tokens, useCookie);
    },
  },
  'GET /passkeys': {
    workspace: ownWorkspace,
    run: async (context) => wholePage(await listPasskeys(context)),
  },
  'DELETE /passkeys/:id': { workspace: ownWorkspace, run: removePasskey },
  ...domainFileRoutes,
} satisfies Partial<Handlers<typeof accountContract>>;
