import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { copyText } from '@/components/copy-text';
import { Icon } from '@/components/icon';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import type { Profile } from '@common/api/accounts.api';

import { EmailRow } from './email-row';

const IDENTITY_STATUSES = {
  none: { icon: 'identity', tone: 'accent', label: 'Not verified yet' },
  pending: { icon: 'clock', tone: 'pending', label: 'Being checked' },
  approved: { icon: 'verified', tone: 'gain', label: 'Verified' },
  rejected: { icon: 'error', tone: 'danger', label: 'Not accepted. See why and try again' },
} as const;

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { kycStatus, email, timeZone, wallet } = profile;
  const identity = IDENTITY_STATUSES[kycStatus];
  return (
    <Card variant="list">
      <ListRow
        title="Identity"
        subtitle={identity.label}
        leading={<IconDisc name={identity.icon} tone={identity.tone} />}
        hasChevron
        onPress={() => router.navigate('/verify')}
      />
      <EmailRow email={email} />
      <ListRow
        title="Time zone"
        subtitle={timeZone.replaceAll('_', ' ')}
        leading={<IconDisc name="globe" />}
      />
      <ListRow
        title="Account address"
        subtitle={wallet.address}
        accessibilityLabel={`Copy account address ${wallet.address}`}
        leading={<IconDisc name="wallet" />}
        trailing={<Icon name="copy" tone="quiet" size={20} />}
        onPress={() => copyText('Address', wallet.address)}
      />
    </Card>
  );
}
