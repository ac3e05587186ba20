import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { GainText } from '@/components/gain-text';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { formatPrice } from '@/format/numbers';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { estimateEmWidth, useFittedFontSize } from '@/hooks/use-fitted-font-size';
import { useLivePrice } from '@/state/price-store';
import type { CandleSeries } from '@common/api/prices.api';

import { calculateChangePct, summarizeSeries } from '../candle-series';
import { isIntraday } from '../market-labels';

type PriceHeadlineProps = { symbol: string; series: CandleSeries | undefined };

const FONT_SIZE = 44;

/** The live price and its change over the chart. For one day, that is the change that Markets lists. */
export function PriceHeadline({ symbol, series }: PriceHeadlineProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const tick = useLivePrice(symbol);
  const priceText = tick ? formatPrice(tick.priceUsd) : '—';
  const fontSize = useFittedFontSize(estimateEmWidth(priceText), FONT_SIZE);
  const summary = series && !isIntraday(series) ? summarizeSeries(series) : undefined;
  const changePct = summary ? calculateChangePct(summary) : (tick?.change24hPct ?? null);

  return (
    <View style={styles.headline}>
      <AppText variant="caption" tone="quiet">{`${symbol} price`}</AppText>
      <AppText
        variant="display"
        isTabular
        allowFontScaling={false}
        spokenText={tick ? undefined : 'No price yet'}
        testID="instrument-price"
        style={{ fontSize, lineHeight: Math.round(Math.max(fontSize, FONT_SIZE) * 1.2) }}
      >
        {priceText}
      </AppText>
      <View style={styles.change}>
        {changePct !== null && (
          <>
            <GainText variant="body" percent={changePct} />
            <AppText tone="quiet">
              {summary ? `since ${formatDate(summary.at)}` : 'in 24 hours'}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    minHeight: TYPOGRAPHY.body.lineHeight,
  },
});
