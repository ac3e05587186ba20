import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { AssetIcon } from '@/components/asset-icon';
import { GainText } from '@/components/gain-text';
import { ListRow } from '@/components/list-row';
import { formatPrice } from '@/format/numbers';
import { useLivePrice } from '@/state/price-store';
import type { Asset } from '@common/api/assets.api';

import { useIsPriceStale } from '../use-market-status';

type InstrumentRowProps = { asset: Asset; arePricesSynced: boolean };

/** The only part of the list that subscribes to a price, so a tick renders nothing else. */
function RowPrice({ asset, arePricesSynced }: InstrumentRowProps): ReactNode {
  const tick = useLivePrice(asset.symbol);
  const isPaused = useIsPriceStale(asset) && arePricesSynced;
  if (!tick) {
    return (
      <AppText tone="quiet" spokenText="No price yet">
        —
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="strong" isTabular>
        {formatPrice(tick.priceUsd)}
      </AppText>
      {isPaused && (
        <AppText variant="caption" tone="pending">
          Price delayed
        </AppText>
      )}
      {!isPaused && tick.change24hPct !== null && <GainText percent={tick.change24hPct} />}
    </>
  );
}

export function InstrumentRow({ asset, arePricesSynced }: InstrumentRowProps): ReactNode {
  const { symbol, name, kind } = asset;
  return (
    <ListRow
      title={name}
      subtitle={symbol}
      leading={<AssetIcon symbol={symbol} kind={kind} />}
      trailing={<RowPrice asset={asset} arePricesSynced={arePricesSynced} />}
      onPress={() => router.navigate({ pathname: '/instrument/[symbol]', params: { symbol } })}
    />
  );
}
