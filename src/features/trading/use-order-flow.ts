import { useState } from 'react';

import { hasErrorCode } from '@/api/request-errors';
import { useMoneyFlow } from '@/hooks/use-money-flow';
import { getServerTime } from '@/state/server-time';
import type { ActivityOfKind, OrderSide } from '@common/api/activity-item';
import type { Asset } from '@common/api/assets.api';
import type { Quote } from '@common/api/trading.api';
import { buildTradeAction } from '@common/trade-action';

import { getRemainingSeconds } from './quote-terms';
import { useQuote, type QuoteState } from './use-quote';
import { useTradeForm, type TradeForm, type TradeUnit } from './use-trade-form';

/** `unit` is the one in which the user entered the amount. */
type OrderDraft = { quote: Quote; unit: TradeUnit };

type OrderFlowOptions = { asset: Asset; assets: Asset[]; side: OrderSide; isEnabled: boolean };

export type OrderFlow = QuoteState & {
  form: TradeForm;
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

/** Quotes the form's amount while `isEnabled`, and confirms that quote. */
export function useOrderFlow({ asset, assets, side, isEnabled }: OrderFlowOptions): OrderFlow {
  const { symbol } = asset;
  const flow = useMoneyFlow(
    'POST /orders',
    ({ quote }: OrderDraft) => ({
      body: { quoteId: quote.id },
      action: buildTradeAction(quote, assets),
      deadline: quote.restingTerms?.deadline,
    }),
    `${side} ${symbol}`,
  );
  const unconfirmedDraft = flow.unconfirmed?.draft;
  const isUnconfirmed = unconfirmedDraft !== undefined;
  const isLocked = flow.isPending || isUnconfirmed;
  const form = useTradeForm(
    asset,
    unconfirmedDraft?.unit,
    unconfirmedDraft?.quote[unconfirmedDraft.unit],
  );
  const request = form.amount ? { symbol, side, [form.unit]: form.amount } : undefined;
  const quoteState = useQuote(isEnabled || isLocked ? request : undefined, unconfirmedDraft?.quote);
  const [lastAttempt, setLastAttempt] = useState<{ quoteId: string; wasExpired: boolean }>();
  const attempt = lastAttempt?.quoteId === quoteState.quote?.id ? lastAttempt : undefined;
  const orderError = flow.unconfirmed?.error ?? (attempt && flow.error);

  async function confirmQuote(quote: Quote): Promise<ActivityOfKind<'trade'> | undefined> {
    // The server decides expiry. This check only saves a passkey prompt that could not succeed.
    const wasExpired = !isUnconfirmed && getRemainingSeconds(quote, getServerTime()) === 0;
    setLastAttempt({ quoteId: quote.id, wasExpired });
    return wasExpired ? undefined : flow.submit(unconfirmedDraft ?? { quote, unit: form.unit });
  }

  return {
    ...quoteState,
    form,
    confirmQuote,
    orderError,
    isPending: flow.isPending,
    isUnconfirmed,
    isLocked,
    isRefusedAsExpired: attempt?.wasExpired || hasErrorCode(orderError, 'quote_expired'),
  };
}
