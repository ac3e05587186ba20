import { publishAccountChange } from '@server/database/stream-events';
import { encryptUserData } from '@server/encryption';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { computeNumberFingerprint, generateCardDetails } from './card-number';
import { findCard, insertCard, updateCard } from './card.repository';

const MAX_NUMBER_ATTEMPTS = 20;

/** Issues an inactive card to a user whose identity was approved, unless the user has a card. */
export async function issueCard({ context, db, user, now }: UserTransaction): Promise<void> {
  if (await findCard(db, user.id)) return;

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

/** A closed card declines every authorization. Clearings and refunds still post. */
export function closeCard(transaction: UserTransaction): Promise<void> {
  return updateCard(transaction, { closedAt: transaction.now });
}
