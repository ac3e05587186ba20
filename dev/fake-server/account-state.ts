import type { KycStatus, Profile } from '@common/api/accounts.api';
import type { Activity } from '@common/api/activity-item';
import { ApiError } from '@common/api/api-error';
import type { Card, IssuedCard } from '@common/api/card.api';
import type { DeletionBlocker, DeletionRequest } from '@common/api/deletion.api';
import type { PasskeyItem } from '@common/api/passkeys.api';

import { CARD, PASSKEY, PROFILE } from './fixed-account';
import { DEPOSIT, PURCHASE } from './fixed-activity';
import { BALANCES } from './fixed-balances';

/** What a write or a test can change. Balances are fixed, since they follow from business rules. */
export type AccountState = {
  email: string | null;
  timeZone: string;
  kycStatus: KycStatus;
  card: Card;
  passkeys: PasskeyItem[];
  /** Newest first. */
  activities: Activity[];
  deletionBlockers: DeletionBlocker[];
  deletionRequest: DeletionRequest | null;
};

export const INITIAL_STATE: Readonly<AccountState> = {
  email: null,
  timeZone: 'UTC',
  kycStatus: 'approved',
  card: CARD,
  passkeys: [PASSKEY],
  activities: [PURCHASE, DEPOSIT],
  deletionBlockers: [{ kind: 'spendable', amountUsd: BALANCES.spendableUsd }],
  deletionRequest: null,
};

export function buildProfile({
  email,
  timeZone,
  kycStatus,
  deletionRequest,
}: AccountState): Profile {
  const deletionRequestedAt = deletionRequest?.requestedAt ?? null;
  return { ...PROFILE, email, timeZone, kycStatus, deletionRequestedAt };
}

export function getItemById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found', 'We couldn’t find this item.');
  return item;
}

/** Inserts `activity`, or replaces the item that has its id. */
export function saveActivity<Item extends Activity>(state: AccountState, activity: Item): Item {
  state.activities = [activity, ...state.activities.filter(({ id }) => id !== activity.id)];
  return activity;
}

export function updateCard(state: AccountState, change: Partial<IssuedCard>): IssuedCard {
  if (state.card.status === 'locked') throw new ApiError('not_found', 'You have no card yet.');
  state.card = { ...state.card, ...change };
  return state.card;
}
