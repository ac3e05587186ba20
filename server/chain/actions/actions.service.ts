import { fromUnixTime } from 'date-fns/fromUnixTime';

import { ApiError } from '@common/api/api-error';
import type { Quantity } from '@common/money';
import type { PublicKey } from '@common/signed-actions';
import { buildContractAuthorization, type ActionCall } from '@server/chain/accounts/account-calls';
import type { StoredAction } from '@server/chain/chain.schema';
import { encodeRelayCall } from '@server/chain/relayer/relay-calls';
import type { UserTransaction } from '@server/ledger/user-transaction';

import type { SignedAction } from './action-types';
import { findAction, insertAction, listActions, updateAction } from './actions.repository';

function buildActionCall(signed: SignedAction): ActionCall {
  try {
    return {
      kind: 'action',
      action: signed.action,
      authorization: buildContractAuthorization(signed),
    };
  } catch {
    throw new ApiError('passkey_required', 'Passkey required');
  }
}

/** Fails the caller's transaction, where a call that cannot be encoded would otherwise block every later relay. */
function requireEncodable(
  { context, user }: UserTransaction,
  referenceId: string,
  call: ActionCall,
): void {
  encodeRelayCall(context.catalogue, {
    id: referenceId,
    firstPublicKey: user.firstPublicKey,
    call,
  });
}

function saveAction(
  transaction: UserTransaction,
  referenceId: string,
  call: ActionCall,
  status: StoredAction['status'],
): Promise<void> {
  requireEncodable(transaction, referenceId, call);
  const expiresAt = fromUnixTime(Number(call.authorization.deadline));
  return insertAction(transaction.db, {
    userId: transaction.user.id,
    referenceId,
    call,
    status,
    expiresAt,
  });
}

/**
 * Queues `signed` for the chain. Its outcome reaches the `ActionHandler` of its type, with `referenceId`.
 * `buyAmount` is what the desk delivers in a swap, before the fee.
 */
export async function submitAction(
  transaction: UserTransaction,
  referenceId: string,
  signed: SignedAction,
  { buyAmount }: { buyAmount?: Quantity } = {},
): Promise<void> {
  await saveAction(
    transaction,
    referenceId,
    { ...buildActionCall(signed), buyAmount },
    'toExecute',
  );
}

/** Keeps `signed` until `relayStoredAction`, `revokeAction` or its deadline. */
export async function storeAction(
  transaction: UserTransaction,
  referenceId: string,
  signed: SignedAction,
): Promise<void> {
  await saveAction(transaction, referenceId, buildActionCall(signed), 'stored');
}

/** Returns the `referenceId` of each action that `storeAction` still keeps and that `signer` signed. */
export async function listStoredReferenceIds(
  { db, user }: UserTransaction,
  signer: PublicKey,
): Promise<string[]> {
  const actions = await listActions(db, user.id);
  return actions
    .filter(({ status }) => status === 'stored')
    .filter(({ call }) => call.authorization.x === signer.x && call.authorization.y === signer.y)
    .map(({ referenceId }) => referenceId);
}

/** Does nothing if the action is already being revoked, as after a direct exit. */
export async function relayStoredAction(
  transaction: UserTransaction,
  referenceId: string,
  { buyAmount }: { buyAmount: Quantity },
): Promise<void> {
  const stored = await findAction(transaction.db, transaction.user.id, referenceId);
  if (stored?.status !== 'stored') return;
  const call = { ...stored.call, buyAmount };
  requireEncodable(transaction, referenceId, call);
  await updateAction(transaction.db, stored.id, { status: 'toExecute', call });
}

/** `onVoided` follows once the revocation confirms. Does nothing if the action is already being relayed. */
export async function revokeAction(
  { db, user }: UserTransaction,
  referenceId: string,
): Promise<void> {
  const stored = await findAction(db, user.id, referenceId);
  if (stored && stored.status !== 'relaying')
    await updateAction(db, stored.id, { status: 'toRevoke' });
}
