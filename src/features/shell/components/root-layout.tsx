import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useDeferredValue, useEffect, type ReactNode } from 'react';

import { preloadScreens } from '@/chunks/screen-loader';
import { ToastHost } from '@/components/toast';
import { startCrashReports } from '@/features/crash-reports/crash-reports';
import { DashboardPreview } from '@/features/dashboard/components/dashboard-preview';
import { WelcomeScreen } from '@/features/welcome/components/welcome-screen';
import { usePalette } from '@/hooks/use-theme';
import { queryClient } from '@/state/query-client';
import { useSessionStore } from '@/state/session-store';

import { hideContentInAppSwitcher } from '../app-switcher';
import { useIsHydrated } from '../use-is-hydrated';
import { GestureRoot } from './gesture-root';
import { SignedInStack } from './signed-in-stack';

/** The other screens load after the first paint, so that they also open offline. */
const PRELOAD_DELAY_MS = 300;

void SplashScreen.preventAutoHideAsync();
hideContentInAppSwitcher().catch(console.warn);
startCrashReports();

/** Without a session no navigator is mounted, which guards every route. */
export function RootLayout(): ReactNode {
  const { canvas } = usePalette();
  const isHydrated = useIsHydrated();
  const token = useSessionStore(({ session }) => session?.token);
  // At launch the cached balance paints first, and the navigators mount in a second render.
  const isNavigatorMounted = useDeferredValue(true, usePathname() !== '/');

  useEffect(() => {
    void setBackgroundColorAsync(canvas);
  }, [canvas]);

  useEffect(() => {
    if (!isHydrated) return undefined;
    SplashScreen.hide();
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isHydrated]);

  if (!isHydrated) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <GestureRoot>
        {token === undefined && <WelcomeScreen />}
        {token !== undefined &&
          (isNavigatorMounted ? <SignedInStack key={token} token={token} /> : <DashboardPreview />)}
      </GestureRoot>
      <ToastHost />
    </QueryClientProvider>
  );
}
