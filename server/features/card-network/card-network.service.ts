import type { DeclineReason } from '@common/api/activity-item';
import { ApiError } from '@common/api/api-error';
import type { MessageOfType, NetworkAnswer, NetworkMessage } from '@common/api/card-network.api';
import { parseUsd, type Cents } from '@common/money';
import type { ServerContext } from '@server/context';
import { runTransaction } from '@server/database/client';
import { openUserTransaction } from '@server/ledger/user-lock';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { decideAuthorization, decideIncrement, type MessageOutcome } from './authorization.service';
import { getMessageState, saveMessage, type MessageState } from './card-network.repository';
import type { Purchase } from './card-network.schema';
import { lockCardholder } from './cardholder.repository';
import { postClearing, postRefund } from './clearing.service';
import { updateHold } from './holds.service';
import { mergeMessageDetails } from './purchase-details';
import { applyPartialReversal, finalizePurchase } from './purchase-rules';

/** A message that reports what has already happened, and so cannot be declined. */
type Advice = MessageOfType<'reversal' | 'expiry' | 'clearing' | 'refund'>;

function createAnswer(reason: DeclineReason | null): NetworkAnswer {
  return { approved: reason === null, reason };
}

/** Returns zero for an expiry and for a full reversal. */
function getMessageAmount(message: NetworkMessage): Cents {
  return 'amountUsd' in message && message.amountUsd ? parseUsd(message.amountUsd) : 0n;
}

function postAdvice(
  transaction: UserTransaction,
  before: Purchase,
  advice: Advice,
): Promise<Purchase> {
  const amount = getMessageAmount(advice);
  switch (advice.type) {
    case 'reversal':
    case 'expiry': {
      const after = amount > 0n ? applyPartialReversal(before, amount) : finalizePurchase(before);
      return updateHold(transaction, { before, after });
    }
    case 'clearing':
      return postClearing(transaction, before, amount, advice.final);
    case 'refund':
      return postRefund(transaction, before, amount);
  }
}

async function applyMessage(
  transaction: UserTransaction,
  state: MessageState,
  message: NetworkMessage,
): Promise<MessageOutcome> {
  switch (message.type) {
    case 'authorization':
      return decideAuthorization(transaction, state, getMessageAmount(message));
    case 'increment':
      return decideIncrement(transaction, state, getMessageAmount(message));
    default:
      return {
        purchase: await postAdvice(transaction, state.purchase, message),
        declineReason: null,
      };
  }
}

/** The user's lock serializes concurrent repeats, also across server processes. */
async function applyMessageOnce(
  transaction: UserTransaction,
  message: NetworkMessage,
): Promise<NetworkAnswer> {
  const { id: messageId, type } = message;
  const amount = getMessageAmount(message);
  // An unlinked refund is a purchase of its own, which has earned no cashback.
  const purchaseRef = message.purchaseRef ?? `unlinked-refund:${messageId}`;
  const state = await getMessageState(transaction, messageId, purchaseRef);

  const { firstDelivery: first, purchase: before } = state;
  if (first) {
    const isRepeat =
      first.type === type && first.purchaseRef === purchaseRef && first.amount === amount;
    if (!isRepeat)
      throw new ApiError('conflict', 'This id was already used for a different message.', 'id');
    return createAnswer(first.declineReason);
  }

  const purchase = mergeMessageDetails(before, message);
  const { purchase: after, declineReason } = await applyMessage(
    transaction,
    { ...state, purchase },
    message,
  );
  await saveMessage(transaction, { messageId, type, amount, declineReason }, { before, after });
  return createAnswer(declineReason);
}

function answerForUnknownCard({ type }: NetworkMessage): NetworkAnswer {
  if (type === 'authorization' || type === 'increment') return createAnswer('unverified');
  throw new ApiError('not_found', 'No card has this id or number.', 'card');
}

export function answerNetworkMessage(
  context: ServerContext,
  message: NetworkMessage,
): Promise<NetworkAnswer> {
  return runTransaction(context.database, async (db) => {
    const user = await lockCardholder(db, context.settings, message.card);
    if (!user) return answerForUnknownCard(message);
    return applyMessageOnce(await openUserTransaction(context, db, user), message);
  });
}
