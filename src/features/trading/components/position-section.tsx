import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { GainText } from '@/components/gain-text';
import { MoneyText } from '@/components/money-text';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { SkeletonGroup, SkeletonRows } from '@/components/skeleton';
import { formatPrice, formatQuantity, getSign } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useIsOffline } from '@/state/connection-store';
import { useLivePrice } from '@/state/price-store';
import type { Asset } from '@common/api/assets.api';
import type { Position } from '@common/api/trading.api';
import { parseDecimal } from '@common/decimal';
import { calculatePercent, calculateValue, parsePrice, parseUsd } from '@common/money';

type PositionProps = { asset: Asset; position: Position };

type PositionSectionProps = { asset: Asset; query: UseQueryResult<Position> };

function PositionMessage({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <AppText tone="quiet">{text}</AppText>
    </Card>
  );
}

function ValueRows({ asset: { symbol, decimals }, position }: PositionProps): ReactNode {
  const tick = useLivePrice(symbol);
  if (!tick) return null;
  const quantity = parseDecimal(position.quantity, decimals);
  const value = calculateValue(quantity, decimals, parsePrice(tick.priceUsd));
  const cost = parseUsd(position.costUsd);
  const gainPct = getSign(cost) > 0 ? calculatePercent(value - cost, cost) : undefined;
  return (
    <>
      <DetailRow label="Value" value={<MoneyText amount={value} />} />
      <DetailRow
        label="Return"
        value={<GainText variant="strong" amount={value - cost} percent={gainPct} />}
      />
    </>
  );
}

function PositionCard({ asset, position }: PositionProps): ReactNode {
  const { maskText } = useAmountMask();
  const { quantity, availableQuantity, avgCostUsd } = position;
  if (avgCostUsd === null) return <PositionMessage text={`You don’t own any ${asset.name}.`} />;
  return (
    <Card variant="list">
      <ValueRows asset={asset} position={position} />
      <DetailRow label="You own" value={maskText(formatQuantity(quantity, asset.symbol))} />
      {availableQuantity !== quantity && (
        <DetailRow
          label="Available to sell"
          value={maskText(formatQuantity(availableQuantity, asset.symbol))}
        />
      )}
      <DetailRow label="Average cost" value={maskText(formatPrice(avgCostUsd))} />
    </Card>
  );
}

function PositionState({ asset, query }: PositionSectionProps): ReactNode {
  const isOffline = useIsOffline();
  if (query.data) return <PositionCard asset={asset} position={query.data} />;
  if (isOffline) return <PositionMessage text="Your position will load when you reconnect." />;
  if (query.errorUpdateCount === 0) {
    return (
      <SkeletonGroup>
        <SkeletonRows count={1} />
      </SkeletonGroup>
    );
  }
  return (
    <Notice
      kind="warning"
      message="We couldn’t load your position."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

export function PositionSection({ asset, query }: PositionSectionProps): ReactNode {
  const { symbol, name } = asset;
  return (
    <>
      <SectionHeader
        title="Your position"
        action={{
          label: 'Activity',
          accessibilityLabel: `${name} activity`,
          onPress: () => router.push({ pathname: '/activity', params: { symbol } }),
        }}
      />
      <PositionState asset={asset} query={query} />
    </>
  );
}
