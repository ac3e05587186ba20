import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { reportCaughtError } from '@/features/crash-reports/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
    reportCaughtError(error);
  }, [error]);

  return (
    <Screen>
      <EmptyState
        icon="error"
        tone="danger"
        title="Something went wrong"
        message="Onefold couldn’t show this screen. Your money isn’t affected."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
