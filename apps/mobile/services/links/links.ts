import { createURL, parse } from 'expo-linking';
import { Platform } from 'react-native';
import { serverUrl } from '@/services/api/api';

/**
 * A link to one of the app's pages, such as `usePages().href('tasks/<id>')`. A phone links to the
 * server's web app, because a `ttpm://` link is useless to someone who has not installed the app.
 */
export const linkTo = (path: string) =>
  Platform.OS === 'web' ? createURL(path) : serverUrl() + path;

export const inviteLink = (inviteId: string) => linkTo(`/invite/${inviteId}`);

/** The invite that a web link or a `ttpm://` link names, if any. */
export function inviteIdIn(link: string): string | undefined {
  const { hostname, path } = parse(link);
  // In `ttpm://invite/<id>`, "invite" is parsed as the host.
  return /(?:^|\/)invite\/([\w-]+)/.exec(`${hostname ?? ''}/${path ?? ''}`)?.[1];
}
