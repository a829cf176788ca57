import { Redirect } from 'expo-router';
import { SignInScreen } from '@/components/account/SignInScreen';
import { useSession } from '@/stores/session';

export default function SignIn() {
  return useSession((session) => session.user) ? <Redirect href="/choose" /> : <SignInScreen />;
}
