import { randomUUID } from 'node:crypto';
import { getAddress } from 'viem';

import { parseRecipient } from '@common/addresses';
import type { ActivityOfKind } from '@common/api/activity-item';
import { buildWithdrawAction } from '@common/withdrawal-rules';
import type { Stack } from '@dev/stack/stack';

import type { ApiUser } from './api-user';

/** `qty` may be `all`. */
type WithdrawalOptions = { symbol: string; qty: string; to?: string };

const OUTSIDE_WALLET_ADDRESS = getAddress('0x4be1c7a09d52f83e6b17d0c4a95e2f38b6d90c15');

/** Sends `qty` on chain and waits until it confirms. An asset without a price stays pending. */
export async function depositAsset(
  stack: Pick<Stack, 'chain' | 'waitUntilIdle'>,
  user: ApiUser,
  symbol: string,
  qty: string,
): Promise<void> {
  await stack.chain.sendAsset(symbol, user.profile.wallet.address, qty);
  await stack.waitUntilIdle();
}

/** Checks the address, gets a quote, signs it and confirms it, as the app does. */
export async function requestWithdrawal(
  user: ApiUser,
  { symbol, qty, to = OUTSIDE_WALLET_ADDRESS }: WithdrawalOptions,
): Promise<ActivityOfKind<'withdrawal'>> {
  const { network, assets } = await user.sendRequest('GET /assets', {});
  const recipient = parseRecipient(to, {
    networkName: network.name,
    ownAddress: user.profile.wallet.address,
    assets,
  });
  const quote = await user.sendRequest('POST /withdrawals/quote', { body: { symbol, qty } });
  const asset = assets.find((candidate) => candidate.symbol === quote.symbol);
  if (!asset) throw new Error(`GET /assets does not list ${quote.symbol}`);

  const authorization = await user.signAction(buildWithdrawAction(asset, recipient, quote));
  return user.sendRequest('POST /withdrawals', {
    body: { symbol, qty: quote.qty, feeQty: quote.feeQty, to, authorization },
    idempotencyKey: randomUUID(),
  });
}
