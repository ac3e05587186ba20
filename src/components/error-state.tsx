import type { ReactNode } from 'react';

import { ConnectionError } from '@/api/backend';
import { describeError } from '@/api/request-errors';

import { EmptyState } from './empty-state';

type ErrorStateProps = { error: unknown; onRetry(): void; isRetrying?: boolean };

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const isConnectionError = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isConnectionError ? 'offline' : 'error'}
      tone={isConnectionError ? 'pending' : 'danger'}
      title="We couldn’t load this"
      message={describeError(error).message}
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry, isPending: isRetrying }}
    />
  );
}
