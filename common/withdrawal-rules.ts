import type { Address } from 'viem';

import type { Asset } from './api/assets.api';
import type { WithdrawalQuote } from './api/withdrawals.api';
import { getAbsolute, getMaximum, getPowerOfTen, parseDecimal } from './decimal';
import {
  applyPercent,
  calculateQuantity,
  calculateValue,
  CASH_SYMBOL,
  parseUsd,
  USD_DECIMALS,
  type Cents,
  type Price,
  type Quantity,
} from './money';
import type { ChainAction } from './signed-actions';

type WithdrawnAsset = Pick<Asset, 'symbol' | 'decimals'>;

/** `available` is the user's unreserved quantity of `asset`. */
export type WithdrawalTerms = {
  asset: WithdrawnAsset;
  price: Price;
  available: Quantity;
  networkFee: Cents;
};

/** What a user without a verified identity can withdraw in one local day. */
export const UNVERIFIED_DAILY_LIMIT: Cents = parseUsd('1000');

/** How far the price may move between a quote and its confirmation. */
const FEE_TOLERANCE_PERCENT = '2';

/** Cash leaves in whole cents. */
export function getWithdrawalDecimals({ symbol, decimals }: WithdrawnAsset): number {
  return symbol === CASH_SYMBOL ? USD_DECIMALS : decimals;
}

function getWholeBalance({ asset, available }: WithdrawalTerms): Quantity {
  const step = getPowerOfTen(asset.decimals - getWithdrawalDecimals(asset));
  return getMaximum(available - (available % step), 0n);
}

/** Returns the fee in the asset's units. A whole balance that is worth no more than the fee leaves free. */
export function calculateWithdrawalFee(terms: WithdrawalTerms, quantity: Quantity): Quantity {
  const { asset, price, networkFee } = terms;
  const fee = calculateQuantity(networkFee, asset.decimals, price, 'up');
  const isDust = quantity <= fee || calculateValue(quantity, asset.decimals, price) <= networkFee;
  return isDust && quantity === getWholeBalance(terms) ? 0n : fee;
}

export function calculateMaxWithdrawal(terms: WithdrawalTerms): Quantity {
  const wholeBalance = getWholeBalance(terms);
  return wholeBalance - calculateWithdrawalFee(terms, wholeBalance);
}

/** The signed fee is the one charged, provided that it is still close to `currentFee`. */
export function isFeeCurrent(
  signedFee: Quantity,
  currentFee: Quantity,
  { symbol }: WithdrawnAsset,
): boolean {
  const tolerance = symbol === CASH_SYMBOL ? 0n : applyPercent(currentFee, FEE_TOLERANCE_PERCENT);
  return getAbsolute(signedFee - currentFee) <= tolerance;
}

export function buildWithdrawAction(
  { tokenAddress, decimals }: Pick<Asset, 'tokenAddress' | 'decimals'>,
  to: Address,
  { qty, feeQty }: Pick<WithdrawalQuote, 'qty' | 'feeQty'>,
): Extract<ChainAction, { type: 'Withdraw' }> {
  return {
    type: 'Withdraw',
    token: tokenAddress,
    to,
    amount: parseDecimal(qty, decimals),
    fee: parseDecimal(feeQty, decimals),
  };
}
