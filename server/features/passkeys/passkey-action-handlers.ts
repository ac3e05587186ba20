import { randomUUID } from 'node:crypto';

import type { PublicKey } from '@common/signed-actions';
import type { ActionHandlers } from '@server/chain/actions/action-types';
import { publishAccountChange } from '@server/database/stream-events';
import type { Passkey } from '@server/features/accounts/accounts.schema';
import {
  deletePasskey,
  insertPasskey,
  listPasskeys,
  updatePasskey,
} from '@server/features/accounts/credentials.repository';
import { endSessions } from '@server/features/accounts/sessions.service';
import { cancelOrdersOfRemovedPasskey } from '@server/features/trading/resting-orders';
import type { UserTransaction } from '@server/ledger/user-transaction';

type PasskeyChange = (transaction: UserTransaction, passkey: Passkey) => Promise<void>;

async function activatePasskey({ db, user }: UserTransaction, { id }: Passkey): Promise<void> {
  await updatePasskey(db, id, { status: 'active', pendingActionId: null });
  await publishAccountChange(db, user.id);
}

async function discardPasskey({ db, user }: UserTransaction, { id }: Passkey): Promise<void> {
  await endSessions(db, user.id, { passkeyId: id });
  await deletePasskey(db, id);
  await publishAccountChange(db, user.id);
}

/** A key that controls the account is always listed, so that the user can see it and remove it. */
async function insertExternalPasskey(
  { db, user, now }: UserTransaction,
  { x, y }: PublicKey,
): Promise<void> {
  await insertPasskey(db, {
    id: randomUUID(),
    userId: user.id,
    credentialId: null,
    publicKey: { x, y },
    label: 'Added outside the app',
    synced: false,
    status: 'active',
    pendingActionId: null,
    createdAt: now,
    lastUsedAt: now,
  });
  await publishAccountChange(db, user.id);
}

async function findPasskeyByKey(
  { db, user }: UserTransaction,
  { x, y }: PublicKey,
): Promise<Passkey | undefined> {
  const passkeys = await listPasskeys(db, user.id);
  return passkeys.find(({ publicKey }) => publicKey.x === x && publicKey.y === y);
}

function createOutcomeHandler(
  applyChange: PasskeyChange,
): (transaction: UserTransaction, referenceId: string) => Promise<void> {
  return async (transaction, referenceId) => {
    const passkeys = await listPasskeys(transaction.db, transaction.user.id);
    const passkey = passkeys.find(({ pendingActionId }) => pendingActionId === referenceId);
    // There is none if a direct action on the same key came first.
    if (passkey) await applyChange(transaction, passkey);
  };
}

export const passkeyActionHandlers: Pick<ActionHandlers, 'AddPasskey' | 'RemovePasskey'> = {
  AddPasskey: {
    onExecuted: createOutcomeHandler(activatePasskey),
    onVoided: createOutcomeHandler(discardPasskey),
    async onDirectAction(transaction, action) {
      const passkey = await findPasskeyByKey(transaction, action);
      if (passkey) await activatePasskey(transaction, passkey);
      else await insertExternalPasskey(transaction, action);
    },
  },
  RemovePasskey: {
    onExecuted: createOutcomeHandler(discardPasskey),
    onVoided: createOutcomeHandler(activatePasskey),
    async onDirectAction(transaction, action) {
      const passkey = await findPasskeyByKey(transaction, action);
      if (!passkey) return;
      await cancelOrdersOfRemovedPasskey(transaction, passkey.publicKey);
      await discardPasskey(transaction, passkey);
    },
  },
};
