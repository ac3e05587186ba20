import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/request-errors';
import { AmountField } from '@/components/amount-field';
import { BottomSheet } from '@/components/bottom-sheet';
import { ConfirmBar } from '@/components/confirm-bar';
import { showToast } from '@/components/toast';
import { formatUsd, getSign } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import type { ActivityOfKind } from '@common/api/activity-item';
import type { Savings } from '@common/api/savings.api';
import { USD_DECIMALS } from '@common/money';
import { createTypedAmountSchema } from '@common/typed-amount';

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
  const flow = useConfirmFlow(`POST /savings/${direction}`);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moveFormSchema),
    defaultValues: { amountUsd: '' },
  });
  const { field, fieldState } = useController({ control, name: 'amountUsd' });
  const availableUsd = direction === 'in' ? savings.spendableUsd : savings.balanceUsd;
  // Only the server checks the balance: after a lost response, ours may already include this move.
  const balanceError = hasErrorCode(flow.error, 'insufficient') ? flow.error : undefined;

  const submitMove = handleSubmit(async (body) => {
    const move = await flow.submit({ body });
    if (!move) return;
    onClose();
    showToast(`${maskText(formatUsd(move.amountUsd))} moved to ${destination}`);
  });

  function changeAmount(text: string): void {
    flow.clearError();
    field.onChange(text);
  }

  // A retry is applied once only if its amount is the same.
  const isReadOnly = flow.isPending || flow.isUnconfirmed;
  const hasMax = !isReadOnly && getSign(availableUsd) > 0;
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isLocked={flow.isPending}
      footer={
        <ConfirmBar
          label={`Move to ${destination}`}
          onPress={submitMove}
          isPending={flow.isPending}
          error={balanceError ? undefined : flow.error}
        />
      }
    >
      <AmountField
        label="Amount"
        unit="USD"
        autoFocus
        readOnly={isReadOnly}
        value={field.value}
        onChangeText={changeAmount}
        onSubmitEditing={() => submitMove()}
        onMax={hasMax ? () => changeAmount(availableUsd) : undefined}
        hint={`${maskText(formatUsd(availableUsd))} in ${source}`}
        error={fieldState.error?.message ?? balanceError?.message}
      />
    </BottomSheet>
  );
}
