import type { Card } from '@common/api/card.api';
import type { Executor } from '@server/database/client';
import type { User } from '@server/database/users.schema';

import { getCardStatus } from './card-state';
import { findCard } from './card.repository';

type CardSummary = { status: Card['status']; last4: string | null };

export async function getCardSummary(db: Executor, user: User, now: Date): Promise<CardSummary> {
  const card = await findCard(db, user.id);
  if (!card) return { status: 'locked', last4: null };
  return { status: getCardStatus(card, user, now), last4: card.last4 };
}
