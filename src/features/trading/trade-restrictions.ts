import type { KycStatus } from '@common/api/accounts.api';
import type { Asset } from '@common/api/assets.api';
import type { Position } from '@common/api/trading.api';
import { parseDecimal } from '@common/decimal';

/** What stops both buying and selling. */
export type TradeRestriction = 'offline' | 'unverified' | 'verificationPending' | 'stalePrice';

type TradeConditions = { isOffline: boolean; isPriceStale: boolean; kycStatus?: KycStatus };

export function findTradeRestriction(
  { kind }: Asset,
  { isOffline, isPriceStale, kycStatus }: TradeConditions,
): TradeRestriction | undefined {
  if (isOffline) return 'offline';
  if (kind === 'stock' && kycStatus && kycStatus !== 'approved') {
    return kycStatus === 'pending' ? 'verificationPending' : 'unverified';
  }
  return isPriceStale ? 'stalePrice' : undefined;
}

/** Returns why nothing can be sold, or undefined if something can. */
export function describeSellRestriction(
  { symbol, decimals }: Asset,
  { quantity, availableQuantity }: Position,
): string | undefined {
  if (parseDecimal(availableQuantity, decimals) > 0n) return undefined;
  return parseDecimal(quantity, decimals) > 0n
    ? `All your ${symbol} is already being sold or withdrawn.`
    : `You have no ${symbol} to sell.`;
}
