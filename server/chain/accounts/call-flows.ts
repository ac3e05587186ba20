import { isAddressEqual, type Address } from 'viem';

import { CASH_SYMBOL, convertCentsToCash, type Quantity } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';

import type { AccountCall, ActionCall } from './account-calls';

type Flow = { token: Address; quantity: Quantity };

type CallFlows = { inflow?: Flow; outflow?: Flow };

function getActionFlows({ action, buyAmount }: ActionCall, cashToken: Address): CallFlows {
  if (action.type === 'Withdraw') {
    return { outflow: { token: action.token, quantity: action.amount + action.fee } };
  }
  if (action.type !== 'Swap') return {};

  const { sellToken, buyToken, sellAmount, minBuyAmount, fee } = action;
  const isBuy = isAddressEqual(sellToken, cashToken);
  return {
    inflow: { token: buyToken, quantity: (buyAmount ?? minBuyAmount) - (isBuy ? 0n : fee) },
    outflow: { token: sellToken, quantity: sellAmount + (isBuy ? fee : 0n) },
  };
}

/** Returns what enters and leaves the account if `call` succeeds. */
export function getCallFlows(catalogue: Catalogue, call: AccountCall): CallFlows {
  const cashToken = getAsset(catalogue, CASH_SYMBOL).tokenAddress;
  switch (call.kind) {
    case 'action':
      return getActionFlows(call, cashToken);
    case 'revokeNonce':
      return {};
    case 'collectCash':
      return { outflow: { token: cashToken, quantity: call.quantity } };
    case 'payCash':
      return { inflow: { token: cashToken, quantity: call.quantity } };
    case 'autoSell':
      return {
        inflow: { token: cashToken, quantity: convertCentsToCash(call.proceeds) },
        outflow: { token: call.token, quantity: call.quantity },
      };
  }
}

export function getFlowQuantity(flow: Flow | undefined, token: Address): Quantity {
  return flow && isAddressEqual(flow.token, token) ? flow.quantity : 0n;
}
