import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetIcon } from '@/components/asset-icon';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { SectionHeader } from '@/components/section-header';
import type { BalanceChange } from '@common/api/dashboard.api';

import { getGainTone } from '../gain-tone';

export function MarketByAsset({ change }: { change: BalanceChange }): ReactNode {
  if (change.marketByAsset.length === 0) return null;
  return (
    <>
      <SectionHeader title="Market, by asset" />
      <Card variant="list">
        {change.marketByAsset.map(({ symbol, name, kind, marketUsd }) => (
          <ListRow
            key={symbol}
            title={name}
            subtitle={symbol}
            leading={<AssetIcon symbol={symbol} kind={kind} />}
            trailing={<MoneyText amount={marketUsd} isSigned tone={getGainTone(marketUsd)} />}
            hasChevron
            // No period: the trades that built the position may be older than the range.
            onPress={() => router.navigate({ pathname: '/activity', params: { symbol } })}
          />
        ))}
      </Card>
    </>
  );
}
