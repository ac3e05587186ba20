import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Card, Divider } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { useSignOut } from '@/hooks/use-sign-out';

export function AccountCard({ isDeletionScheduled }: { isDeletionScheduled: boolean }): ReactNode {
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Card variant="list">
      <ListRow
        title="Withdraw"
        subtitle="Send to another wallet"
        leading={<IconDisc name="withdrawal" />}
        hasChevron
        onPress={() => router.navigate('/withdraw')}
      />
      <ListRow
        title={isDeletionScheduled ? 'Deletion is scheduled' : 'Request data deletion'}
        subtitle={isDeletionScheduled ? 'New money stops it' : 'Closes your account'}
        leading={<IconDisc name="delete" tone={isDeletionScheduled ? 'pending' : 'danger'} />}
        hasChevron
        onPress={() => router.navigate('/settings/deletion')}
      />
      <Divider />
      <ListRow
        title="Sign out"
        leading={<IconDisc name="signOut" />}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message="Your money stays in your account. You’ll need your passkey to sign in again."
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Card>
  );
}
