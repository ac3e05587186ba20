import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeError, hasErrorCode } from '@/api/request-errors';
import { ConfirmBar } from '@/components/confirm-bar';
import { Notice } from '@/components/notice';
import { formatQuantity } from '@/format/numbers';

import type { Withdrawal } from '../use-withdrawal';

type ReviewBarProps = {
  withdrawal: Withdrawal;
  /** A failure of the quote that no field shows. */
  error: unknown;
  onPress(): void;
};

export function ReviewBar({ withdrawal, error, onPress }: ReviewBarProps): ReactNode {
  const needsVerification = hasErrorCode(error, 'unverified');
  const unconfirmedQuote = withdrawal.confirmFlow.unconfirmed?.draft.quote;
  return (
    <>
      {needsVerification && (
        <Notice
          kind="error"
          icon="lock"
          message={describeError(error).message}
          action={{ label: 'Verify identity', onPress: () => router.push('/verify') }}
        />
      )}
      {unconfirmedQuote && !withdrawal.review && (
        <Notice
          kind="warning"
          message={`Your withdrawal of ${formatQuantity(unconfirmedQuote.qty, unconfirmedQuote.symbol)} may have gone through. Check before you send a different one.`}
          action={{
            label: 'See withdrawals',
            onPress: () => router.push('/activity?filter=withdrawals'),
          }}
        />
      )}
      <ConfirmBar
        label="Review withdrawal"
        onPress={onPress}
        isPending={withdrawal.quoteTask.isPending}
        error={needsVerification ? undefined : error}
      />
    </>
  );
}
