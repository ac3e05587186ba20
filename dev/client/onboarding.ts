import { createCardTerminal, type CardTerminal } from '@dev/card/card-terminal';
import type { Stack } from '@dev/stack/stack';

import type { ApiUser } from './api-user';
import { activateCard } from './card-actions';
import { verifyIdentity } from './identity-actions';

/** Approves the user's identity and activates the card with its default limits. */
export async function unlockCard(
  stack: Pick<Stack, 'url' | 'waitUntilIdle'>,
  user: ApiUser,
): Promise<CardTerminal> {
  await verifyIdentity(stack, user);
  const card = await activateCard(user);
  await stack.waitUntilIdle();
  return createCardTerminal(stack, card.id);
}
