import { ApiError } from '@common/api/api-error';
import type { Card, CardChange, CardDetails, IssuedCard } from '@common/api/card.api';
import type { Authorization } from '@common/api/webauthn';
import { buildCardTermsAction, DEFAULT_CARD_TERMS } from '@common/card-terms';
import { serializeUsd } from '@common/money';
import { decryptUserData } from '@server/encryption';
import { authorizeAction } from '@server/features/accounts/authorize-action';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { getCardStatus, getEffectiveTerms, getExitNoticeExpiry } from './card-state';
import { submitCardTerms } from './card-terms.service';
import { findCard, updateCard } from './card.repository';
import type { StoredCard } from './card.schema';
import { getCashbackProgress } from './cashback.service';
import { getLimitUsage } from './limit-usage.repository';

async function requireOpenCard({ db, user }: UserTransaction): Promise<StoredCard> {
  const card = await findCard(db, user.id);
  if (!card) throw new ApiError('unverified', 'Verify your identity to unlock the card.');
  if (card.closedAt) throw new ApiError('conflict', 'This card is closed.');
  return card;
}

async function describeCard(transaction: UserTransaction, card: StoredCard): Promise<IssuedCard> {
  const { db, user, now } = transaction;
  const terms = getEffectiveTerms(card) ?? DEFAULT_CARD_TERMS;
  const usage = await getLimitUsage(db, user.id, user.openDate);
  return {
    status: getCardStatus(card, user, now),
    id: card.id,
    last4: card.last4,
    frozenByUser: card.frozenByUser,
    exitNoticeExpiresAt: getExitNoticeExpiry(user, now)?.toISOString() ?? null,
    terms,
    fundingMode: terms.autoSellOrder.length > 0 ? 'autoSell' : 'spendable',
    pendingTerms: card.pendingTerms,
    termsChangeFailed: card.termsChangeFailed,
    dailyUsedUsd: serializeUsd(usage.daily),
    monthlyUsedUsd: serializeUsd(usage.monthly),
    cashback: await getCashbackProgress(transaction),
  };
}

async function applyChange(transaction: UserTransaction, request: CardChange): Promise<void> {
  switch (request.change) {
    case 'freeze':
      return updateCard(transaction, { frozenByUser: true });
    case 'unfreeze':
      await authorizeAction(
        transaction,
        { type: 'Approve', operation: 'unfreezeCard' },
        request.authorization,
      );
      return updateCard(transaction, { frozenByUser: false });
    case 'setTerms': {
      const action = buildCardTermsAction(request.terms, transaction.context.catalogue.assets);
      const signed = await authorizeAction(transaction, action, request.authorization);
      return submitCardTerms(transaction, await requireOpenCard(transaction), signed);
    }
  }
}

export async function getCard(transaction: UserTransaction): Promise<Card> {
  const card = await findCard(transaction.db, transaction.user.id);
  return card ? describeCard(transaction, card) : { status: 'locked' };
}

/** Refuses if the user has no open card, which rolls the change back. */
export async function changeCard(
  transaction: UserTransaction,
  request: CardChange,
): Promise<IssuedCard> {
  await applyChange(transaction, request);
  return describeCard(transaction, await requireOpenCard(transaction));
}

export async function revealCardDetails(
  transaction: UserTransaction,
  authorization: Authorization,
): Promise<CardDetails> {
  await authorizeAction(
    transaction,
    { type: 'Approve', operation: 'showCardDetails' },
    authorization,
  );
  const { userId, encryptedDetails } = await requireOpenCard(transaction);
  const json = decryptUserData(transaction.context.settings, userId, encryptedDetails).toString();
  return JSON.parse(json) as CardDetails;
}
