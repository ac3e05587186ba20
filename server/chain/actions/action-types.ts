import type { Hash } from 'viem';

import type { Authorization } from '@common/api/webauthn';
import type { Action, ChainAction, PublicKey } from '@common/signed-actions';
import type { UserTransaction } from '@server/ledger/user-transaction';

export type SignedAction<Signed extends Action = ChainAction> = {
  action: Signed;
  authorization: Authorization;
  publicKey: PublicKey;
};

/** The chain layer calls exactly one of `onExecuted` and `onVoided` for a stored action, once, under the user's lock. */
export type ActionHandler<Handled extends ChainAction> = {
  onExecuted(transaction: UserTransaction, referenceId: string, txHash: Hash): Promise<void>;
  /** The action can never execute: its nonce is revoked on chain, or its deadline has passed. */
  onVoided(transaction: UserTransaction, referenceId: string): Promise<void>;
  /** The user executed an action that this server never stored, after the on-chain notice. */
  onDirectAction?(transaction: UserTransaction, action: Handled, txHash: Hash): Promise<void>;
};

export type ActionHandlers = {
  [Type in ChainAction['type']]: ActionHandler<Extract<ChainAction, { type: Type }>>;
};
