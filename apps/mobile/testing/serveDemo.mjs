// Runs the invented company for Jest, whose own process pretends to be a phone. Ends with its parent.
import { startDemo } from '../../api/demo/demo.ts';

const demo = await startDemo();
const { orgId, as } = demo;
const invite = await as.owner.post('/invites', {
  orgId,
  email: 'invited@example.com',
  name: 'Invited',
  role: 'employee',
});
const tokensOf = async (email) => {
  const { user, accessToken, refreshToken } = await demo.signIn(email);
  return { user, accessToken, refreshToken };
};

process.once('disconnect', () => process.exit());
process.send({
  url: demo.url,
  name: demo.name,
  orgId,
  inviteId: invite.id,
  owner: await tokensOf(as.owner.email),
  invited: await tokensOf('invited@example.com'),
});
