import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { getAbsolute } from '@common/decimal';
import { CASH_SYMBOL, convertCentsToCash } from '@common/money';
import type { ServerContext } from '@server/context';
import type { InternalEntry } from '@server/ledger/journal-entry';
import { postEntries, postInternalMove } from '@server/ledger/post-entries';
import { withUserLock } from '@server/ledger/user-lock';
import type { UserTransaction } from '@server/ledger/user-transaction';
import { runIndependently } from '@server/run-independently';

import {
  getMessageState,
  listHoldsPlacedBy,
  saveMessage,
  type PurchaseChange,
} from './card-network.repository';
import type { Purchase } from './card-network.schema';
import { describePayment } from './purchase-details';
import { getHeldAmount, lapseHold } from './purchase-rules';

const HOLD_LIFETIME_MS = 31 * millisecondsInDay;

/** The activity item that shows a hold, and then the clearing that ends it. */
type HoldItem = { id: string; createdAt: Date };

/** Returns the item of the purchase's current hold, or a new one if nothing is held. */
export function getHoldItem({ holdActivityId, heldSince }: Purchase, now: Date): HoldItem {
  return { id: holdActivityId ?? randomUUID(), createdAt: heldSince ?? now };
}

function buildHoldEntry({ before, after }: PurchaseChange, item: HoldItem): InternalEntry {
  const increase = getHeldAmount(after) - getHeldAmount(before);
  return {
    referenceId: item.id,
    symbol: CASH_SYMBOL,
    from: increase > 0n ? 'available' : 'held',
    to: increase > 0n ? 'held' : 'available',
    quantity: convertCentsToCash(getAbsolute(increase)),
  };
}

function attachHoldItem(transaction: UserTransaction, after: Purchase, item: HoldItem): Purchase {
  if (getHeldAmount(after) === 0n) return { ...after, heldSince: null, holdActivityId: null };
  return {
    ...after,
    heldSince: item.createdAt,
    holdActivityId: item.id,
    limitDate: after.limitDate ?? transaction.user.openDate,
  };
}

/** Posts the change in the held amount. Returns `after` with the hold's start and item updated. */
export async function postHoldChange(
  transaction: UserTransaction,
  change: PurchaseChange,
  item: HoldItem,
): Promise<Purchase> {
  await postEntries(transaction, [buildHoldEntry(change, item)]);
  return attachHoldItem(transaction, change.after, item);
}

/** Places, resizes or releases the purchase's hold, in the ledger and in Activity. */
export async function updateHold(
  transaction: UserTransaction,
  change: PurchaseChange,
): Promise<Purchase> {
  const { before, after } = change;
  const heldBefore = getHeldAmount(before);
  const heldAfter = getHeldAmount(after);
  if (heldAfter === heldBefore) return after;

  const item = getHoldItem(before, transaction.now);
  const purchase = attachHoldItem(transaction, after, item);
  const isReleased = heldAfter === 0n;
  await postInternalMove(transaction, buildHoldEntry(change, item), {
    ...describePayment(purchase, isReleased ? heldBefore : heldAfter),
    id: item.id,
    kind: 'purchase',
    status: isReleased ? 'reversed' : 'authorized',
    declineReason: null,
    cashbackUsd: '0.00',
    at: item.createdAt.toISOString(),
    createdAt: item.createdAt.toISOString(),
  });
  return purchase;
}

/** A lapse is recorded among the purchase's messages, under an id of its own. */
async function releaseLapsedHold(
  transaction: UserTransaction,
  purchaseRef: string,
  cutoff: Date,
): Promise<void> {
  const messageId = randomUUID();
  const { purchase: before } = await getMessageState(transaction, messageId, purchaseRef);
  // A message or another process may have ended the hold since it was listed.
  if (!before.heldSince || before.heldSince > cutoff) return;

  const after = await updateHold(transaction, { before, after: lapseHold(before) });
  const amount = getHeldAmount(before);
  await saveMessage(
    transaction,
    { messageId, type: 'lapse', amount, declineReason: null },
    { before, after },
  );
}

export async function releaseLapsedHolds(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - HOLD_LIFETIME_MS);
  const holds = await listHoldsPlacedBy(context.database, cutoff);
  await runIndependently(holds, ({ userId, purchaseRef }) =>
    withUserLock(context, userId, (transaction) =>
      releaseLapsedHold(transaction, purchaseRef, cutoff),
    ),
  );
}
