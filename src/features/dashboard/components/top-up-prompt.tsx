import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';

export function TopUpPrompt({ hasPendingDeposit }: { hasPendingDeposit: boolean }): ReactNode {
  return (
    <Card variant="list">
      {hasPendingDeposit ? (
        <EmptyState
          icon="clock"
          tone="pending"
          title="Your top-up is on its way"
          message="It will count in your balance as soon as the network confirms it."
        />
      ) : (
        <EmptyState
          icon="wallet"
          title="Top up to get started"
          message="One balance pays for your trades, your card and your savings."
          action={{ label: 'Add money', onPress: () => router.navigate('/top-up') }}
        />
      )}
    </Card>
  );
}
