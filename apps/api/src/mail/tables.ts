import type { Mail } from './mailer';

export interface MailTables {
  /** The last day's mail, which the caps count. Addresses are keyed hashes. */
  sentMail: {
    id: string;
    kind: Mail['kind'];
    recipient: string;
    /**
     * `known` has an account, or was invited by the server's first organization. `invited` was
     * invited by another. `unknown` only asked for a code.
     */
    standing: 'known' | 'invited' | 'unknown';
    /** The owner of the organization on whose behalf it went, or empty. */
    sender: string;
    createdAt: string;
  };
}
