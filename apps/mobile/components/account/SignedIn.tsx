import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { KeepReminders } from '@/components/reminders/KeepReminders';
import { AfterFirstDraw } from '@/components/ui/AfterFirstDraw';
import { useKeepTimeZone, UserContext } from '@/hooks/account/useAccount';
import { useSession } from '@/stores/session';

/** What runs for as long as somebody is signed in, whichever workspace is open. */
function Background() {
  useKeepTimeZone();
  return <KeepReminders />;
}

export function SignedIn({ children }: { children: ReactNode }) {
  const user = useSession((session) => session.user);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <UserContext key={user.id} value={user}>
      {children}
      <AfterFirstDraw>
        <Background />
      </AfterFirstDraw>
    </UserContext>
  );
}
