import type { Language } from '@ttpm/domain/accounts/schemas';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { inviteMail } from './messages';
import { sendMail } from './sendMail';

interface Invite {
  id: string;
  orgId: string;
  orgName: string;
  inviteEmail: string;
}

function notMailed(error: unknown): never {
  if (!(error instanceof HttpError)) throw error;
  const message =
    'The invite is saved, but its mail was not sent. Check the address, or send it again.';
  throw new HttpError(error.status, 'invite_not_mailed', message);
}

/** For after the commit. The invite stands without its mail, and each error says both things. */
export async function mailInvite(services: Services, invite: Invite, language: Language) {
  const { id, orgId, orgName, inviteEmail } = invite;
  const link = `${services.settings.publicUrl}/invite/${id}`;
  const mail = inviteMail(inviteEmail, language, orgName, link);
  if (await sendMail(services, mail, orgId).catch(notMailed)) return;
  const message =
    'The invite is saved, but not mailed: too many have gone out today. Send it again tomorrow.';
  throw new HttpError(429, 'too_many_invites', message);
}
