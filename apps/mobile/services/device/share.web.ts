import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './share';

export async function shareLink(text: string, link: string): Promise<ShareOutcome> {
  const message = `${text}\n${link}`;
  if ('share' in navigator) {
    try {
      await navigator.share({ text: message });
      return 'shared';
    } catch (error) {
      // Any other refusal, such as one for sharing too long after the tap, leaves the clipboard.
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    }
  }
  if (!(await setStringAsync(message))) throw new Error('The browser refused to copy the link.');
  return 'copied';
}
