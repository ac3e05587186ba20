import { createCardTerminal } from '@dev/card/card-terminal';
import { signUpUser } from '@dev/client/api-user';
import { activateCard, updateCard } from '@dev/client/card-actions';
import { verifyIdentity } from '@dev/client/identity-actions';
import { depositAsset } from '@dev/client/transfer-actions';

export const APPROVED = { approved: true, reason: null };

export function createDecline(reason) {
  return { approved: false, reason };
}

/** Returns a verified user with an inactive card, and a terminal for that card. */
export async function createInactiveCardholder(stack, { timeZone } = {}) {
  const user = await signUpUser(stack, { timeZone });
  await verifyIdentity(stack, user);
  const { id: cardId } = await user.sendRequest('GET /card', {});
  return { user, cardId, terminal: createCardTerminal(stack, cardId) };
}

/** Returns a user with an active card and `usd` in Spendable. `terms` is a change for `updateCard`. */
export async function createCardholder(stack, { usd, terms, timeZone } = {}) {
  const cardholder = await createInactiveCardholder(stack, { timeZone });
  await (terms ? updateCard(cardholder.user, terms) : activateCard(cardholder.user));
  if (usd) await depositAsset(stack, cardholder.user, 'USDC', usd);
  await stack.waitUntilIdle();
  return cardholder;
}

export async function getCashBalances(user) {
  const { spendableUsd, onHoldUsd } = await user.sendRequest('GET /balances', {});
  return { spendableUsd, onHoldUsd };
}

/** Returns the values of `fieldNames` for each item that `filter` selects, oldest first. */
export async function listActivityFields(user, filter, fieldNames) {
  const { items } = await user.sendRequest('GET /activity', { query: { filter, limit: 200 } });
  return items.reverse().map((item) => fieldNames.map((name) => item[name]));
}
