import {
  BaseError,
  parseTransaction,
  type FeeValuesEIP1559,
  type TransactionSerializedEIP1559 as SignedTransaction,
} from 'viem';

import { getMaximum } from '@common/decimal';
import { applyPercent } from '@common/money';

import type { ChainContext } from './chain-client';
import type { Cursor } from './chain.schema';
import { encodeRelayCall, RELAY_GAS_LIMIT } from './relay-calls';
import { listUnminedRelays, saveSignedTransaction, type UnminedRelay } from './relays.repository';

/** Nodes limit the pending transactions of one sender. */
export const MAX_UNMINED_RELAYS = 64;

/** Nodes replace a pending transaction only if both of its fees rise, commonly by 10%. */
const REPLACEMENT_FEE_PERCENT = '112.5';

/** The node has this transaction, or another with its nonce. The next scan tells which was mined. */
const NONCE_TAKEN_PATTERN =
  /nonce too low|already (known|imported)|known transaction|replacement.*underpriced/i;

/** Returns the fees to sign `relay` with, or undefined if its stored transaction is still good. */
function chooseFees(
  { signedTransaction }: UnminedRelay,
  nonce: number,
  marketFees: FeeValuesEIP1559,
): FeeValuesEIP1559 | undefined {
  const previous = signedTransaction ? parseTransaction(signedTransaction) : undefined;
  if (previous?.nonce !== nonce) return marketFees;

  const minimumFee = applyPercent(previous.maxFeePerGas ?? 0n, REPLACEMENT_FEE_PERCENT, 'up');
  const minimumTip = applyPercent(
    previous.maxPriorityFeePerGas ?? 0n,
    REPLACEMENT_FEE_PERCENT,
    'up',
  );
  if (marketFees.maxFeePerGas <= minimumFee && marketFees.maxPriorityFeePerGas <= minimumTip) {
    return undefined;
  }
  return {
    maxFeePerGas: getMaximum(marketFees.maxFeePerGas, minimumFee),
    maxPriorityFeePerGas: getMaximum(marketFees.maxPriorityFeePerGas, minimumTip),
  };
}

async function prepareTransaction(
  context: ChainContext,
  relay: UnminedRelay,
  nonce: number,
  marketFees: FeeValuesEIP1559,
): Promise<SignedTransaction> {
  const { database, catalogue, operator, deskAddress } = context;
  const fees = chooseFees(relay, nonce, marketFees);
  if (!fees && relay.signedTransaction) return relay.signedTransaction;

  const signedTransaction = (await operator.signTransaction({
    type: 'eip1559',
    chainId: catalogue.network.chainId,
    to: deskAddress,
    data: encodeRelayCall(catalogue, relay),
    gas: RELAY_GAS_LIMIT,
    nonce,
    ...fees,
  })) as SignedTransaction;
  await saveSignedTransaction(database, relay.id, signedTransaction);
  return signedTransaction;
}

/**
 * Sends every relay that the indexed chain lacks, in order, with the nonces that follow the cursor's head.
 * The desk accepts an id once, so sending again is always safe. That one rule recovers from a crash, a
 * dropped transaction, a reorganization, and other use of the operator's key.
 */
export async function broadcastRelays(context: ChainContext, cursor: Cursor): Promise<void> {
  const { database, client, operator } = context;
  const relays = await listUnminedRelays(database, MAX_UNMINED_RELAYS);
  if (relays.length === 0) return;

  const [firstNonce, marketFees] = await Promise.all([
    client.getTransactionCount({ address: operator.address, blockNumber: cursor.headNumber }),
    client.estimateFeesPerGas(),
  ]);
  for (const [index, relay] of relays.entries()) {
    const serializedTransaction = await prepareTransaction(
      context,
      relay,
      firstNonce + index,
      marketFees,
    );
    try {
      await client.sendRawTransaction({ serializedTransaction });
    } catch (error) {
      if (!(error instanceof BaseError && NONCE_TAKEN_PATTERN.test(error.details))) throw error;
    }
  }
}
