import { publishAccountChange } from '@server/database/stream-events';
import { encryptUserData } from '@server/encryption';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { computeNumberFingerprint, generateCardDetails } from './card-number';
import { findCard, insertCard, updateCard } from './card.repository';

const MAX_NUMBER_ATTEMPTS = 20;

async function createCard({ context, db, user, now }: UserTransaction): Promise<void> {
  const { settings } = context;
  for (let attempt = 0; attempt < MAX_NUMBER_ATTEMPTS; attempt += 1) {
    const details = generateCardDetails(settings.cardBin, now);
    const isInserted = await insertCard(db, {
      userId: user.id,
      last4: details.number.slice(-4),
      encryptedDetails: encryptUserData(settings, user.id, JSON.stringify(details)),
      numberFingerprint: computeNumberFingerprint(settings, details.number),
      issuedAt: now,
    });
    if (isInserted) return publishAccountChange(db, user.id);
  }
  throw new Error(
    `No unused number on CARD_BIN=${settings.cardBin} in ${MAX_NUMBER_ATTEMPTS} attempts`,
  );
}

/**
 * Gives a verified user an inactive card, unless they have an open one. A closed card reopens with
 * its number, so that late clearings and refunds still find it, and needs its terms signed again.
 */
export async function issueCard(transaction: UserTransaction): Promise<void> {
  const card = await findCard(transaction.db, transaction.user.id);
  if (!card) await createCard(transaction);
  else if (card.closedAt) await updateCard(transaction, { closedAt: null, terms: null });
}

/** A closed card declines every authorization. Clearings and refunds still post. */
export function closeCard(transaction: UserTransaction): Promise<void> {
  return updateCard(transaction, { closedAt: transaction.now });
}
