import { randomUUID } from 'node:crypto';
import type { Hash } from 'viem';

import type { ActivityOfKind } from '@common/api/activity-item';
import { ApiError } from '@common/api/api-error';
import type { ParsedRouteInput } from '@common/api/route-table';
import type { WithdrawalQuote, WithdrawalRequest } from '@common/api/withdrawals.api';
import { serializeDecimal } from '@common/decimal';
import { serializeUsd, type Quantity } from '@common/money';
import {
  buildWithdrawAction,
  calculateMaxWithdrawal,
  calculateWithdrawalFee,
  isFeeCurrent,
  type WithdrawalTerms,
} from '@common/withdrawal-rules';
import { getAsset } from '@server/catalogue';
import { submitAction } from '@server/chain/actions/actions.service';
import { authorizeAction } from '@server/features/accounts/authorize-action';
import { postEntries } from '@server/ledger/post-entries';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { saveWithdrawalActivity } from './transfer-activity';
import { calculateTransferValue, findTransferPrice } from './transfer-value';
import { closeWithdrawal, insertWithdrawal } from './transfers.repository';
import type { Withdrawal } from './transfers.schema';
import {
  getWithdrawalTerms,
  parseWithdrawalRecipient,
  parseWithdrawalQuantity,
  requireFunds,
  requireWithinDailyLimit,
} from './withdrawal-checks';

/** Makes the checks that a quote and a request share, and values the withdrawal and its fee. */
async function checkWithdrawal(
  transaction: UserTransaction,
  terms: WithdrawalTerms,
  quantity: Quantity,
  feeQuantity: Quantity,
): Promise<Pick<Withdrawal, 'value' | 'feeValue'>> {
  requireFunds(terms, quantity + feeQuantity);
  const value = calculateTransferValue(terms.asset, quantity, terms.price);
  await requireWithinDailyLimit(transaction, value);
  return { value, feeValue: feeQuantity > 0n ? terms.networkFee : 0n };
}

export async function quoteWithdrawal(
  transaction: UserTransaction,
  { symbol, qty, to }: ParsedRouteInput<'POST /withdrawals/quote'>['body'],
): Promise<WithdrawalQuote> {
  if (to !== undefined) parseWithdrawalRecipient(transaction, to);
  const asset = getAsset(transaction.context.catalogue, symbol);
  const enteredQuantity = qty === 'all' ? undefined : parseWithdrawalQuantity(asset, qty, 'qty');
  const terms = await getWithdrawalTerms(transaction, asset);
  const quantity = enteredQuantity ?? calculateMaxWithdrawal(terms);
  const feeQuantity = calculateWithdrawalFee(terms, quantity);
  const { value, feeValue } = await checkWithdrawal(transaction, terms, quantity, feeQuantity);
  return {
    symbol,
    qty: serializeDecimal(quantity, asset.decimals),
    amountUsd: serializeUsd(value),
    feeQty: serializeDecimal(feeQuantity, asset.decimals),
    feeUsd: serializeUsd(feeValue),
  };
}

export async function requestWithdrawal(
  transaction: UserTransaction,
  request: WithdrawalRequest,
): Promise<ActivityOfKind<'withdrawal'>> {
  const { context, db, user, now } = transaction;
  const { symbol } = request;
  const asset = getAsset(context.catalogue, symbol);
  const recipient = parseWithdrawalRecipient(transaction, request.to);
  const quantity = parseWithdrawalQuantity(asset, request.qty, 'qty');
  const feeQuantity = parseWithdrawalQuantity(asset, request.feeQty, 'feeQty');
  const action = buildWithdrawAction(asset, recipient, request);
  const signed = await authorizeAction(transaction, action, request.authorization);

  const terms = await getWithdrawalTerms(transaction, asset);
  const values = await checkWithdrawal(transaction, terms, quantity, feeQuantity);
  if (!isFeeCurrent(feeQuantity, calculateWithdrawalFee(terms, quantity), asset)) {
    throw new ApiError(
      'quote_expired',
      'The network fee has changed. Review it and confirm again.',
    );
  }

  const id = randomUUID();
  const withdrawal: Withdrawal = {
    id,
    userId: user.id,
    status: 'pending',
    symbol,
    recipient,
    quantity,
    feeQuantity,
    ...values,
    createdAt: now,
  };
  await insertWithdrawal(db, withdrawal);
  await postEntries(transaction, [
    { referenceId: id, symbol, from: 'available', to: 'held', quantity: quantity + feeQuantity },
  ]);
  await submitAction(transaction, id, signed);
  return saveWithdrawalActivity(transaction, withdrawal, null);
}

/** The amount is valued now, and the fee stays as it was shown. */
export async function confirmWithdrawal(
  transaction: UserTransaction,
  id: string,
  txHash: Hash,
): Promise<void> {
  const withdrawal = await closeWithdrawal(transaction.db, id, 'confirmed');
  const { symbol, quantity, feeQuantity, feeValue } = withdrawal;
  const asset = getAsset(transaction.context.catalogue, symbol);
  const price = await findTransferPrice(transaction.db, symbol);
  const value = price ? calculateTransferValue(asset, quantity, price) : withdrawal.value;
  await postEntries(transaction, [
    { referenceId: id, symbol, from: 'held', to: 'external', quantity, value },
    { referenceId: id, symbol, from: 'held', to: 'fees', quantity: feeQuantity, value: feeValue },
  ]);
  await saveWithdrawalActivity(transaction, { ...withdrawal, value }, txHash);
}

export async function failWithdrawal(transaction: UserTransaction, id: string): Promise<void> {
  const withdrawal = await closeWithdrawal(transaction.db, id, 'failed');
  const { symbol, quantity, feeQuantity } = withdrawal;
  await postEntries(transaction, [
    { referenceId: id, symbol, from: 'held', to: 'available', quantity: quantity + feeQuantity },
  ]);
  await saveWithdrawalActivity(transaction, { ...withdrawal, feeValue: 0n }, null);
}
