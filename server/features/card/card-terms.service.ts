import { randomUUID } from 'node:crypto';
import { isAddressEqual } from 'viem';

import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import {
  canAutoSell,
  MAX_CARD_LIMIT,
  type CardTerms,
  type CardTermsAction,
} from '@common/card-terms';
import { getMinimum } from '@common/decimal';
import { convertCashToCents, serializeUsd, type Quantity } from '@common/money';
import type { ActionHandler, SignedAction } from '@server/chain/actions/action-types';
import { submitAction } from '@server/chain/actions/actions.service';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { getEffectiveTerms } from './card-state';
import { findCard, updateCard } from './card.repository';
import type { StoredCard } from './card.schema';

function serializeLimit(limit: Quantity): string {
  return serializeUsd(getMinimum(convertCashToCents(limit), MAX_CARD_LIMIT));
}

/** An action sent straight to the contract skips validation, so limits are capped and unsupported tokens dropped. */
function readTerms(action: CardTermsAction, assets: Asset[]): CardTerms {
  const autoSellAssets = action.autoSellTokens.flatMap((token) =>
    assets.filter((asset) => isAddressEqual(asset.tokenAddress, token) && canAutoSell(asset)),
  );
  return {
    dailyLimitUsd: serializeLimit(action.dailyLimit),
    monthlyLimitUsd: serializeLimit(action.monthlyLimit),
    autoSellOrder: [...new Set(autoSellAssets.map((asset) => asset.symbol))],
  };
}

export async function submitCardTerms(
  transaction: UserTransaction,
  card: StoredCard,
  signed: SignedAction<CardTermsAction>,
): Promise<void> {
  // Two pending actions could execute in either order, and leave the older terms on chain.
  if (card.pendingTerms) {
    throw new ApiError(
      'conflict',
      'Your last change is still being confirmed. Try again in a moment.',
    );
  }
  const pendingTerms = readTerms(signed.action, transaction.context.catalogue.assets);
  await updateCard(transaction, { pendingTerms, termsChangeFailed: false });
  await submitAction(transaction, randomUUID(), signed);
}

export const cardTermsHandler: ActionHandler<CardTermsAction> = {
  async onExecuted(transaction) {
    const card = await findCard(transaction.db, transaction.user.id);
    if (!card?.pendingTerms) return;
    await updateCard(transaction, { terms: card.pendingTerms, pendingTerms: null });
  },
  async onVoided(transaction) {
    const card = await findCard(transaction.db, transaction.user.id);
    if (!card?.pendingTerms) return;
    // The server can enforce a restriction without the chain, so a lowered limit stays lowered.
    await updateCard(transaction, {
      terms: getEffectiveTerms(card),
      pendingTerms: null,
      termsChangeFailed: true,
    });
  },
  onDirectAction(transaction, action) {
    const terms = readTerms(action, transaction.context.catalogue.assets);
    return updateCard(transaction, { terms, termsChangeFailed: false });
  },
};
