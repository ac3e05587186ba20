import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useLivePrice } from '@/state/price-store';
import type { Asset } from '@common/api/assets.api';

import { formatOpeningTime } from '../market-labels';
import { useIsPriceStale, useNextMarketOpen } from '../use-market-status';

type MarketNoticeProps = { asset: Asset; arePricesSynced: boolean };

/** Says why the price is not moving. Renders nothing while it is live. */
export function MarketNotice({ asset, arePricesSynced }: MarketNoticeProps): ReactNode {
  const dates = useDateFormatter();
  const tick = useLivePrice(asset.symbol);
  const isStale = useIsPriceStale(asset);
  const opensAt = useNextMarketOpen(asset.kind);

  if (opensAt !== undefined) {
    return (
      <Notice
        icon="clock"
        title="Market closed"
        message={`Orders wait until it opens on ${formatOpeningTime(opensAt, dates)}.`}
      />
    );
  }
  if (!tick || !isStale || !arePricesSynced) return null;
  return (
    <Notice
      kind="warning"
      title="Price delayed"
      message={`This is the price ${dates.formatAsOf(tick.at)}. Trading resumes when a new one arrives.`}
    />
  );
}
