import type { Address, Hash, Hex } from 'viem';

import type { Quantity } from '@common/money';
import type { ChainAction } from '@common/signed-actions';
import type { ActionHandlers } from '@server/chain/actions/action-types';
import type { UserTransaction } from '@server/ledger/user-transaction';

/** `sender` and `txHash` are null for native coin that a contract sent, which leaves no log. */
export type DepositEvent = {
  kind: 'deposit';
  symbol: string;
  quantity: Quantity;
  sender: Address | null;
  txHash: Hash | null;
};

/** An action that someone other than the desk executed, after its notice. */
export type DirectActionEvent = {
  kind: 'directAction';
  nonce: Hex;
  action: ChainAction;
  txHash: Hash;
};

export type RelayOutcomeEvent = { kind: 'relayOutcome'; succeeded: boolean; txHash: Hash };

/** `expiresAt` is in Unix seconds. */
export type NoticeEvent = { kind: 'notice'; nonce: Hex; expiresAt: number };

export type ChainEvent = DepositEvent | DirectActionEvent | RelayOutcomeEvent | NoticeEvent;

export type IndexedEvent = {
  userId: string;
  /** The same if a reorganization moves the event to another block. A relay's outcome has the relay's id. */
  id: string;
  blockNumber: bigint;
  logIndex: number;
  /** The event's effect on the account's native balance. */
  nativeChange: Quantity;
  event: ChainEvent;
};

export type DirectExit = { symbol: string; quantity: Quantity; to: Address; txHash: Hash };

/** Books the transfers that did not start on this server. Each method runs under the user's lock. */
export type TransferHandler = {
  /** Returns true once the deposit is credited. Until then it is called again. */
  onDeposit(
    transaction: UserTransaction,
    id: string,
    deposit: DepositEvent,
    confirmations: number,
  ): Promise<boolean>;
  /** A reorganization removed the deposit before it confirmed. */
  onDepositRemoved(transaction: UserTransaction, id: string): Promise<void>;
  /** Returns the quantity that it could book. It is called again with the rest. */
  onDirectExit(transaction: UserTransaction, exit: DirectExit): Promise<Quantity>;
};

export type ChainHandlers = { actions: Partial<ActionHandlers>; transfers: TransferHandler };
