import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/request-errors';
import { AddressText } from '@/components/address-text';
import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Divider } from '@/components/card';
import { ConfirmBar } from '@/components/confirm-bar';
import { DetailRow } from '@/components/detail-row';
import { ExactQuantityText } from '@/components/exact-quantity-text';
import { RADII, SPACING } from '@/constants/theme';
import { formatUsd, type UsdAmount } from '@/format/numbers';
import { createThemedStyles } from '@/hooks/use-theme';
import { CASH_SYMBOL, parseUsd } from '@common/money';

import type { QuotedWithdrawal, Withdrawal } from '../use-withdrawal';
import { getTotalQuantity } from '../withdrawal-amounts';

type ReviewSheetProps = { review: QuotedWithdrawal; withdrawal: Withdrawal; networkName: string };

function QuoteRows({ review: { asset, quote } }: { review: QuotedWithdrawal }): ReactNode {
  const styles = useStyles();
  const totalUsd = parseUsd(quote.amountUsd) + parseUsd(quote.feeUsd);

  function renderValue(quantity: string, usd: UsdAmount): ReactNode {
    if (asset.symbol === CASH_SYMBOL) return formatUsd(quantity);
    return (
      <View style={styles.value}>
        <ExactQuantityText quantity={quantity} symbol={asset.symbol} />
        <AppText variant="caption" tone="quiet" align="right" isTabular>
          {formatUsd(usd)}
        </AppText>
      </View>
    );
  }

  return (
    <View>
      <DetailRow label="They receive" value={renderValue(quote.qty, quote.amountUsd)} />
      <DetailRow label="Network fee" value={renderValue(quote.feeQty, quote.feeUsd)} />
      <Divider />
      <DetailRow label="Total" value={renderValue(getTotalQuantity(quote, asset), totalUsd)} />
    </View>
  );
}

export function ReviewSheet({ review, withdrawal, networkName }: ReviewSheetProps): ReactNode {
  const styles = useStyles();
  const { quoteTask, confirmFlow, confirmReview, closeReview } = withdrawal;
  const { asset, to } = review;
  const { unconfirmed } = confirmFlow;
  const isRetry = unconfirmed?.draft === review;
  const footer = hasErrorCode(confirmFlow.error, 'quote_expired') ? (
    <ConfirmBar
      label="Refresh fee"
      icon="refresh"
      onPress={() => quoteTask.submit(review)}
      isPending={quoteTask.isPending}
      error={quoteTask.error ?? confirmFlow.error}
    />
  ) : (
    <ConfirmBar
      label={isRetry ? 'Try again' : 'Confirm withdrawal'}
      icon={isRetry ? undefined : 'passkey'}
      onPress={() => confirmReview(review)}
      isPending={confirmFlow.isPending}
      error={isRetry ? unconfirmed.error : confirmFlow.error}
    />
  );
  return (
    <BottomSheet
      title="Review withdrawal"
      onClose={closeReview}
      isLocked={confirmFlow.isPending || quoteTask.isPending}
      footer={footer}
    >
      <View style={styles.recipient}>
        <AppText variant="label" tone="quiet">{`To, on ${networkName}`}</AppText>
        <AddressText address={to} />
      </View>
      <QuoteRows review={review} />
      <AppText variant="caption" tone="quiet">
        {`A withdrawal can’t be undone. Check that this address accepts ${asset.tokenName ?? asset.symbol} on ${networkName}.`}
      </AppText>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  recipient: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.canvas,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));
