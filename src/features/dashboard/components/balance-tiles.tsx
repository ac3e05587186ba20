import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { GainText } from '@/components/gain-text';
import { MoneyText } from '@/components/money-text';
import { SPACING, TYPOGRAPHY, type Tone } from '@/constants/theme';
import { formatPercent, formatUsd, getSign } from '@/format/numbers';
import { useContentWidth } from '@/hooks/use-content-width';
import { estimateEmWidth } from '@/hooks/use-fitted-font-size';
import type { Dashboard } from '@common/api/dashboard.api';

import { Tile, TILE_INSET } from './tile';

type CardStatus = Dashboard['card']['status'];

type CaptionProps = { amount?: ReactNode; text: string; tone?: Tone };

const MIN_AMOUNT_FONT_SIZE = 15;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

const UNUSABLE_CARD_TEXTS: Partial<Record<CardStatus, { title: string; caption: string }>> = {
  locked: { title: 'Locked', caption: 'Verify to unlock' },
  inactive: { title: 'Ready', caption: 'Activate to spend' },
  closed: { title: 'Closed', caption: 'No longer in use' },
};

/** Gives all tiles one font size that fits `amounts`, and one column if two would make it too small. */
function useTileLayout(amounts: string[]): { isWide: boolean; fontSize: number } {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const emWidth = fontScale * Math.max(...amounts.map((usd) => estimateEmWidth(formatUsd(usd))));
  const halfWidth = (contentWidth - SPACING.md) / 2;
  const isWide =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ||
    halfWidth - TILE_INSET < emWidth * MIN_AMOUNT_FONT_SIZE;
  const textWidth = (isWide ? contentWidth : halfWidth) - TILE_INSET;
  return { isWide, fontSize: Math.min(Math.floor(textWidth / emWidth), TYPOGRAPHY.title.fontSize) };
}

function Caption({ amount, text, tone = 'quiet' }: CaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      {amount}
      <AppText variant="caption" tone={tone} style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

export function BalanceTiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { spendableUsd, onHoldUsd, savingsUsd, holdingsUsd, card } = dashboard;
  const { isWide, fontSize } = useTileLayout([
    spendableUsd,
    savingsUsd,
    holdingsUsd,
    card.monthSpendUsd,
  ]);
  // `fontSize` already fits the system's text size, so 0 removes the limit on scaling.
  const amountProps = { variant: 'title', maxFontSizeMultiplier: 0, style: { fontSize } } as const;
  const isOwed = getSign(spendableUsd) < 0;
  const hasHold = getSign(onHoldUsd) > 0;
  const unusableCard = UNUSABLE_CARD_TEXTS[card.status];

  return (
    <View style={styles.grid}>
      <Tile icon="wallet" title="Spendable" href="/top-up" isWide={isWide}>
        <MoneyText {...amountProps} amount={spendableUsd} tone={isOwed ? 'outflow' : 'ink'} />
        {isOwed && <Caption text="Owed. Top up to repay" tone="outflow" />}
        {hasHold && (
          <Caption
            amount={<MoneyText amount={onHoldUsd} variant="caption" tone="quiet" />}
            text="on hold"
          />
        )}
        {!isOwed && !hasHold && <Caption text="Nothing on hold" />}
      </Tile>

      <Tile icon="savings" title="Savings" href="/savings" isWide={isWide}>
        <MoneyText {...amountProps} amount={savingsUsd} />
        <Caption text={`${formatPercent(dashboard.savingsAprPct)} a year`} />
      </Tile>

      <Tile icon="holdings" title="Holdings" href="/markets" isWide={isWide}>
        <MoneyText {...amountProps} amount={holdingsUsd} />
        {dashboard.holdings.length > 0 ? (
          <Caption amount={<GainText amount={dashboard.today.marketUsd} />} text="today" />
        ) : (
          <Caption text="Browse markets" />
        )}
      </Tile>

      <Tile
        icon="card"
        title={card.last4 ? `Card ·· ${card.last4}` : 'Card'}
        href="/card"
        isWide={isWide}
      >
        {unusableCard ? (
          <AppText {...amountProps}>{unusableCard.title}</AppText>
        ) : (
          <MoneyText {...amountProps} amount={card.monthSpendUsd} />
        )}
        <Caption text={unusableCard?.caption ?? 'spent this month'} />
        {card.status === 'frozen' && <Caption text="Frozen" tone="pending" />}
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  captionText: { flexShrink: 1 },
});
