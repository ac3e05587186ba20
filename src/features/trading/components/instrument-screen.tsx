import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { OfflineBadge } from '@/components/offline-badge';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { SectionHeader } from '@/components/section-header';
import { Skeleton } from '@/components/skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { ActivityRow } from '@/features/activity/components/activity-row';
import { CHART_HEIGHT } from '@/features/markets/components/chart-frame';
import { MarketNotice } from '@/features/markets/components/market-notice';
import { PriceSection } from '@/features/markets/components/price-section';
import { useMarketData } from '@/features/markets/use-market-data';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';
import { usePriceStore } from '@/state/price-store';
import type { Asset } from '@common/api/assets.api';

import { PositionSection } from './position-section';
import { TradeBar } from './trade-bar';

type InstrumentViewProps = { asset: Asset; assets: Asset[]; arePricesSynced: boolean };

function InstrumentView({ asset, assets, arePricesSynced }: InstrumentViewProps): ReactNode {
  const { symbol } = asset;
  const positionQuery = useApiQuery('GET /positions/:symbol', { params: { symbol } });
  const pendingOrders = positionQuery.data?.pendingOrders ?? [];
  const isOffline = useIsOffline();
  const asOf = usePriceStore((ticks) => (isOffline ? ticks[symbol]?.at : undefined));

  return (
    <Screen
      header={<StackHeader title={asset.name} />}
      footer={<TradeBar asset={asset} assets={assets} position={positionQuery.data} />}
      isRefreshable
    >
      {asOf !== undefined && <OfflineBadge asOf={asOf} />}
      <PriceSection symbol={symbol} />
      <MarketNotice asset={asset} arePricesSynced={arePricesSynced} />
      {pendingOrders.length > 0 && (
        <>
          <SectionHeader title="Pending orders" />
          <Card variant="list">
            {pendingOrders.map((order) => (
              <ActivityRow key={order.id} activity={order} showsDate />
            ))}
          </Card>
        </>
      )}
      <PositionSection asset={asset} query={positionQuery} />
    </Screen>
  );
}

function InstrumentSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={220} height={92} style={styles.headlineSkeleton} />
      <Skeleton height={CHART_HEIGHT} radius={RADII.card} />
      <Skeleton height={TOUCH_TARGET_SIZE} radius={RADII.pill} />
    </>
  );
}

export function InstrumentScreen(): ReactNode {
  const symbol = useLocalSearchParams<{ symbol: string }>().symbol.toUpperCase();
  const { assetsQuery, arePricesSynced } = useMarketData();
  const assets = assetsQuery.data?.assets ?? [];
  const asset = assets.find((candidate) => candidate.tradable && candidate.symbol === symbol);

  if (asset) {
    return (
      <InstrumentView
        key={symbol}
        asset={asset}
        assets={assets}
        arePricesSynced={arePricesSynced}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={symbol} />}>
      <QueryView query={assetsQuery} skeleton={<InstrumentSkeleton />}>
        {() => (
          <EmptyState
            icon="markets"
            title="Not available to trade"
            message="Markets lists everything that you can buy and sell."
            action={{ label: 'Browse markets', onPress: () => router.dismissTo('/markets') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ headlineSkeleton: { alignSelf: 'center' } });
