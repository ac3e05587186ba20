import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ExactQuantityText } from '@/components/exact-quantity-text';
import { SPACING } from '@/constants/theme';
import { formatExactPrice, formatPercent, formatPrice, formatUsd } from '@/format/numbers';
import { useLivePrice } from '@/state/price-store';
import type { OrderSide } from '@common/api/activity-item';
import type { Quote } from '@common/api/trading.api';

import { formatEstimatedQuantity, formatQuotedTotal } from '../quote-terms';

type QuoteRowsProps = { side: OrderSide; quote: Quote | undefined };

function EmptyValue(): ReactNode {
  return (
    <AppText tone="quiet" spokenText="Not quoted yet">
      —
    </AppText>
  );
}

function IndicativePrice({ symbol }: { symbol: string }): ReactNode {
  const tick = useLivePrice(symbol);
  if (!tick) return <EmptyValue />;
  return (
    <AppText tone="quiet" isTabular>
      {formatPrice(tick.priceUsd)}
    </AppText>
  );
}

function QuotedQuantity({ quote }: { quote: Quote }): ReactNode {
  const estimate = formatEstimatedQuantity(quote);
  if (estimate === undefined)
    return <ExactQuantityText quantity={quote.qty} symbol={quote.symbol} />;
  return (
    <AppText variant="strong" isTabular>
      {estimate}
    </AppText>
  );
}

export function PriceRows({ symbol, side, quote }: QuoteRowsProps & { symbol: string }): ReactNode {
  return (
    <View style={styles.priceRows}>
      <DetailRow
        label={`${symbol} price`}
        value={quote ? formatExactPrice(quote.priceUsd) : <IndicativePrice symbol={symbol} />}
      />
      <DetailRow
        label={side === 'buy' ? 'You get' : 'You sell'}
        value={quote ? <QuotedQuantity quote={quote} /> : <EmptyValue />}
      />
    </View>
  );
}

export function CostRows({ feePct, side, quote }: QuoteRowsProps & { feePct: string }): ReactNode {
  return (
    <View>
      <Divider />
      <DetailRow
        label={`Fee (${formatPercent(feePct)})`}
        value={quote ? formatUsd(quote.feeUsd) : <EmptyValue />}
      />
      <DetailRow
        label={side === 'buy' ? 'Total you pay' : 'Total you get'}
        value={
          quote ? (
            <AppText variant="heading" isTabular>
              {formatQuotedTotal(quote)}
            </AppText>
          ) : (
            <EmptyValue />
          )
        }
      />
    </View>
  );
}

// Closes the gap to `CostRows` in the sheet's footer, so that the two read as one table.
const styles = StyleSheet.create({ priceRows: { marginBottom: -SPACING.lg } });
