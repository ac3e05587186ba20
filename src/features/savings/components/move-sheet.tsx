import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/request-errors';
import { AmountField } from '@/components/amount-field';
import { BottomSheet } from '@/components/bottom-sheet';
import { ConfirmBar } from '@/components/confirm-bar';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toast';
import { formatUsd, getSign } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useMoneyFlow } from '@/hooks/use-money-flow';
import type { ActivityOfKind } from '@common/api/activity-item';
import type { Savings } from '@common/api/savings.api';
import { USD_DECIMALS } from '@common/money';
import { createTypedAmountSchema, parseTypedAmount } from '@common/typed-amount';

export type MoveDirection = ActivityOfKind<'savingsMove'>['direction'];

type MoveSheetProps = { direction: MoveDirection; savings: Savings; onClose(): void };

const MOVE_LABELS = {
  in: { title: 'Move in', source: 'Spendable', destination: 'Savings' },
  out: { title: 'Withdraw', source: 'Savings', destination: 'Spendable' },
};

const moveFormSchema = z.object({ amountUsd: createTypedAmountSchema(USD_DECIMALS) });

export function MoveSheet({ direction, savings, onClose }: MoveSheetProps): ReactNode {
  const { title, source, destination } = MOVE_LABELS[direction];
  const { maskText } = useAmountMask();
  const flow = useMoneyFlow(`POST /savings/${direction}`, (amountUsd: string) => ({
    body: { amountUsd },
  }));
  const { unconfirmed } = flow;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moveFormSchema),
    defaultValues: { amountUsd: unconfirmed?.draft ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'amountUsd' });
  const { amount } = parseTypedAmount(field.value, USD_DECIMALS);
  const isRetry = unconfirmed !== undefined && unconfirmed.draft === amount;
  const error = isRetry ? unconfirmed.error : flow.error;
  const availableUsd = direction === 'in' ? savings.spendableUsd : savings.balanceUsd;
  // Only the server checks the balance: after a lost response, ours may already include this move.
  const balanceError = hasErrorCode(error, 'insufficient') ? error : undefined;

  const submitMove = handleSubmit(async ({ amountUsd }) => {
    const move = await flow.submit(amountUsd);
    if (!move) return;
    onClose();
    showToast(`${maskText(formatUsd(move.amountUsd))} moved to ${destination}`);
  });

  function changeAmount(text: string): void {
    flow.clearError();
    field.onChange(text);
  }

  const hasMax = !flow.isPending && getSign(availableUsd) > 0;
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isLocked={flow.isPending}
      hasUnsavedInput={field.value !== '' && !isRetry}
      footer={
        <ConfirmBar
          label={isRetry ? 'Try again' : `Move to ${destination}`}
          onPress={submitMove}
          isPending={flow.isPending}
          error={balanceError ? undefined : error}
        />
      }
    >
      <AmountField
        label="Amount"
        unit="USD"
        autoFocus
        readOnly={flow.isPending}
        value={field.value}
        onChangeText={changeAmount}
        onSubmitEditing={() => submitMove()}
        onMax={hasMax ? () => changeAmount(availableUsd) : undefined}
        hint={`${maskText(formatUsd(availableUsd))} in ${source}`}
        error={fieldState.error?.message ?? balanceError?.message}
      />
      {unconfirmed && !isRetry && (
        <Notice
          kind="warning"
          message={`Your move of ${formatUsd(unconfirmed.draft)} may have gone through. Check your balance before you move a different amount.`}
        />
      )}
    </BottomSheet>
  );
}
