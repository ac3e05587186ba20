import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-headers';
import { SearchField } from '@/components/search-field';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { COLUMN_STYLE, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/state/connection-store';
import { usePriceStore } from '@/state/price-store';
import type { PriceTick } from '@common/api/prices.api';

import { groupInstruments } from '../group-instruments';
import { useMarketData } from '../use-market-data';
import { InstrumentList } from './instrument-list';

function findNewestSourceTime(ticks: PriceTick[]): string | undefined {
  const sourceTimes = ticks.map((tick) => tick.at);
  return sourceTimes.sort().at(-1);
}

function MarketsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={160} height={40} style={styles.titleSkeleton} />
      <SkeletonRows count={9} />
    </>
  );
}

export function MarketsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { assetsQuery, arePricesSynced } = useMarketData();
  const isOffline = useIsOffline();
  // Constant while online, so that ticks do not render the screen.
  const asOf = usePriceStore((ticks) =>
    isOffline ? findNewestSourceTime(Object.values(ticks)) : undefined,
  );

  return (
    <Screen
      isRefreshable
      header={
        <>
          <TabHeader title="Markets" />
          <View style={styles.search}>
            <SearchField label="Search markets" value={searchText} onChangeText={setSearchText} />
          </View>
        </>
      }
    >
      <QueryView query={assetsQuery} skeleton={<MarketsSkeleton />} asOf={asOf}>
        {({ assets }) => {
          const groups = groupInstruments(assets, searchText);
          if (groups.length === 0) {
            return (
              <EmptyState
                icon="search"
                title="No matches"
                message="Try a name or a symbol, such as Bitcoin or BTC."
              />
            );
          }
          return groups.map((group) => (
            <InstrumentList key={group.kind} group={group} arePricesSynced={arePricesSynced} />
          ));
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN_STYLE, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  titleSkeleton: { marginTop: SPACING.sm },
});
