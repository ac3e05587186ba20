import {
  BaseError,
  parseTransaction,
  type FeeValuesEIP1559,
  type TransactionSerializedEIP1559 as SignedTransaction,
} from 'viem';

import { getMaximum } from '@common/decimal';
import { applyPercent } from '@common/money';
import type { ChainContext } from '@server/chain/chain-client';
import type { Cursor } from '@server/chain/chain.schema';

import { encodeRelayCall, RELAY_GAS_LIMIT, simulateRelay } from './relay-calls';
import { listUnminedRelays, saveSignedTransaction, type UnminedRelay } from './relays.repository';

/** Nodes limit the pending transactions of one sender. */
export const MAX_UNMINED_RELAYS = 64;

/** Nodes replace a pending transaction only if both of its fees rise, commonly by 10%. */
const REPLACEMENT_FEE_PERCENT = '112.5';

/** The node has this transaction, or another with its nonce. The next scan tells which was mined. */
const NONCE_TAKEN_PATTERN =
  /nonce too low|already (known|imported)|known transaction|replacement.*underpriced/i;

/** Returns undefined unless the market has risen enough to make replacing `previous` worthwhile. */
function getReplacementFees(
  previous: Partial<FeeValuesEIP1559>,
  marketFees: FeeValuesEIP1559,
): FeeValuesEIP1559 | undefined {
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

async function signRelay(
  { database, catalogue, operator, deskAddress }: ChainContext,
  relay: UnminedRelay,
  nonce: number,
  fees: FeeValuesEIP1559,
): Promise<SignedTransaction> {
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

async function prepareTransaction(
  context: ChainContext,
  relay: UnminedRelay,
  nonce: number,
  marketFees: FeeValuesEIP1559,
): Promise<SignedTransaction> {
  if (!relay.signedTransaction) return signRelay(context, relay, nonce, marketFees);

  const previous = parseTransaction(relay.signedTransaction);
  if (previous.nonce !== nonce) {
    // Throws if the desk itself reverts, as it does for a wrong key. Resending would burn gas without end.
    await simulateRelay(context, relay.firstPublicKey, relay.call);
    return signRelay(context, relay, nonce, marketFees);
  }
  const fees = getReplacementFees(previous, marketFees);
  return fees ? signRelay(context, relay, nonce, fees) : relay.signedTransaction;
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
