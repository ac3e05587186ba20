import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useApiQuery } from '@/hooks/use-api-query';
import { usePalette, useThemeName } from '@/hooks/use-theme';
import { useAppParts } from '@/state/app-parts';
import { startLiveUpdates } from '@/state/live-updates';

export function SignedInStack({ token }: { token: string }): ReactNode {
  const { backend } = useAppParts();
  const { canvas } = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;

  // Signing needs the current passkeys. This read also detects an outage on a screen with no other.
  useApiQuery('GET /me', {});
  useEffect(() => startLiveUpdates(backend, token), [backend, token]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: canvas } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: route.name === 'top-up' ? 'modal' : undefined,
        })}
      />
    </ThemeProvider>
  );
}
