import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The one line that stands for this mail on a server without SMTP. */
  terminalLine: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export async function createMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  if (!smtpUrl) return async ({ terminalLine }) => console.log(terminalLine);
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(smtpUrl);
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to, subject, text });
  };
}
