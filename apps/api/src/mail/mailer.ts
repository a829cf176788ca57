import { HttpError } from '../http/errors';
import { messageOf } from '../log';
import type { Settings } from '../settings';

export interface Mail {
  /** Decides which caps apply. A `notice` is mail that a member gets from their organization. */
  kind: 'code' | 'invite' | 'notice';
  to: string;
  subject: string;
  text: string;
  /** The one line that stands for this mail on a server without SMTP. */
  terminalLine: string;
}

/** Hands a mail over, with no caps. Everything but `sendMail` goes through that instead. */
export type Mailer = (mail: Mail) => Promise<void>;

/** Someone is waiting on screen, and the library's own limits run to minutes. */
const patience = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 12_000 };

function explain(error: Error & { command?: string; responseCode?: number }): never {
  // A mail server's answer may quote the message, and with it a sign-in code.
  console.error(`Mail was not sent: ${messageOf(error).replace(/\d{4}( ?\d{2,})+/g, '******')}`);
  if (error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500) {
    throw new HttpError(422, 'mail_refused', 'The mail server refused that address. Check it.');
  }
  throw new HttpError(503, 'mail_failed', "The server can't send mail now. Try again soon.");
}

export async function createMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  if (!smtpUrl) return async ({ terminalLine }) => console.log(terminalLine);
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({ url: smtpUrl, ...patience });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to, subject, text }).catch(explain);
  };
}
