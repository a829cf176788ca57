import { Share } from 'react-native';

/** `copied` happens only in a browser with no share sheet, and the caller should then say so. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

/** Opens the share sheet. Android ignores a separate `url`, so the link is part of the message. */
export async function shareLink(text: string, link: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: `${text}\n${link}` });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
