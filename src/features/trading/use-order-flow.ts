import { useState } from 'react';

import { hasErrorCode, isTransientError } from '@/api/request-errors';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import { getServerTime } from '@/state/server-time';
import type { ActivityOfKind } from '@common/api/activity-item';
import type { Asset } from '@common/api/assets.api';
import type { Quote, QuoteRequest } from '@common/api/trading.api';
import { buildTradeAction } from '@common/trade-action';

import { getRemainingSeconds } from './quote-terms';
import { useQuote, type QuoteState } from './use-quote';

export type OrderFlow = QuoteState & {
  /** Resolves to undefined if the order was not placed, or if its result is unknown. */
  confirmQuote(quote: Quote): Promise<ActivityOfKind<'trade'> | undefined>;
  orderError: Error | undefined;
  isPending: boolean;
  /** The order may have been placed, so only the same quote may be confirmed again. */
  isUnconfirmed: boolean;
  /** The amount must not change, since that would replace the quote being confirmed. */
  isLocked: boolean;
  /** The user confirmed the current quote too late. */
  isRefusedAsExpired: boolean;
};

/** Quotes `request` while `isEnabled`, and confirms that quote. */
export function useOrderFlow(
  assets: Asset[],
  request: QuoteRequest | undefined,
  isEnabled: boolean,
): OrderFlow {
  const flow = useConfirmFlow('POST /orders');
  const isUnconfirmed = flow.isUnconfirmed || isTransientError(flow.error);
  const isLocked = flow.isPending || isUnconfirmed;
  const quoteState = useQuote(isEnabled || isLocked ? request : undefined);
  const [lastAttempt, setLastAttempt] = useState<{ quoteId: string; wasExpired: boolean }>();
  const attempt = lastAttempt?.quoteId === quoteState.quote?.id ? lastAttempt : undefined;
  const orderError = attempt && flow.error;

  async function confirmQuote(quote: Quote): Promise<ActivityOfKind<'trade'> | undefined> {
    // The server decides expiry. This check only saves a passkey prompt that could not succeed.
    const wasExpired = !isUnconfirmed && getRemainingSeconds(quote, getServerTime()) === 0;
    setLastAttempt({ quoteId: quote.id, wasExpired });
    if (wasExpired) return undefined;
    return flow.submit({
      body: { quoteId: quote.id },
      action: buildTradeAction(quote, assets),
      deadline: quote.restingTerms?.deadline,
    });
  }

  return {
    ...quoteState,
    confirmQuote,
    orderError,
    isPending: flow.isPending,
    isUnconfirmed,
    isLocked,
    isRefusedAsExpired: attempt?.wasExpired || hasErrorCode(orderError, 'quote_expired'),
  };
}
