import { HttpError } from '../http/errors';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The one line that stands for this mail on a server without SMTP. */
  terminalLine: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** Someone is waiting on the sign-in screen, so a silent mail server soon counts as down. */
const patienceMs = 10_000;

export async function createMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  if (!smtpUrl) return async ({ terminalLine }) => console.log(terminalLine);
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: patienceMs,
  });
  return async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    } catch (error) {
      console.error(`Mail to ${to} was not sent: ${String(error)}`);
      throw new HttpError(502, 'mail_failed', 'The mail could not be sent. Try again later.');
    }
  };
}
