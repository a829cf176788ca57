import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureRoot } from '@/components/ui/SidewaysDrag';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { Toasts } from '@/components/ui/Toasts';
import { queryClient } from '@/services/cache/queryClient';
import { startApp } from '@/services/start';
import { useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
void startApp();

export function AppRoot({ children }: { children: ReactNode }) {
  const isReady = useSession((session) => session.isReady);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <StatusBar style="light" />
        <GestureRoot>{children}</GestureRoot>
        <Toasts />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
