import { isAddressEqual, type Address } from 'viem';

import { parseRecipient } from '@common/addresses';
import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import { countFractionDigits, parseDecimal, serializeDecimal } from '@common/decimal';
import { groupThousands, truncateQuantity } from '@common/display-digits';
import { parseUsd, USD_DECIMALS, type Cents, type Quantity } from '@common/money';
import {
  calculateMaxWithdrawal,
  getWithdrawalDecimals,
  UNVERIFIED_DAILY_LIMIT,
  type WithdrawalTerms,
} from '@common/withdrawal-rules';
import { computeDeskAddress } from '@server/chain/accounts/account-address';
import {
  getBalance,
  requireSpendable,
  type UserTransaction,
} from '@server/ledger/user-transaction';

import { findTransferPrice } from './transfer-value';
import { sumWithdrawalsSince } from './transfers.repository';

export function parseWithdrawalRecipient(
  { context, user }: UserTransaction,
  text: string,
): Address {
  const { network, assets, contracts } = context.catalogue;
  const recipient = parseRecipient(text, {
    networkName: network.name,
    ownAddress: user.address,
    assets,
  });
  const operatorContracts = [
    contracts.factoryAddress,
    contracts.implementationAddress,
    computeDeskAddress({ contracts }),
  ];
  if (operatorContracts.some((address) => isAddressEqual(address, recipient))) {
    throw new ApiError('invalid', "This is one of Onefold's contracts, not a wallet.", 'to');
  }
  return recipient;
}

export function parseWithdrawalQuantity(asset: Asset, text: string, field: string): Quantity {
  const decimals = getWithdrawalDecimals(asset);
  if (countFractionDigits(text) > decimals) {
    throw new ApiError('invalid', `Enter an amount with at most ${decimals} decimals.`, field);
  }
  return parseDecimal(text, asset.decimals);
}

/** Refuses while the user owes money or has none of `asset` to withdraw. */
export async function getWithdrawalTerms(
  transaction: UserTransaction,
  asset: Asset,
): Promise<WithdrawalTerms> {
  requireSpendable(transaction, 0n);
  const { available } = getBalance(transaction, asset.symbol);
  const networkFee = parseUsd(transaction.context.settings.networkFeeUsd);
  const price = await findTransferPrice(transaction.db, asset.symbol);
  const terms = price === undefined ? undefined : { asset, price, available, networkFee };
  if (!terms || calculateMaxWithdrawal(terms) === 0n) {
    throw new ApiError('insufficient', `You have no ${asset.symbol} to withdraw.`, 'qty');
  }
  return terms;
}

export function requireFunds(terms: WithdrawalTerms, quantityWithFee: Quantity): void {
  if (quantityWithFee <= terms.available) return;
  const { symbol, decimals } = terms.asset;
  const maximum = serializeDecimal(calculateMaxWithdrawal(terms), decimals, USD_DECIMALS);
  const feeNote = terms.networkFee > 0n ? ' after the network fee' : '';
  throw new ApiError(
    'insufficient',
    `You can withdraw up to ${groupThousands(truncateQuantity(maximum))} ${symbol}${feeNote}.`,
    'qty',
  );
}

export async function requireWithinDailyLimit(
  { db, user }: UserTransaction,
  value: Cents,
): Promise<void> {
  if (user.kycStatus === 'approved') return;
  const withdrawnToday = await sumWithdrawalsSince(db, user.id, user.openDateStartsAt);
  if (withdrawnToday + value <= UNVERIFIED_DAILY_LIMIT) return;
  const limit = groupThousands(serializeDecimal(UNVERIFIED_DAILY_LIMIT, USD_DECIMALS));
  throw new ApiError('unverified', `Verify your identity to withdraw more than $${limit} a day.`);
}
