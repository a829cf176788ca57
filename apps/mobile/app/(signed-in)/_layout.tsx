import { Slot } from 'expo-router';
import { SignedIn } from '@/components/account/SignedIn';

export default function SignedInLayout() {
  return (
    <SignedIn>
      <Slot />
    </SignedIn>
  );
}
