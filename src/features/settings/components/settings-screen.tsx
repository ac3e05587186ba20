import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { NotificationsSwitch } from '@/features/notifications/components/notifications-switch';
import { PasskeysSection } from '@/features/passkeys/components/passkeys-section';
import { useApiQuery } from '@/hooks/use-api-query';

import { AccountCard } from './account-card';
import { ProfileCard } from './profile-card';

export function SettingsScreen(): ReactNode {
  const profileQuery = useApiQuery('GET /me', {});
  return (
    <Screen isRefreshable header={<StackHeader title="Settings" />}>
      <SectionHeader title="Profile" />
      <QueryView query={profileQuery} skeleton={<SkeletonRows count={4} />}>
        {(profile) => <ProfileCard profile={profile} />}
      </QueryView>

      <PasskeysSection />

      <SectionHeader title="Preferences" />
      <Card variant="list">
        <NotificationsSwitch />
        <ListRow
          title="Display currency"
          subtitle="US dollars (USD) only"
          leading={<IconDisc name="cash" />}
        />
      </Card>

      <SectionHeader title="Account" />
      <AccountCard isDeletionScheduled={Boolean(profileQuery.data?.deletionRequestedAt)} />
    </Screen>
  );
}
