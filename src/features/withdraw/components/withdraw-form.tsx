import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AmountField } from '@/components/amount-field';
import { AssetPicker, getSelectedAsset } from '@/components/asset-picker';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { LeaveGuard } from '@/components/leave-guard';
import { Notice } from '@/components/notice';
import { OfflineBadge } from '@/components/offline-badge';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useIsOffline } from '@/state/connection-store';
import { createRecipientSchema } from '@common/addresses';
import type { Profile } from '@common/api/accounts.api';
import type { Activity } from '@common/api/activity-item';
import type { Balances } from '@common/api/dashboard.api';
import type { RouteResponse } from '@common/api/route-table';

import { useWithdrawal } from '../use-withdrawal';
import { useWithdrawalForm } from '../use-withdrawal-form';
import {
  findFunds,
  formatAvailable,
  getMaxAmountText,
  sortFundedFirst,
} from '../withdrawal-amounts';
import { ReviewBar } from './review-bar';
import { ReviewSheet } from './review-sheet';

type WithdrawFormProps = {
  header: ReactNode;
  catalogue: RouteResponse<'GET /assets'>;
  balances: Balances;
  profile: Profile;
  onSent(activity: Activity): void;
};

export function WithdrawForm({
  header,
  catalogue: { network, assets },
  balances,
  profile,
  onSent,
}: WithdrawFormProps): ReactNode {
  const asset = getSelectedAsset(assets, useLocalSearchParams().symbol);
  const funds = findFunds(asset, balances);
  const hasAnyFunds = assets.some((option) => findFunds(option, balances));
  const isOffline = useIsOffline();
  const { isHidden } = useAmountMask();
  const recipientRules = { networkName: network.name, ownAddress: profile.wallet.address, assets };
  const withdrawal = useWithdrawal(onSent);
  const { quoteTask, review } = withdrawal;
  const form = useWithdrawalForm(asset, createRecipientSchema(recipientRules), quoteTask);

  function changeAsset(symbol: string): void {
    router.setParams({ symbol });
    quoteTask.clearError();
    if (form.isMax) form.amountProps.onChangeText('');
  }

  return (
    <Screen
      header={header}
      footer={<ReviewBar withdrawal={withdrawal} error={form.error} onPress={form.submitForm} />}
    >
      {isOffline && <OfflineBadge asOf={balances.asOf} />}
      {!hasAnyFunds && (
        <Notice title="Nothing to withdraw" message="Top up, or move money out of Savings first." />
      )}
      <AssetPicker
        assets={sortFundedFirst(assets, balances)}
        value={asset.symbol}
        onChange={changeAsset}
        getDetail={isHidden ? undefined : (option) => formatAvailable(option, balances)}
      />
      <TextField
        {...form.recipientProps}
        label="To address"
        placeholder="0x…"
        hint={`A wallet that accepts ${asset.tokenName ?? asset.symbol} on ${network.name}`}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <AmountField
        {...form.amountProps}
        label="Amount"
        unit={asset.symbol}
        hint={isHidden ? undefined : formatAvailable(asset, balances)}
        onMax={funds && (() => form.setMaxAmount(getMaxAmountText(asset, funds, network.feeUsd)))}
        onSubmitEditing={form.submitForm}
      />
      <Card variant="list">
        <DetailRow label="Network" value={network.name} />
        <DetailRow label="Network fee" value={formatUsd(network.feeUsd)} />
      </Card>
      {review && <ReviewSheet review={review} withdrawal={withdrawal} networkName={network.name} />}
      <LeaveGuard
        isActive={form.isDirty}
        title="Leave this withdrawal?"
        message="The address and amount that you entered won’t be saved."
      />
    </Screen>
  );
}
