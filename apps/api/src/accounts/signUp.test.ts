import { expect, test } from 'vitest';
import { newAddress, startMailingServer, times } from '../../testing/mailingServer';
import { readSettings } from '../settings';

const startPrivateServer = () => startMailingServer({ SIGN_UP: 'invited' });

test('a private server takes its first account and whom that invites, and mails nobody else', async () => {
  const { founder, signIn, ask, smtp } = await startPrivateServer();
  const owner = await founder();
  const email = newAddress();

  const answersTo = async (address) =>
    (await times(12, () => ask(address))).map(({ status, body }) => [status, body]);
  expect(await answersTo(email)).toEqual(await answersTo(owner.email));
  expect(smtp.mailFor(email)).toEqual([]);

  await owner.invite(email);
  expect(await (await signIn(email)).list('/invites')).toHaveLength(1);
});

test('of two who hold a code for the first account, one gets it', async () => {
  const { ask, verify, smtp } = await startPrivateServer();
  const emails = [newAddress(), newAddress()];
  await Promise.all(emails.map(ask));
  const replies = await Promise.all(emails.map((email) => verify(email, smtp.codeFor(email))));
  expect(replies.map(({ body }) => body.code).sort()).toEqual(['not_invited', undefined]);
});

test('a withdrawn invite opens no account, and a former member keeps theirs', async () => {
  const { founder, signIn, ask, verify, smtp } = await startPrivateServer();
  const owner = await founder();
  const [{ body: leaver }, { body: withdrawn }] = [await owner.invite(), await owner.invite()];
  await (await signIn(leaver.inviteEmail)).post(`/invites/${leaver.id}/accept`);
  const email = withdrawn.inviteEmail;
  await ask(email);
  for (const { id } of [leaver, withdrawn]) await owner.delete(`/memberships/${id}`);

  expect((await verify(email, smtp.codeFor(email))).body.code).toBe('not_invited');
  expect(await (await signIn(leaver.inviteEmail)).list('/workspaces')).toHaveLength(1);
});

test('a misspelt SIGN_UP stops the server, instead of leaving it open', () => {
  expect(() => readSettings({ SIGN_UP: 'invite' })).toThrow('SIGN_UP: must be open or invited');
});
