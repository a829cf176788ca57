import { inviteIdIn } from '@/services/links/links';

/** Expo Router calls this with every link that opens the phone app, and goes to what it returns. */
export function redirectSystemPath({ path }: { path: string }): string {
  const inviteId = path && inviteIdIn(path);
  return inviteId ? `/invite/${inviteId}` : path;
}
