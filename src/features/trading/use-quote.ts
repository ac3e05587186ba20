import { useEffect, useEffectEvent, useState } from 'react';

import { useAppParts } from '@/state/app-parts';
import type { Quote, QuoteRequest } from '@common/api/trading.api';

type QuoteResult = { quote?: Quote; quoteError?: Error };

export type QuoteState = QuoteResult & { isQuoting: boolean; refreshQuote(): void };

const DEBOUNCE_MS = 350;

/**
 * Returns the quote for `request`, and never one for an earlier request. It is not a query, because
 * queries refresh by themselves and a quote must not change while the user reads it.
 * A `pinnedQuote` is used without asking the server.
 */
export function useQuote(request: QuoteRequest | undefined, pinnedQuote?: Quote): QuoteState {
  const { backend } = useAppParts();
  const [refreshCount, setRefreshCount] = useState(0);
  const [result, setResult] = useState<QuoteResult & { requestKey: string }>();
  const requestKey = JSON.stringify([request, refreshCount]);

  const fetchQuote = useEffectEvent(async (signal: AbortSignal) => {
    if (!request) return;
    if (pinnedQuote) return setResult({ quote: pinnedQuote, requestKey });
    const response = await backend.sendRequest('POST /quotes', { body: request, signal }).then(
      (quote) => ({ quote }),
      (quoteError: Error) => ({ quoteError }),
    );
    if (!signal.aborted) setResult({ ...response, requestKey });
  });

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => void fetchQuote(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
      setResult(undefined);
    };
  }, [requestKey]);

  const currentResult = result?.requestKey === requestKey ? result : undefined;
  return {
    quote: pinnedQuote ?? currentResult?.quote,
    quoteError: currentResult?.quoteError,
    isQuoting: request !== undefined && currentResult === undefined,
    refreshQuote: () => setRefreshCount((count) => count + 1),
  };
}
