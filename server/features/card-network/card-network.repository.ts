import { and, eq, lte, sql, type WithSubquery } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';
import type { CardState } from '@server/features/card/card-state';
import { cardLimitUsage, cards } from '@server/features/card/card.schema';
import { selectLimitUsage, type LimitUsage } from '@server/features/card/limit-usage.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import {
  cardMessages,
  cardPurchases,
  type AnsweredMessage,
  type Purchase,
} from './card-network.schema';
import { createPurchase, getLimitAmount } from './purchase-rules';

/** Everything stored that decides the answer to one message. */
export type MessageState = {
  card: CardState;
  purchase: Purchase;
  /** The usage on the purchase's `limitDate`, or today's if it has none. */
  usage: LimitUsage;
  /** The earlier message with the same id, if this one is a repeat. */
  firstDelivery: AnsweredMessage | null;
};

export type PurchaseChange = { before: Purchase; after: Purchase };

const isRequestedPurchase = and(
  eq(cardPurchases.userId, bindParameter('userId')),
  eq(cardPurchases.purchaseRef, bindParameter('purchaseRef')),
);

// An authorization is latency-critical, so it reads its state in one statement and writes it in one.
const messageStateQuery = definePreparedQuery((db) => {
  const { frozenByUser, terms, pendingTerms, closedAt } = cards;
  return db
    .select({
      card: { frozenByUser, terms, pendingTerms, closedAt },
      purchase: cardPurchases,
      usage: selectLimitUsage(sql`coalesce(${cardPurchases.limitDate}, ${bindParameter('today')})`),
      firstDelivery: cardMessages,
    })
    .from(cards)
    .leftJoin(cardPurchases, isRequestedPurchase)
    .leftJoin(
      cardMessages,
      and(
        eq(cardMessages.userId, bindParameter('userId')),
        eq(cardMessages.messageId, bindParameter('messageId')),
      ),
    )
    .where(eq(cards.userId, bindParameter('userId')))
    .prepare('card_message_state');
});

function buildPurchaseWrites(db: Executor): WithSubquery[] {
  const purchaseRow = bindRow(cardPurchases);
  const { userId, purchaseRef: _purchaseRef, ...purchaseChanges } = purchaseRow;
  const usageChange = bindParameter('usageChange');
  const purchaseWrite = db
    .insert(cardPurchases)
    .values(purchaseRow)
    .onConflictDoUpdate({
      target: [cardPurchases.userId, cardPurchases.purchaseRef],
      set: purchaseChanges,
    });
  const usageWrite = db
    .insert(cardLimitUsage)
    .values({ userId, date: bindParameter('usageDate'), amount: usageChange })
    .onConflictDoUpdate({
      target: [cardLimitUsage.userId, cardLimitUsage.date],
      set: { amount: sql`${cardLimitUsage.amount} + ${usageChange}` },
    });
  return [db.$with('purchase').as(purchaseWrite), db.$with('usage').as(usageWrite)];
}

const saveMessageQuery = definePreparedQuery((db) =>
  db
    .with(...buildPurchaseWrites(db))
    .insert(cardMessages)
    .values(bindRow(cardMessages))
    .prepare('save_card_message'),
);

export async function getMessageState(
  { db, user }: UserTransaction,
  messageId: string,
  purchaseRef: string,
): Promise<MessageState> {
  const [state] = await messageStateQuery(db).execute({
    userId: user.id,
    today: user.openDate,
    messageId,
    purchaseRef,
  });
  if (!state) throw new Error('getMessageState requires a user who has a card');
  return { ...state, purchase: state.purchase ?? createPurchase(user.id, purchaseRef) };
}

/** Stores a message with its answer, the purchase that results, and the change in limit usage. */
export async function saveMessage(
  { db, user, now }: UserTransaction,
  message: Pick<AnsweredMessage, 'messageId' | 'type' | 'amount' | 'declineReason'>,
  { before, after }: PurchaseChange,
): Promise<void> {
  await saveMessageQuery(db).execute({
    ...after,
    ...message,
    receivedAt: now,
    usageDate: after.limitDate ?? user.openDate,
    usageChange: getLimitAmount(after) - getLimitAmount(before),
  });
}

export function listHoldsPlacedBy(
  db: Executor,
  cutoff: Date,
): Promise<Pick<Purchase, 'userId' | 'purchaseRef'>[]> {
  const { userId, purchaseRef, heldSince } = cardPurchases;
  return db.select({ userId, purchaseRef }).from(cardPurchases).where(lte(heldSince, cutoff));
}
