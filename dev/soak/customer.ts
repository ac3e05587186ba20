import type { Address } from 'viem';

import type { SendRequest } from '@/api/backend';
import { MAX_CARD_LIMIT } from '@common/card-terms';
import { serializeUsd, type Cents } from '@common/money';
import { createClient, signUpUser, type ApiUser, type ServerTarget } from '@dev/client/api-user';
import { updateCard } from '@dev/client/card-actions';
import { verifyIdentity } from '@dev/client/identity-actions';
import type { SeededRandom } from '@dev/stack/seeded-random';

import type { ChainDriver } from './chain-driver';
import type { RetryingSender } from './retrying-sender';
import type { Tally } from './tally';

export type Purchase = { ref: string; amount: Cents };

type CustomerParts = { chain: ChainDriver; sender: RetryingSender; random: SeededRandom };

/** One user, and a model of their account that is built only from the responses that they received. */
export type Customer = CustomerParts & {
  /** Its requests go through `sender`. */
  user: ApiUser;
  cardId: string;
  expected: Tally;
  /** Each of these wallets is paid by exactly one withdrawal. */
  recipients: { address: Address; symbol: string }[];
  /** `amount` is what is still held. */
  openPurchases: Purchase[];
  /** `amount` is the final clearing. None has been refunded. */
  settledPurchases: Purchase[];
};

/** Rejects with an `ApiError` if the server refuses. `others` are the remaining customers. */
export type Operation = (customer: Customer, others: Customer[]) => Promise<void>;

/** Names the Savings balance in a tally. Spendable and each holding are named by their symbol. */
export const SAVINGS_BALANCE = 'savings';

/** No day ends during a run in this zone, so the model needs no interest and one cashback tier. */
function getMiddayTimeZone(now: Date): string {
  const hoursBehindUtc = now.getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function createRetryingClient(sender: RetryingSender, token: string): SendRequest {
  return (key, input) => {
    const send = 'idempotencyKey' in input ? sender.sendWrite : sender.sendUntilAnswered;
    return send((url) => createClient({ url }, token)(key, input));
  };
}

/** Returns a verified customer, whose card is active once the chain confirms its terms. */
export async function createCustomer(
  target: ServerTarget,
  parts: CustomerParts,
): Promise<Customer> {
  const user = await signUpUser(target, { timeZone: getMiddayTimeZone(target.clock.now()) });
  await verifyIdentity(target, user);
  await updateCard(user, {
    dailyLimitUsd: serializeUsd(MAX_CARD_LIMIT),
    monthlyLimitUsd: serializeUsd(MAX_CARD_LIMIT),
    autoSell: [parts.random.pickItem(['BTC', 'ETH'])],
  });
  const card = await user.sendRequest('GET /card', {});
  if (card.status === 'locked') throw new Error(`userId ${user.profile.id} was issued no card`);

  return {
    ...parts,
    user: { ...user, sendRequest: createRetryingClient(parts.sender, user.token) },
    cardId: card.id,
    expected: new Map(),
    recipients: [],
    openPurchases: [],
    settledPurchases: [],
  };
}

export function pickAmount({ random }: Customer): Cents {
  return BigInt(random.getInteger(200, 4000));
}
