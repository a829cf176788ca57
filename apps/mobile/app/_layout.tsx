import { Slot } from 'expo-router';
import { AppRoot } from '@/components/shell/AppRoot';

export { Crash as ErrorBoundary } from '@/components/shell/Crash';

export default function RootLayout() {
  return (
    <AppRoot>
      <Slot />
    </AppRoot>
  );
}
