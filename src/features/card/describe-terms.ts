import { formatUsd, type UsdAmount } from '@/format/numbers';
import type { IssuedCard } from '@common/api/card.api';
import type { CardTerms } from '@common/card-terms';
import { parseUsd } from '@common/money';

/** The account contract caps the operator at this multiple of the signed daily limit. */
const COLLECTION_CAP_MULTIPLIER = 2n;

export const FUNDING_LABELS: Record<IssuedCard['fundingMode'], string> = {
  spendable: 'Spendable USD',
  autoSell: 'Auto-sell from an asset',
};

export function removeZeroCents(amount: string): string {
  return amount.replace(/\.00$/, '');
}

/** $1,000 or $99.50 */
export function formatLimit(limit: UsdAmount): string {
  return removeZeroCents(formatUsd(limit));
}

export function describeFunding({ autoSellOrder }: CardTerms): string {
  if (autoSellOrder.length === 0) return 'Nothing is sold to pay for a purchase';
  return ['Spendable first', ...autoSellOrder].join(', then ');
}

/** States the power that signing gives the operator. Without `dailyLimitUsd`, it names no amount. */
export function describePermission({
  dailyLimitUsd,
  autoSellOrder = [],
}: Partial<CardTerms>): string {
  const symbolList = autoSellOrder.join(', ').replace(/, ([^,]+)$/, ' and $1');
  const sales = symbolList ? ` and sell your ${symbolList} to cover them,` : '';
  const cap = dailyLimitUsd
    ? `${formatLimit(parseUsd(dailyLimitUsd) * COLLECTION_CAP_MULTIPLIER)} a day. That’s twice your daily limit`
    : 'twice your daily limit each day';
  return `Onefold can collect from your account for card purchases,${sales} up to ${cap}, to leave room for tips and time zones.`;
}
