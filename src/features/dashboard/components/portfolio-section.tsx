import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetIcon } from '@/components/asset-icon';
import { Card, Divider } from '@/components/card';
import { GainText } from '@/components/gain-text';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { MoneyText } from '@/components/money-text';
import { SectionHeader } from '@/components/section-header';
import { formatQuantity } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { Balances, Holding } from '@common/api/dashboard.api';

import { calculateAllocation } from '../allocation';
import { AllocationBar } from './allocation-bar';

function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const { symbol, kind, name, quantity, valueUsd, gainUsd, estimated } = holding;
  const units = useAmountMask().isHidden ? symbol : formatQuantity(quantity, symbol);
  return (
    <ListRow
      title={name}
      subtitle={estimated ? `${units} · estimated` : units}
      leading={<AssetIcon symbol={symbol} kind={kind} />}
      trailing={
        <>
          <MoneyText amount={valueUsd} />
          <GainText amount={gainUsd} />
        </>
      }
      onPress={() => router.navigate({ pathname: '/instrument/[symbol]', params: { symbol } })}
    />
  );
}

export function PortfolioSection({ balances }: { balances: Balances }): ReactNode {
  const shares = calculateAllocation(balances);
  if (shares.length === 0) return null;
  return (
    <>
      <SectionHeader title="Portfolio" />
      <Card variant="list">
        <AllocationBar shares={shares} />
        <Divider />
        {balances.holdings.map((holding) => (
          <HoldingRow key={holding.symbol} holding={holding} />
        ))}
        {balances.holdings.length === 0 && (
          <ListRow
            title="Start investing"
            subtitle="Buy crypto, stocks or gold"
            leading={<IconDisc name="markets" />}
            hasChevron
            onPress={() => router.navigate('/markets')}
          />
        )}
      </Card>
    </>
  );
}
