import type { IssuedCard } from '@common/api/card.api';
import type { CardTerms } from '@common/card-terms';
import { parseUsd } from '@common/money';
import type { User } from '@server/database/users.schema';

import type { StoredCard } from './card.schema';

/** The columns that decide whether the card may pay. */
export type CardState = Pick<StoredCard, 'terms' | 'pendingTerms' | 'frozenByUser' | 'closedAt'>;

/** Returns null unless an exit notice is live at `now`. */
export function getExitNoticeExpiry({ exitNoticeExpiresAt }: User, now: Date): Date | null {
  return exitNoticeExpiresAt && exitNoticeExpiresAt > now ? exitNoticeExpiresAt : null;
}

export function getCardStatus(card: CardState, user: User, now: Date): IssuedCard['status'] {
  if (card.closedAt) return 'closed';
  if (!card.terms) return 'inactive';
  return card.frozenByUser || getExitNoticeExpiry(user, now) ? 'frozen' : 'active';
}

function getLowerLimit(left: string, right: string): string {
  return parseUsd(left) < parseUsd(right) ? left : right;
}

/**
 * Returns what both the confirmed and the pending terms allow: a restriction binds at once, and a
 * higher limit or a new asset waits until the contract would let the operator collect it.
 */
export function getEffectiveTerms({ terms, pendingTerms }: CardState): CardTerms | null {
  if (!terms || !pendingTerms) return terms;
  return {
    dailyLimitUsd: getLowerLimit(terms.dailyLimitUsd, pendingTerms.dailyLimitUsd),
    monthlyLimitUsd: getLowerLimit(terms.monthlyLimitUsd, pendingTerms.monthlyLimitUsd),
    autoSellOrder: pendingTerms.autoSellOrder.filter((symbol) =>
      terms.autoSellOrder.includes(symbol),
    ),
  };
}
