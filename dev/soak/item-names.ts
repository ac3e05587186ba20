import type { Activity, ActivityOfKind } from '@common/api/activity-item';

// An item is named by its contents, because a depositor and the card network never learn its id.

type Trade = Pick<ActivityOfKind<'trade'>, 'side' | 'symbol' | 'qty' | 'amountUsd' | 'feeUsd'>;

export function formatTradeName(status: string, trade: Trade): string {
  return `${status} ${trade.side} of ${trade.qty} ${trade.symbol} for ${trade.amountUsd}, fee ${trade.feeUsd}`;
}

export function formatTransferName(
  kind: 'deposit' | 'withdrawal',
  { symbol, qty }: { symbol: string; qty: string },
): string {
  return `${kind} of ${qty} ${symbol}`;
}

export function formatSavingsName(direction: 'in' | 'out', amountUsd: string): string {
  return `savings move ${direction} of ${amountUsd}`;
}

export function formatCardName(event: string, merchantName: string, amountUsd: string): string {
  return `${event} ${amountUsd} at ${merchantName}`;
}

/** Returns undefined for an item that the model checks through balances only. */
export function formatItemName(item: Activity): string | undefined {
  switch (item.kind) {
    case 'trade':
      return ['filled', 'cancelled'].includes(item.status)
        ? formatTradeName(item.status, item)
        : undefined;
    case 'deposit':
    case 'withdrawal':
      return item.status === 'confirmed' ? formatTransferName(item.kind, item) : undefined;
    case 'savingsMove':
      return formatSavingsName(item.direction, item.amountUsd);
    case 'purchase':
      return formatCardName(item.status, item.merchantName, item.amountUsd);
    case 'refund':
      return formatCardName('refunded', item.merchantName, item.amountUsd);
    case 'cashback':
    case 'interest':
      return undefined;
  }
}
