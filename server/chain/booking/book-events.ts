import type { Cursor, StoredEvent } from '@server/chain/chain.schema';
import type { ChainEvent, ChainHandlers } from '@server/chain/indexer/event-types';
import { deleteEvent, lockDueEvents, updateEvent } from '@server/chain/indexer/events.repository';
import { resumeSettlement } from '@server/chain/relayer/settlement.repository';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { bookRelayOutcome } from './action-outcomes';
import { bookDirectAction } from './direct-actions';
import { openNotice } from './exit-notices';

/** Returns what remains to be booked later. Only a deposit is due before it is confirmed. */
async function bookEvent(
  transaction: UserTransaction,
  handlers: ChainHandlers,
  { id, event }: StoredEvent,
  confirmations: number,
): Promise<ChainEvent | undefined> {
  switch (event.kind) {
    case 'deposit': {
      const isCredited = await handlers.transfers.onDeposit(transaction, id, event, confirmations);
      return isCredited ? undefined : event;
    }
    case 'directAction':
      return bookDirectAction(transaction, handlers, event);
    case 'relayOutcome':
      await bookRelayOutcome(transaction, handlers, id, event);
      return undefined;
    case 'notice':
      await openNotice(transaction, event);
      return undefined;
  }
}

/** Books the user's due events in the chain's order, each exactly once. */
export async function bookDueEvents(
  transaction: UserTransaction,
  handlers: ChainHandlers,
  cursor: Cursor,
): Promise<void> {
  const { db, user } = transaction;
  for (const stored of await lockDueEvents(db, user.id, cursor)) {
    const { id, event, blockNumber } = stored;
    if (blockNumber === null) {
      if (event.kind === 'deposit') await handlers.transfers.onDepositRemoved(transaction, id);
      await deleteEvent(db, stored);
      continue;
    }

    const confirmations = Number(cursor.headNumber - blockNumber) + 1;
    const remainder = await bookEvent(transaction, handlers, stored, confirmations);
    if (remainder) {
      // A confirmed remainder waits for the ledger or for a price, so it stays due.
      const dueBlockNumber = cursor.headNumber + (blockNumber > cursor.confirmedNumber ? 1n : 0n);
      await updateEvent(db, stored, { event: remainder, dueBlockNumber });
      continue;
    }

    await deleteEvent(db, stored);
    const isRefusal = event.kind === 'relayOutcome' && !event.succeeded;
    if (!isRefusal) await resumeSettlement(db, user.id);
  }
}
