import { dayMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { newAddress, startMailingServer, times } from '../../testing/mailingServer';
import { HttpError } from '../http/errors';

const accepted = (replies) => replies.filter(({ status }) => status === 200).length;

test('one person gets five invites a day, whoever sends them, and the sixth is still saved', async () => {
  const { founder, signIn, smtp, setTime } = await startMailingServer();
  const [eager, other] = [await founder('Claim your prize'), await founder()];
  const email = newAddress();
  expect(accepted(await times(30, () => eager.invite(email)))).toBe(5);
  expect(await other.invite(email)).toMatchObject({
    status: 429,
    body: { code: 'too_many_invites' },
  });
  const subjects = smtp.mailFor(email).map(({ raw }) => raw.match(/^Subject: (.*)/m)[1]);
  expect(subjects).toEqual(Array(5).fill('You are invited to a workspace'));
  expect(await (await signIn(email)).list('/invites')).toHaveLength(2);

  setTime(Date.now() + dayMs);
  expect((await other.invite(email)).status).toBe(200);
});

test('unknown addresses get 200 codes a day in all, while members and an office of 100 get theirs', async () => {
  const { founder, signIn, ask, smtp, log } = await startMailingServer();
  const [member, office] = [await founder(), await founder()];
  expect(accepted(await times(500, () => ask(newAddress())))).toBe(500);
  expect(smtp.inbox).toHaveLength(200);
  expect(log.mock.calls).toEqual([[expect.stringContaining('codesToUnknownAddresses')]]);

  await signIn(member.email);
  const joined = await times(100, async () => {
    const { body: invite } = await office.invite();
    return (await signIn(invite.inviteEmail)).send('POST', `/invites/${invite.id}/accept`);
  });
  expect(accepted(joined)).toBe(100);
}, 120_000);

test("an owner's organizations share 250 invites a day, and one not mailed gets no code either", async () => {
  const { founder, ask, smtp } = await startMailingServer();
  const [calm, eager] = [await founder(), await founder()];
  expect(accepted(await times(260, () => eager.invite()))).toBe(250);

  const { id: orgId } = await eager.post('/organizations', { name: 'Another' });
  const invite = { orgId, email: newAddress(), name: 'Test invitee', role: 'employee' };
  expect((await eager.send('POST', '/invites', invite)).status).toBe(429);
  await ask(invite.email);
  expect(smtp.mailFor(invite.email)).toEqual([]);
  expect((await calm.invite()).status).toBe(200);
}, 120_000);

test("many accounts together invite 750 new addresses a day, and never crowd out the server's first organization", async () => {
  const { founder, signIn } = await startMailingServer();
  const first = await founder();
  const strangers = await times(4, () => founder());
  const replies = await Promise.all(strangers.map(({ invite }) => times(190, () => invite())));
  expect(accepted(replies.flat())).toBe(750);

  const { body: invite } = await first.invite();
  await signIn(invite.inviteEmail);
  await signIn(replies[0][0].body.inviteEmail);
}, 180_000);

test('an outage uses up no cap, and an address that is refused does', async () => {
  const { founder, services, ask, signIn } = await startMailingServer();
  const owner = await founder();
  const [email, { mailer }] = [newAddress(), services];
  services.mailer = () => Promise.reject(new HttpError(503, 'mail_failed', 'Mail is down.'));
  for (let turn = 0; turn < 12; turn += 1) {
    expect((await owner.invite(email)).body.code).toBe('invite_not_mailed');
    expect((await ask(email)).body.code).toBe('mail_failed');
  }
  services.mailer = mailer;
  expect((await owner.invite(email)).status).toBe(200);
  await signIn(email);

  const refused = await times(6, () => owner.invite('unknown@example.com'));
  expect(refused.map(({ status }) => status).sort()).toEqual([422, 422, 422, 422, 422, 429]);
});
