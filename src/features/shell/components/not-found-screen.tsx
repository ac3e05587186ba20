import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title="There’s nothing here"
        message="This link is mistyped or out of date."
        action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
