import { useState, type ReactNode } from 'react';

import { ConnectionError } from '@/api/backend';
import { isTransientError } from '@/api/request-errors';
import type { Instant } from '@/format/dates';
import type { QueryState } from '@/hooks/combine-queries';
import { useIsOffline, useIsReachable } from '@/state/connection-store';
import { convertToServerTime } from '@/state/server-time';

import { ErrorState } from './error-state';
import { OfflineBadge } from './offline-badge';
import { SkeletonGroup } from './skeleton';

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** `Skeleton`s in the layout of the final content. */
  skeleton: ReactNode;
  /** When the data was last current. The default is when it was received. */
  asOf?: Instant;
  /** Set it to false if another read on the screen already shows the badge. */
  hasOfflineBadge?: boolean;
  children(data: Data): ReactNode;
};

/** Renders a read's loading, error or loaded state, and marks data that may be out of date. */
export function QueryView<Data>({
  query,
  skeleton,
  asOf,
  hasOfflineBadge = true,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, dataUpdatedAt, error, errorUpdateCount } = query;
  const isOffline = useIsOffline();
  const isReachable = useIsReachable();
  // A query without data clears its error while it retries, which would bring the skeleton back.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);

  if (data === undefined) {
    if (errorUpdateCount === 0 && isReachable) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    return (
      <ErrorState
        error={lastError ?? new ConnectionError('The server is unreachable')}
        onRetry={() => query.refetch()}
        isRetrying={query.isFetching}
      />
    );
  }

  // Placeholder data has no update time.
  const updatedAt = asOf ?? (dataUpdatedAt > 0 ? convertToServerTime(dataUpdatedAt) : undefined);
  const isOutdated = isOffline || isTransientError(error);
  return (
    <>
      {hasOfflineBadge && isOutdated && updatedAt !== undefined && (
        <OfflineBadge asOf={updatedAt} />
      )}
      {children(data)}
    </>
  );
}
