import { signUpUser } from '@dev/client/api-user';
import { verifyIdentity } from '@dev/client/identity-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { depositAsset } from '@dev/client/transfer-actions';

/** Returns a user with `usd` in Spendable. */
export async function createTrader(stack, { usd = '100', isVerified = false } = {}) {
  const user = await signUpUser(stack);
  if (isVerified) await verifyIdentity(stack, user);
  await depositAsset(stack, user, 'USDC', usd);
  return user;
}

export function getPosition(user, symbol) {
  return user.sendRequest('GET /positions/:symbol', { params: { symbol } });
}

export async function getSpendableUsd(user) {
  return (await user.sendRequest('GET /balances', {})).spendableUsd;
}

/** Returns `order` as it stands once the chain is idle. */
export async function waitForOrder(stack, user, order) {
  await stack.waitUntilIdle();
  return user.sendRequest('GET /activity/:id', { params: { id: order.id } });
}

export async function executeOrder(stack, user, request) {
  return waitForOrder(stack, user, await placeOrder(user, request));
}
