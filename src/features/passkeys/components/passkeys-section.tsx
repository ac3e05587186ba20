import { useState, type ReactNode } from 'react';

import { Card, Divider } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { useApiQuery } from '@/hooks/use-api-query';

import { hasSyncedPasskey } from '../describe-passkeys';
import { AddPasskeySheet } from './add-passkey-sheet';
import { PasskeyRow } from './passkey-row';

export function PasskeysSection(): ReactNode {
  const query = useApiQuery('GET /passkeys', {});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionHeader title="Passkeys" />
      <QueryView query={query} skeleton={<SkeletonRows count={2} />} hasOfflineBadge={false}>
        {({ items }) => (
          <>
            <Card variant="list">
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} passkeys={items} />
              ))}
              <Divider />
              <ListRow
                title="Add a passkey"
                titleTone="accent"
                leading={<IconDisc name="add" />}
                onPress={() => setIsAdding(true)}
              />
            </Card>
            <SyncWarning isSynced={hasSyncedPasskey(items)} />
          </>
        )}
      </QueryView>
      <AddPasskeySheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

function SyncWarning({ isSynced }: { isSynced: boolean }): ReactNode {
  return (
    <Notice
      kind={isSynced ? 'info' : 'warning'}
      title={isSynced ? 'Keep at least one synced passkey' : 'Add a synced passkey'}
      message="If you lose your devices, a passkey synced by your password manager is the only way back to your money. Onefold can’t recover it for you."
    />
  );
}
