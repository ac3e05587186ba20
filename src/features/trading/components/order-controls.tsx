import type { ReactNode } from 'react';

import { ConfirmBar } from '@/components/confirm-bar';
import { Notice } from '@/components/notice';

import type { OrderFlow } from '../use-order-flow';
import { QuoteCountdown } from './quote-countdown';

type OrderControlsProps = {
  flow: OrderFlow;
  /** The amount field already shows `flow.quoteError`. */
  isAmountRefused: boolean;
  disabledReason: string | undefined;
  onConfirm(): void;
};

/** The one next step of an order: confirm it, send it again, or get a new quote. */
export function OrderControls({
  flow,
  isAmountRefused,
  disabledReason,
  onConfirm,
}: OrderControlsProps): ReactNode {
  if (flow.isUnconfirmed) {
    return (
      <ConfirmBar
        label="Try again"
        error={flow.orderError}
        isPending={flow.isPending}
        onPress={onConfirm}
      />
    );
  }

  if (flow.isRefusedAsExpired) {
    return (
      <>
        <Notice
          kind="error"
          icon="clock"
          title="Quote expired"
          message="No order was placed. Refresh to see the current price."
        />
        <ConfirmBar
          label="Refresh quote"
          icon="refresh"
          disabledReason={disabledReason}
          onPress={flow.refreshQuote}
        />
      </>
    );
  }

  if (flow.quoteError && !isAmountRefused) {
    return <ConfirmBar label="Get a quote" error={flow.quoteError} onPress={flow.refreshQuote} />;
  }

  return (
    <>
      {disabledReason === undefined && (
        <QuoteCountdown
          quote={flow.quote}
          isQuoting={flow.isQuoting}
          onRefresh={flow.isLocked ? undefined : flow.refreshQuote}
        />
      )}
      <ConfirmBar
        label={flow.quote?.restingTerms ? 'Confirm for the open' : 'Confirm'}
        icon="passkey"
        error={flow.orderError}
        isPending={flow.isPending}
        isDisabled={flow.isQuoting || isAmountRefused}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
    </>
  );
}
