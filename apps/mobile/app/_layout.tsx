import { Slot } from 'expo-router';
import { KioskGate } from '@/components/kiosks/KioskGate';
import { AppRoot } from '@/components/shell/AppRoot';

export { Crash as ErrorBoundary } from '@/components/shell/Crash';

export default function RootLayout() {
  return (
    <AppRoot>
      <KioskGate>
        <Slot />
      </KioskGate>
    </AppRoot>
  );
}
