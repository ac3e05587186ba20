import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { formatOpeningTime } from '@/features/markets/market-labels';
import { useNextMarketOpen } from '@/features/markets/use-market-status';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { OrderSide } from '@common/api/activity-item';
import type { AssetKind } from '@common/api/assets.api';
import type { Quote } from '@common/api/trading.api';

import { describeRestingTerms } from '../quote-terms';

type RestingTermsNoticeProps = { kind: AssetKind; side: OrderSide; quote: Quote | undefined };

/** Renders nothing for an order that executes at once. */
export function RestingTermsNotice({ kind, side, quote }: RestingTermsNoticeProps): ReactNode {
  const dates = useDateFormatter();
  const nextOpen = useNextMarketOpen(kind);
  const opensAt = quote ? quote.restingTerms?.opensAt : nextOpen;
  if (opensAt === undefined) return null;
  // A quote from the last seconds of a session has resting terms while the market is still open.
  const prefix = nextOpen === undefined ? 'This order may wait until' : 'Market closed until';
  return (
    <Notice
      icon="clock"
      title={`${prefix} ${formatOpeningTime(opensAt, dates)}`}
      message={describeRestingTerms(side, quote)}
    />
  );
}
