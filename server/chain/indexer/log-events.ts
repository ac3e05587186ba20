import { randomUUID } from 'node:crypto';
import { getAddress, isAddressEqual, type Address } from 'viem';

import { NATIVE_TOKEN_ADDRESS, type ChainAction } from '@common/signed-actions';
import type { ChainAccount } from '@server/chain/accounts/accounts.repository';
import { getCallFlows, getFlowQuantity } from '@server/chain/accounts/call-flows';
import type { ChainContext } from '@server/chain/chain-client';
import type { Relay, UnknownRelay } from '@server/chain/chain.schema';
import { encodeRelayId } from '@server/chain/relayer/relay-calls';
import { listOpenRelays } from '@server/chain/relayer/relays.repository';

import { createDepositEvent, findAssetByToken } from './deposit-events';
import type { IndexedEvent } from './event-types';
import { fetchLogs, type BlockRange, type ChainLogs } from './fetch-logs';

type AccountLog = ChainLogs['accountLogs'][number];
type ActionLog = Exclude<AccountLog, { eventName: 'NoticeGiven' }>;
type UserIdsByAddress = Map<Address, string>;

export type ScanResult = { events: IndexedEvent[]; unknownRelays: UnknownRelay[] };

function readRelayOutcomes(
  { catalogue, logger }: ChainContext,
  { relayLogs }: ChainLogs,
  relays: Relay[],
): IndexedEvent[] {
  const logsById = new Map(relayLogs.map((log) => [log.args.id, log]));

  return relays.flatMap(({ id, userId, call }) => {
    const log = logsById.get(encodeRelayId(id));
    if (!log) return [];
    const { blockNumber, logIndex, transactionHash: txHash, args } = log;
    const { succeeded, revertData } = args;
    if (!succeeded)
      logger.warn(
        { relayId: id, errorSelector: revertData.slice(0, 10) },
        'The account refused a relay',
      );

    const { inflow, outflow } = succeeded ? getCallFlows(catalogue, call) : {};
    const nativeChange =
      getFlowQuantity(inflow, NATIVE_TOKEN_ADDRESS) -
      getFlowQuantity(outflow, NATIVE_TOKEN_ADDRESS);
    const event = { kind: 'relayOutcome', succeeded, txHash } as const;
    return [{ userId, id, blockNumber, logIndex, nativeChange, event }];
  });
}

function readUnknownRelays(
  { relayLogs }: ChainLogs,
  relays: Relay[],
  userIds: UserIdsByAddress,
): UnknownRelay[] {
  const knownIds = new Set(relays.map((relay) => encodeRelayId(relay.id)));
  return relayLogs.flatMap(({ args, transactionHash: txHash }) => {
    const userId = userIds.get(args.account);
    return userId && args.succeeded && !knownIds.has(args.id) ? [{ userId, txHash }] : [];
  });
}

function readTokenDeposits(
  { catalogue, deskAddress }: ChainContext,
  { relayLogs, transferLogs }: ChainLogs,
  userIds: UserIdsByAddress,
): IndexedEvent[] {
  const relayHashes = new Set(relayLogs.map((log) => log.transactionHash));
  const transferCounts = new Map<string, number>();

  return transferLogs.flatMap(
    ({ address, args, blockNumber, logIndex, transactionHash: txHash }) => {
      const { from: sender, to, value: quantity } = args;
      const asset = findAssetByToken(catalogue, address);
      const userId = userIds.get(to);
      const isSwapOrSettlement = isAddressEqual(sender, deskAddress) && relayHashes.has(txHash);
      if (!asset || !userId || isSwapOrSettlement || quantity === 0n) return [];

      // A log's index changes with its block, and its ordinal within the transaction does not.
      const countKey = `${txHash}:${address}:${to}`;
      const ordinal = transferCounts.get(countKey) ?? 0;
      transferCounts.set(countKey, ordinal + 1);
      const key = `${txHash}:${ordinal}`;
      return [
        createDepositEvent(asset, { userId, key, blockNumber, logIndex, quantity, sender, txHash }),
      ];
    },
  );
}

/** One user's withdrawal of native coin to another user's account. */
function readNativeDeposit(
  { catalogue }: ChainContext,
  log: AccountLog,
  userIds: UserIdsByAddress,
): IndexedEvent[] {
  if (log.eventName !== 'Withdrawn' || log.args.token !== NATIVE_TOKEN_ADDRESS) return [];
  const { blockNumber, logIndex, transactionHash: txHash } = log;
  const { token, to, amount: quantity, nonce } = log.args;
  const asset = findAssetByToken(catalogue, token);
  const userId = userIds.get(to);
  if (!asset || !userId || quantity === 0n) return [];

  const sender = getAddress(log.address);
  const key = `${sender}:${nonce}`;
  return [
    createDepositEvent(asset, { userId, key, blockNumber, logIndex, quantity, sender, txHash }),
  ];
}

function decodeAction({ eventName, args }: ActionLog): ChainAction {
  switch (eventName) {
    case 'Withdrawn':
      return {
        type: 'Withdraw',
        token: args.token,
        to: args.to,
        amount: args.amount,
        fee: args.fee,
      };
    case 'PasskeyAdded':
      return { type: 'AddPasskey', x: args.x, y: args.y };
    case 'PasskeyRemoved':
      return { type: 'RemovePasskey', x: args.x, y: args.y };
    case 'CardTermsSet': {
      const { dailyLimit, monthlyLimit, autoSellTokens } = args;
      return {
        type: 'SetCardTerms',
        dailyLimit,
        monthlyLimit,
        autoSellTokens: [...autoSellTokens],
      };
    }
  }
}

/** A notice or an action that did not come through the desk. */
function readDirectCall(
  { deskAddress }: ChainContext,
  log: AccountLog,
  userIds: UserIdsByAddress,
): IndexedEvent[] {
  const userId = userIds.get(getAddress(log.address));
  if (!userId) return [];
  const { blockNumber, logIndex, transactionHash: txHash } = log;
  const { nonce } = log.args;
  const row = { userId, id: randomUUID(), blockNumber, logIndex };

  if (log.eventName === 'NoticeGiven') {
    const expiresAt = Number(log.args.expiresAt);
    return [{ ...row, nativeChange: 0n, event: { kind: 'notice', nonce, expiresAt } }];
  }
  if (isAddressEqual(log.args.caller, deskAddress)) return [];

  const action = decodeAction(log);
  const isNativeExit = action.type === 'Withdraw' && action.token === NATIVE_TOKEN_ADDRESS;
  const nativeChange = isNativeExit ? -(action.amount + action.fee) : 0n;
  return [{ ...row, nativeChange, event: { kind: 'directAction', nonce, action, txHash } }];
}

/** Finds everything in `range` that leaves a log. */
export async function scanLogs(
  context: ChainContext,
  accounts: ChainAccount[],
  range: BlockRange,
): Promise<ScanResult> {
  const logs = await fetchLogs(context, accounts, range);
  const userIds = new Map(accounts.map(({ address, userId }) => [address, userId]));
  const relays = logs.relayLogs.length > 0 ? await listOpenRelays(context.database) : [];
  const events = [
    ...readRelayOutcomes(context, logs, relays),
    ...readTokenDeposits(context, logs, userIds),
    ...logs.accountLogs.flatMap((log) => readNativeDeposit(context, log, userIds)),
    ...logs.accountLogs.flatMap((log) => readDirectCall(context, log, userIds)),
  ];
  return { events, unknownRelays: readUnknownRelays(logs, relays, userIds) };
}
