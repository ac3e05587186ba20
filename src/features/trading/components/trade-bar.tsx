import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { OFFLINE_REASON } from '@/components/confirm-bar';
import { SPACING } from '@/constants/theme';
import { useIsPriceStale } from '@/features/markets/use-market-status';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';

import {
  describeSellRestriction,
  findTradeRestriction,
  type TradeRestriction,
} from '../trade-restrictions';
import { TradeButton, type TradeContext } from './trade-button';

const RESTRICTION_REASONS: Record<TradeRestriction, string> = {
  offline: OFFLINE_REASON,
  unverified: 'Verify your identity to trade stocks.',
  verificationPending: 'You can trade stocks once we’ve checked your identity.',
  stalePrice: 'Trading is paused until the price is up to date.',
};

/** Buy and Sell, under the reason why either is disabled. */
export function TradeBar(context: TradeContext): ReactNode {
  const { asset, position } = context;
  const isOffline = useIsOffline();
  const isPriceStale = useIsPriceStale(asset);
  const kycStatus = useApiQuery('GET /me', {}).data?.kycStatus;
  const restriction = findTradeRestriction(asset, { isOffline, isPriceStale, kycStatus });
  const buyReason = restriction && RESTRICTION_REASONS[restriction];
  const sellReason = buyReason ?? (position && describeSellRestriction(asset, position));
  const canVerify = restriction === 'unverified';

  return (
    <>
      {sellReason !== undefined && (
        <View style={styles.row}>
          <AppText
            role="status"
            variant="caption"
            tone={restriction ? 'pending' : 'quiet'}
            align={canVerify ? undefined : 'center'}
            style={styles.reason}
          >
            {sellReason}
          </AppText>
          {canVerify && <Chip label="Verify now" onPress={() => router.navigate('/verify')} />}
        </View>
      )}
      <View style={styles.row}>
        <TradeButton {...context} side="sell" disabledReason={sellReason} />
        <TradeButton {...context} side="buy" disabledReason={buyReason} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  reason: { flex: 1 },
});
