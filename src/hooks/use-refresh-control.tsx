import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { refreshReads } from '@/state/query-client';

import { useAsyncTask } from './use-async-task';
import { usePalette } from './use-theme';

/** Returns the `refreshControl` of a scroll view or list. Pulling it refreshes every read. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const refresh = useAsyncTask(refreshReads);
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => void refresh.submit()}
      tintColor={palette.quiet}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
