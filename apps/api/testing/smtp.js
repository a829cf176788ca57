import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. It refuses any address that starts with `unknown`. */
export async function startSmtp(port) {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, body: await text(stream) });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    codeFor: (email) => received.findLast(({ to }) => to === email)?.body.match(/is (\d{6})/)?.[1],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
