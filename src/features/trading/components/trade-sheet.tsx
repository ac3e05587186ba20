import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AmountField } from '@/components/amount-field';
import { BottomSheet } from '@/components/bottom-sheet';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { cacheActivity } from '@/features/activity/activity-cache';
import { formatQuantity, formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { OrderSide } from '@common/api/activity-item';
import type { Asset } from '@common/api/assets.api';
import type { Position } from '@common/api/trading.api';
import { MINIMUM_ORDER } from '@common/trade-action';

import { canAffordMinimumOrder, describeAmountRefusal, SIDE_LABELS } from '../quote-terms';
import type { OrderFlow } from '../use-order-flow';
import type { TradeUnit } from '../use-trade-form';
import { OrderControls } from './order-controls';
import { CostRows, PriceRows } from './quote-rows';
import { RestingTermsNotice } from './resting-terms-notice';

type TradeSheetProps = {
  asset: Asset;
  side: OrderSide;
  position: Position;
  flow: OrderFlow;
  disabledReason: string | undefined;
  onClose(): void;
};

export function TradeSheet({
  asset: { symbol, name, kind },
  side,
  position,
  flow,
  disabledReason,
  onClose,
}: TradeSheetProps): ReactNode {
  const { maskText } = useAmountMask();
  const { form, quote } = flow;
  const isBuy = side === 'buy';
  const amountRefusal = describeAmountRefusal(flow.quoteError, side, position);
  const hint = isBuy
    ? `${maskText(formatUsd(position.spendableUsd))} spendable`
    : `${maskText(formatQuantity(position.availableQuantity, symbol))} available`;

  function changeUnit(unit: TradeUnit): void {
    if (!flow.isLocked) form.changeUnit(unit);
  }

  function fillMaxAmount(): void {
    if (isBuy) form.fillAmount('amountUsd', position.maxBuyUsd);
    else form.fillAmount('qty', position.availableQuantity);
  }

  function openTopUp(): void {
    onClose();
    router.navigate('/top-up');
  }

  async function confirmOrder(): Promise<void> {
    if (!quote) return form.validateAmount();
    Keyboard.dismiss();
    const order = await flow.confirmQuote(quote);
    if (!order) return;
    onClose();
    form.resetForm();
    cacheActivity(order);
    router.push({ pathname: '/activity/[id]', params: { id: order.id } });
  }

  return (
    <BottomSheet
      title={`${SIDE_LABELS[side]} ${name}`}
      isLocked={flow.isPending}
      onClose={onClose}
      footer={
        // The fee and total are in the footer, so that the keyboard cannot hide them from Confirm.
        <>
          <CostRows feePct={position.feePct} side={side} quote={quote} />
          <OrderControls
            flow={flow}
            isAmountRefused={amountRefusal !== undefined}
            disabledReason={disabledReason}
            onConfirm={confirmOrder}
          />
        </>
      }
    >
      {/* First, so that its error stays above the keyboard on a small phone. */}
      <AmountField
        label="Amount"
        unit={form.unitLabel}
        value={form.text}
        hint={hint}
        error={form.error ?? amountRefusal}
        autoFocus
        readOnly={flow.isLocked}
        onChangeText={form.changeText}
        onMax={flow.isLocked ? undefined : fillMaxAmount}
      />
      <SegmentedControl
        label="Enter the amount in"
        options={[
          { value: 'amountUsd', label: 'USD' },
          { value: 'qty', label: symbol },
        ]}
        value={form.unit}
        onChange={changeUnit}
      />
      {isBuy && !flow.isLocked && !canAffordMinimumOrder(position) && (
        <Notice
          message={`The smallest order is ${formatUsd(MINIMUM_ORDER)}. Add money to buy ${name}.`}
          action={{ label: 'Top up', onPress: openTopUp }}
        />
      )}
      <RestingTermsNotice kind={kind} side={side} quote={quote} />
      <PriceRows symbol={symbol} side={side} quote={quote} />
    </BottomSheet>
  );
}
