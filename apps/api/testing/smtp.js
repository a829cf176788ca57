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

  const mailFor = (email) => inbox.filter(({ to }) => to.includes(email));
  /** The English codes in a mailbox, oldest first, as they are written there. */
  const codesFor = (email) =>
    mailFor(email).flatMap(({ raw }) => raw.match(/code is ([\d ]+)/)?.[1] ?? []);
  return {
    inbox,
    mailFor,
    codesFor,
    codeFor: (email) => codesFor(email).at(-1),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
