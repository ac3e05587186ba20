import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { getLazyComponent } from '@/chunks/lazy-screen';
import { buildQueryOptions, useApiQuery } from '@/hooks/use-api-query';
import { usePalette, useThemeName } from '@/hooks/use-theme';
import { useAppParts } from '@/state/app-parts';
import { startLiveUpdates } from '@/state/live-updates';
import { usePreference } from '@/state/preferences-store';
import { queryClient } from '@/state/query-client';

const DeletionReminder = getLazyComponent('DeletionReminder');
const NotificationListener = getLazyComponent('NotificationListener');

export function SignedInStack({ token }: { token: string }): ReactNode {
  const { backend } = useAppParts();
  const { canvas } = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const areNotificationsEnabled = usePreference('areNotificationsEnabled');

  // Signing needs the current passkeys. This read also detects an outage on a screen with no other.
  const profile = useApiQuery('GET /me', {}).data;
  useEffect(() => startLiveUpdates(backend, token), [backend, token]);

  // Markets and Top up need the assets, even if they first open offline.
  useEffect(() => {
    void queryClient.prefetchQuery(buildQueryOptions(backend.sendRequest, 'GET /assets', {}));
  }, [backend]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: canvas } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: route.name === 'top-up' ? 'modal' : undefined,
        })}
      />
      {areNotificationsEnabled && <NotificationListener />}
      {Boolean(profile?.deletionRequestedAt) && <DeletionReminder />}
    </ThemeProvider>
  );
}
