import { formatQuantity, formatUsd } from '@/format/numbers';
import type { Asset } from '@common/api/assets.api';
import type { Balances } from '@common/api/dashboard.api';
import type { WithdrawalQuote } from '@common/api/withdrawals.api';
import { parseDecimal, serializeDecimal } from '@common/decimal';
import { truncateQuantity } from '@common/display-digits';
import { CASH_SYMBOL, parsePrice, parseUsd, USD_DECIMALS } from '@common/money';
import { calculateMaxWithdrawal } from '@common/withdrawal-rules';

type Funds = { availableQuantity: string; priceUsd: string };

/** Returns undefined unless the user has some of `asset` that nothing has reserved. */
export function findFunds({ symbol, decimals }: Asset, balances: Balances): Funds | undefined {
  const funds =
    symbol === CASH_SYMBOL
      ? { availableQuantity: balances.spendableUsd, priceUsd: '1' }
      : balances.holdings.find((holding) => holding.symbol === symbol);
  return funds && parseDecimal(funds.availableQuantity, decimals) > 0n ? funds : undefined;
}

export function sortFundedFirst(assets: Asset[], balances: Balances): Asset[] {
  return [
    ...assets.filter((asset) => findFunds(asset, balances)),
    ...assets.filter((asset) => !findFunds(asset, balances)),
  ];
}

export function formatAvailable(asset: Asset, balances: Balances): string {
  const quantity = findFunds(asset, balances)?.availableQuantity ?? '0';
  return asset.symbol === CASH_SYMBOL
    ? `${formatUsd(quantity)} available`
    : `${formatQuantity(quantity, asset.symbol)} available`;
}

/** Returns Max for the amount field: the balance less the network fee, truncated. The quote is exact. */
export function getMaxAmountText(
  asset: Asset,
  { availableQuantity, priceUsd }: Funds,
  networkFeeUsd: string,
): string {
  const maximum = calculateMaxWithdrawal({
    asset,
    price: parsePrice(priceUsd),
    available: parseDecimal(availableQuantity, asset.decimals),
    networkFee: parseUsd(networkFeeUsd),
  });
  const minFractionDigits = asset.symbol === CASH_SYMBOL ? USD_DECIMALS : 0;
  return truncateQuantity(serializeDecimal(maximum, asset.decimals, minFractionDigits));
}

export function getTotalQuantity({ qty, feeQty }: WithdrawalQuote, { decimals }: Asset): string {
  return serializeDecimal(parseDecimal(qty, decimals) + parseDecimal(feeQty, decimals), decimals);
}
