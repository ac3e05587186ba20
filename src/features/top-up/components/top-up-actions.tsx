import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { ButtonRow } from '@/components/button-row';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAsyncTask } from '@/hooks/use-async-task';
import type { Profile } from '@common/api/accounts.api';
import type { Asset } from '@common/api/assets.api';

import { openWallet } from '../open-wallet';
import { buildPaymentLink } from '../payment-link';

type TopUpActionsProps = { asset: Asset; wallet: Profile['wallet'] };

// These are not toasts, because iOS presents this screen above the toast host.
const RESULT_NOTICES = {
  copied: { kind: 'success', message: 'Address copied' },
  copyFailed: { kind: 'warning', message: 'The address couldn’t be copied. Select it instead.' },
  noWallet: {
    kind: 'warning',
    message: 'No wallet app opened. Copy the address and paste it into your wallet instead.',
  },
} as const;

export function TopUpActions({ asset, wallet }: TopUpActionsProps): ReactNode {
  const [result, setResult] = useState<keyof typeof RESULT_NOTICES>();
  const notice = result && RESULT_NOTICES[result];
  useAnnouncement(notice?.message);

  const connection = useAsyncTask(async () => {
    const isOpened = await openWallet(buildPaymentLink(asset, wallet));
    setResult(isOpened ? undefined : 'noWallet');
  });

  async function copyAddress(): Promise<void> {
    const isCopied = await setStringAsync(wallet.address).catch(() => false);
    setResult(isCopied ? 'copied' : 'copyFailed');
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      <ButtonRow
        buttons={[
          {
            label: 'Connect wallet',
            variant: 'secondary',
            isDisabled: connection.isPending,
            onPress: connection.submit,
          },
          { label: 'Copy address', onPress: copyAddress },
        ]}
      />
    </>
  );
}
