import {
  formatExactPrice,
  formatExactQuantity,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatUsd,
} from '@/format/numbers';
import type { Activity, ActivityOfKind } from '@common/api/activity-item';
import { getMarketOpenTime, getNextMarketOpen } from '@common/market-hours';
import { parsePrice, parseUsd, serializePrice } from '@common/money';
import { getLimitPrice } from '@common/trade-action';

import { CATEGORY_LABELS } from './category-labels';
import { formatConfirmations } from './describe-activity';

/** An `amount` obeys "hide amounts", an `instant` is in ISO 8601, and an `identifier` can be copied. */
type FieldType = 'text' | 'amount' | 'instant' | 'identifier';

export type ActivityField = { label: string; value: string; type: FieldType };

/** A null `value` leaves the field out. */
type OptionalField = { label: string; value: string | null; type?: FieldType };

function listRestingFields({
  side,
  priceUsd,
  createdAt,
}: ActivityOfKind<'trade'>): OptionalField[] {
  const placedAt = new Date(createdAt);
  const opensAt = getMarketOpenTime('stock', placedAt) ?? getNextMarketOpen('stock', placedAt);
  const limitPrice = serializePrice(getLimitPrice(side, parsePrice(priceUsd)));
  return [
    { label: side === 'buy' ? 'Highest price' : 'Lowest price', value: formatPrice(limitPrice) },
    { label: 'Market opens', value: opensAt.toISOString(), type: 'instant' },
  ];
}

function listChargeFields({
  side,
  status,
  amountUsd,
  feeUsd,
}: ActivityOfKind<'trade'>): OptionalField[] {
  if (status === 'failed' || status === 'cancelled')
    return [{ label: 'Fee', value: 'Not charged' }];
  const fee = parseUsd(feeUsd);
  const total = parseUsd(amountUsd) + (side === 'buy' ? fee : -fee);
  return [
    { label: 'Fee', value: formatUsd(fee), type: 'amount' },
    {
      label: side === 'buy' ? 'Total cost' : 'Total after fee',
      value: formatUsd(total),
      type: 'amount',
    },
  ];
}

function listTradeFields(trade: ActivityOfKind<'trade'>): OptionalField[] {
  // A resting buy fixes its dollars, so its quantity depends on the opening price.
  const quantity =
    trade.resting && trade.side === 'buy'
      ? `About ${formatQuantity(trade.qty, trade.symbol)}`
      : formatExactQuantity(trade.qty, trade.symbol);
  return [
    { label: 'Quantity', value: quantity, type: 'amount' },
    {
      label: trade.status === 'filled' ? 'Price' : 'Quoted price',
      value: formatExactPrice(trade.priceUsd),
    },
    ...(trade.resting ? listRestingFields(trade) : []),
    ...listChargeFields(trade),
    { label: 'Placed on', value: trade.createdAt, type: 'instant' },
    { label: 'Filled on', value: trade.filledAt, type: 'instant' },
    { label: 'Transaction ID', value: trade.txHash, type: 'identifier' },
  ];
}

function listMerchantFields(payment: ActivityOfKind<'purchase' | 'refund'>): OptionalField[] {
  const { category, mcc, originalAmount, originalCurrency } = payment;
  return [
    {
      label: 'Original amount',
      value: originalCurrency === 'USD' ? null : `${originalAmount} ${originalCurrency}`,
      type: 'amount',
    },
    { label: 'Category', value: CATEGORY_LABELS[category] },
    { label: 'Merchant code', value: mcc },
  ];
}

function listTransferFields(transfer: ActivityOfKind<'deposit' | 'withdrawal'>): OptionalField[] {
  const isDeposit = transfer.kind === 'deposit';
  return [
    { label: 'Amount', value: formatExactQuantity(transfer.qty, transfer.symbol), type: 'amount' },
    isDeposit
      ? { label: 'Confirmations', value: formatConfirmations(transfer) }
      : { label: 'Network fee', value: formatUsd(transfer.feeUsd), type: 'amount' },
    { label: 'Network', value: transfer.network },
    { label: 'Started on', value: transfer.createdAt, type: 'instant' },
    {
      label: 'Arrived on',
      value: transfer.status === 'confirmed' ? transfer.at : null,
      type: 'instant',
    },
    {
      label: isDeposit ? 'From address' : 'To address',
      value: transfer.address,
      type: 'identifier',
    },
    { label: 'Transaction ID', value: transfer.txHash, type: 'identifier' },
  ];
}

function listKindFields(activity: Activity): OptionalField[] {
  const dateField: OptionalField = { label: 'Date', value: activity.at, type: 'instant' };
  switch (activity.kind) {
    case 'trade':
      return listTradeFields(activity);
    case 'deposit':
    case 'withdrawal':
      return listTransferFields(activity);
    case 'purchase':
      return [
        ...listMerchantFields(activity),
        { ...dateField, value: activity.createdAt },
        {
          label: 'Completed on',
          value: activity.status === 'settled' ? activity.at : null,
          type: 'instant',
        },
      ];
    case 'refund':
      return [
        { label: 'Refunded to', value: 'Spendable' },
        ...listMerchantFields(activity),
        dateField,
      ];
    case 'savingsMove':
      return [
        { label: 'From', value: activity.direction === 'in' ? 'Spendable' : 'Savings' },
        { label: 'To', value: activity.direction === 'in' ? 'Savings' : 'Spendable' },
        dateField,
      ];
    case 'cashback':
      return [
        { label: 'Merchant', value: activity.merchantName },
        { label: 'Rate', value: formatPercent(activity.ratePct) },
        dateField,
      ];
    case 'interest':
      return [
        { label: 'Savings balance', value: formatUsd(activity.principalUsd), type: 'amount' },
        { label: 'Rate', value: `${formatPercent(activity.aprPct)} a year` },
        dateField,
      ];
  }
}

export function listActivityFields(activity: Activity): ActivityField[] {
  const fields: OptionalField[] = [
    ...listKindFields(activity),
    { label: 'Reference', value: activity.id, type: 'identifier' },
  ];
  return fields.flatMap(({ label, value, type = 'text' }) =>
    value === null ? [] : [{ label, value, type }],
  );
}
