import { millisecondsInMinute } from 'date-fns/constants';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { useTimeZone } from '@/hooks/use-date-formatter';
import { useServerTime } from '@/hooks/use-server-time';
import { getLocalDate } from '@common/local-date';

import { buildListQuery, parseActivityFilters, type ActivityFilters } from '../activity-filters';
import { ActivityList } from './activity-list';
import { FilterBar } from './filter-bar';

const CLEARED_FILTERS: Record<keyof ActivityFilters, undefined> = {
  filter: undefined,
  period: undefined,
  symbol: undefined,
  category: undefined,
  from: undefined,
  to: undefined,
};

function EmptyActivity({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return isFiltered ? (
    <EmptyState
      icon="search"
      title="Nothing matches"
      message="Try another type or a longer period."
      action={{
        label: 'Clear filters',
        variant: 'secondary',
        onPress: () => router.setParams(CLEARED_FILTERS),
      }}
    />
  ) : (
    <EmptyState
      icon="activity"
      title="No activity yet"
      message="Your top-ups, trades and card purchases will appear here."
      action={{ label: 'Top up', onPress: () => router.push('/top-up') }}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const filters = parseActivityFilters(useLocalSearchParams());
  const timeZone = useTimeZone();
  const today = getLocalDate(useServerTime(millisecondsInMinute), timeZone);
  const isFiltered = Object.values(filters).some((value) => value && value !== 'all');
  return (
    <Screen header={<StackHeader title="Activity" />} isScrollable={false}>
      <ActivityList
        query={buildListQuery(filters, today, timeZone)}
        header={<FilterBar filters={filters} onChange={(change) => router.setParams(change)} />}
        empty={<EmptyActivity isFiltered={isFiltered} />}
      />
    </Screen>
  );
}
