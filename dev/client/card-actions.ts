import { randomUUID } from 'node:crypto';

import type { CardChange, CardDetails, IssuedCard } from '@common/api/card.api';
import {
  buildCardTermsAction,
  cardTermsSchema,
  DEFAULT_CARD_TERMS,
  type CardTerms,
} from '@common/card-terms';

import type { ApiUser } from './api-user';

type CardUpdate = {
  dailyLimitUsd?: string;
  monthlyLimitUsd?: string;
  frozen?: boolean;
  /** Symbols in the order of sale. An empty list turns auto-sell off. */
  autoSell?: string[];
};

function sendChange(user: ApiUser, body: CardChange): Promise<IssuedCard> {
  return user.sendRequest('PATCH /card', { body, idempotencyKey: randomUUID() });
}

async function setTerms(user: ApiUser, terms: CardTerms): Promise<IssuedCard> {
  const { assets } = await user.sendRequest('GET /assets', {});
  // Malformed terms have no action to sign. The server refuses them before it reads the signature.
  const signableTerms = cardTermsSchema.safeParse(terms).data ?? DEFAULT_CARD_TERMS;
  const authorization = await user.signAction(buildCardTermsAction(signableTerms, assets));
  return sendChange(user, { change: 'setTerms', terms, authorization });
}

async function setFrozen(user: ApiUser, frozen: boolean): Promise<IssuedCard> {
  if (frozen) return sendChange(user, { change: 'freeze' });
  const authorization = await user.signAction({ type: 'Approve', operation: 'unfreezeCard' });
  return sendChange(user, { change: 'unfreeze', authorization });
}

/** Signs the default terms. The card is active once the chain has confirmed them. */
export function activateCard(user: ApiUser): Promise<IssuedCard> {
  return setTerms(user, DEFAULT_CARD_TERMS);
}

/** Changes the given settings and keeps the others. New terms are pending until the chain confirms them. */
export async function updateCard(user: ApiUser, update: CardUpdate): Promise<void> {
  const { dailyLimitUsd, monthlyLimitUsd, autoSell, frozen } = update;
  if ([dailyLimitUsd, monthlyLimitUsd, autoSell].some((value) => value !== undefined)) {
    const card = await user.sendRequest('GET /card', {});
    const terms = card.status === 'locked' ? DEFAULT_CARD_TERMS : card.terms;
    await setTerms(user, {
      dailyLimitUsd: dailyLimitUsd ?? terms.dailyLimitUsd,
      monthlyLimitUsd: monthlyLimitUsd ?? terms.monthlyLimitUsd,
      autoSellOrder: autoSell ?? terms.autoSellOrder,
    });
  }
  if (frozen !== undefined) await setFrozen(user, frozen);
}

export async function revealCardDetails(user: ApiUser): Promise<CardDetails> {
  const authorization = await user.signAction({ type: 'Approve', operation: 'showCardDetails' });
  return user.sendRequest('POST /card/details', { body: { authorization } });
}
