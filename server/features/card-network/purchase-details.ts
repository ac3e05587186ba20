import type { ActivityOfKind } from '@common/api/activity-item';
import type { Merchant, NetworkMessage, OriginalAmount } from '@common/api/card-network.api';
import { divideIntegers, getPowerOfTen, parseDecimal, serializeDecimal } from '@common/decimal';
import { parseUsd, serializeUsd, USD_DECIMALS, type Cents } from '@common/money';

import type { Purchase } from './card-network.schema';
import { getSpendingCategory } from './merchant-categories';

/** The fields that the activity items of a purchase and of a refund share. */
type PaymentDetails = Omit<ActivityOfKind<'refund'>, 'id' | 'kind' | 'at' | 'purchaseId'>;

const UNKNOWN_MERCHANT: Merchant = { name: 'Unknown merchant', mcc: '0000' };
const MAX_CURRENCY_DECIMALS = 4;

/** The first merchant stays, so that a refund offsets its purchase's category and merchant. */
export function mergeMessageDetails(purchase: Purchase, message: NetworkMessage): Purchase {
  if (message.type === 'reversal' || message.type === 'expiry') return purchase;
  const { merchant, original, amountUsd } = message;
  return {
    ...purchase,
    merchant: purchase.merchant ?? merchant ?? null,
    conversion:
      original && parseUsd(amountUsd) > 0n ? { ...original, amountUsd } : purchase.conversion,
  };
}

function getCurrencyDecimals(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? USD_DECIMALS;
}

/** Converts `amount` at the rate that the network last reported for the purchase. */
function convertToOriginal({ conversion }: Purchase, amount: Cents): OriginalAmount {
  if (!conversion) return { amount: serializeUsd(amount), currency: 'USD' };
  const reportedAmount = parseUsd(conversion.amountUsd);
  if (reportedAmount === amount) return conversion;

  const decimals = getCurrencyDecimals(conversion.currency);
  const minorUnits = divideIntegers(
    parseDecimal(conversion.amount, MAX_CURRENCY_DECIMALS) * amount,
    reportedAmount * getPowerOfTen(MAX_CURRENCY_DECIMALS - decimals),
    'halfUp',
  );
  return {
    amount: serializeDecimal(minorUnits, decimals, decimals),
    currency: conversion.currency,
  };
}

export function getMerchant(purchase: Purchase): Merchant {
  return purchase.merchant ?? UNKNOWN_MERCHANT;
}

export function describePayment(purchase: Purchase, amount: Cents): PaymentDetails {
  const { name, mcc } = getMerchant(purchase);
  const original = convertToOriginal(purchase, amount);
  return {
    amountUsd: serializeUsd(amount),
    merchantName: name,
    mcc,
    category: getSpendingCategory(mcc),
    originalAmount: original.amount,
    originalCurrency: original.currency,
  };
}
