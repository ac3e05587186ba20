import { randomUUID } from 'node:crypto';

import type { MessageOfType, NetworkAnswer, NetworkMessage } from '@common/api/card-network.api';
import type { ServerTarget } from '@dev/client/api-user';

import { sendNetworkMessage } from './network-client';

const DEFAULT_MERCHANT = { name: 'Corner Market', mcc: '5411' };

export type Payment = {
  /** Names the purchase that the message belongs to. */
  ref: string;
  usd: string;
  merchant?: string;
  mcc?: string;
  originalAmount?: string;
  originalCurrency?: string;
};

/** A message whose `id` defaults to a random one, and whose `card` defaults to the terminal's. */
type TerminalMessage<Message = NetworkMessage> = Message extends NetworkMessage
  ? Omit<Message, 'id' | 'card'> & Partial<Pick<Message, 'id' | 'card'>>
  : never;

type PaymentFields = Omit<MessageOfType<'authorization'>, 'id' | 'card' | 'type'>;

/** Plays the card network for one card. */
export type CardTerminal = {
  authorize(payment: Payment): Promise<NetworkAnswer>;
  increment(payment: Payment): Promise<NetworkAnswer>;
  /** The clearing is final unless `final` is false. */
  clear(payment: Payment & { final?: boolean }): Promise<NetworkAnswer>;
  /** Without `usd`, reverses the whole hold. */
  reverse(payment: { ref: string; usd?: string }): Promise<NetworkAnswer>;
  refund(payment: Payment): Promise<NetworkAnswer>;
  /** Sends the last message again. */
  redeliver(): Promise<NetworkAnswer>;
  sendMessage(message: TerminalMessage): Promise<NetworkAnswer>;
};

function buildPaymentFields(payment: Payment): PaymentFields {
  const {
    ref,
    usd,
    merchant: name,
    mcc,
    originalAmount: amount,
    originalCurrency: currency,
  } = payment;
  return {
    purchaseRef: ref,
    amountUsd: usd,
    merchant: { name: name ?? DEFAULT_MERCHANT.name, mcc: mcc ?? DEFAULT_MERCHANT.mcc },
    original: amount && currency ? { amount, currency } : undefined,
  };
}

export function createCardTerminal(
  target: Pick<ServerTarget, 'url'>,
  cardId: string,
): CardTerminal {
  let lastMessage: NetworkMessage | undefined;

  function sendMessage(message: TerminalMessage): Promise<NetworkAnswer> {
    lastMessage = { id: randomUUID(), card: { id: cardId }, ...message };
    return sendNetworkMessage(target.url, lastMessage);
  }

  return {
    sendMessage,
    authorize: (payment) => sendMessage({ type: 'authorization', ...buildPaymentFields(payment) }),
    increment: (payment) => sendMessage({ type: 'increment', ...buildPaymentFields(payment) }),
    clear: ({ final = true, ...payment }) =>
      sendMessage({ type: 'clearing', final, ...buildPaymentFields(payment) }),
    reverse: ({ ref, usd }) => sendMessage({ type: 'reversal', purchaseRef: ref, amountUsd: usd }),
    refund: (payment) => sendMessage({ type: 'refund', ...buildPaymentFields(payment) }),
    async redeliver() {
      if (!lastMessage) throw new Error('redeliver was called before any message was sent');
      return sendMessage(lastMessage);
    },
  };
}
