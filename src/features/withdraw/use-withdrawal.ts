import { useState } from 'react';
import type { Address } from 'viem';

import { useAsyncTask, type AsyncTask } from '@/hooks/use-async-task';
import { useMoneyFlow, type MoneyFlow } from '@/hooks/use-money-flow';
import { useAppParts } from '@/state/app-parts';
import type { Activity } from '@common/api/activity-item';
import type { Asset } from '@common/api/assets.api';
import type { WithdrawalQuote } from '@common/api/withdrawals.api';
import { buildWithdrawAction } from '@common/withdrawal-rules';

/** `qty` is `all` for Max. */
type WithdrawalDraft = { asset: Asset; to: Address; qty: string };

export type QuotedWithdrawal = WithdrawalDraft & { quote: WithdrawalQuote };

export type Withdrawal = {
  /** Set while the user is reviewing it. */
  review: QuotedWithdrawal | undefined;
  /** Has the server check and quote a draft, then opens the review. */
  quoteTask: AsyncTask<WithdrawalDraft, void>;
  confirmFlow: MoneyFlow<'POST /withdrawals', QuotedWithdrawal>;
  confirmReview(review: QuotedWithdrawal): Promise<void>;
  closeReview(): void;
};

function isSameDraft(left: WithdrawalDraft, right: WithdrawalDraft): boolean {
  return left.asset.symbol === right.asset.symbol && left.to === right.to && left.qty === right.qty;
}

export function useWithdrawal(onSent: (activity: Activity) => void): Withdrawal {
  const { backend } = useAppParts();
  const confirmFlow = useMoneyFlow(
    'POST /withdrawals',
    ({ asset, to, quote }: QuotedWithdrawal) => ({
      body: { symbol: asset.symbol, qty: quote.qty, feeQty: quote.feeQty, to },
      action: buildWithdrawAction(asset, to, quote),
    }),
  );
  const [quoted, setQuoted] = useState<QuotedWithdrawal>();
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const quoteTask = useAsyncTask(async (draft: WithdrawalDraft) => {
    const unconfirmedDraft = confirmFlow.unconfirmed?.draft;
    if (unconfirmedDraft && isSameDraft(unconfirmedDraft, draft)) {
      // A new quote can have another fee, which would turn a retry into a second withdrawal.
      setQuoted(unconfirmedDraft);
    } else {
      const body = { symbol: draft.asset.symbol, qty: draft.qty, to: draft.to };
      const quote = await backend.sendRequest('POST /withdrawals/quote', { body });
      confirmFlow.clearError();
      setQuoted({ ...draft, quote });
    }
    setIsReviewOpen(true);
  });

  async function confirmReview(review: QuotedWithdrawal): Promise<void> {
    const activity = await confirmFlow.submit(review);
    if (activity) onSent(activity);
  }

  return {
    review: isReviewOpen ? quoted : undefined,
    quoteTask,
    confirmFlow,
    confirmReview,
    closeReview: () => setIsReviewOpen(false),
  };
}
