import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. It refuses any address that starts with `unknown`. */
export async function startSmtp(port) {
  const inbox = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    inbox,
    codeFor: (email) =>
      inbox.findLast(({ to }) => to.includes(email))?.raw.match(/is (\d{6})/)?.[1],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
