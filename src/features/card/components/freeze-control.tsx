import { useState, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ErrorNotice, Notice } from '@/components/notice';
import { SwitchRow } from '@/components/switch-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsOffline } from '@/state/connection-store';
import type { IssuedCard } from '@common/api/card.api';

import { useCardChange } from '../use-card-change';

function describeFreeze(isFrozen: boolean, isPending: boolean): string {
  if (isPending) return isFrozen ? 'Unfreezing…' : 'Freezing…';
  return isFrozen ? 'Unfreeze with your passkey' : 'Stops new purchases at once';
}

export function FreezeControl({ card }: { card: IssuedCard }): ReactNode {
  const flow = useCardChange();
  const isOffline = useIsOffline();
  const { formatDateTime } = useDateFormatter();
  const [wasFrozen, setWasFrozen] = useState(card.frozenByUser);

  // After a change of state, a reused idempotency key would replay its response and apply nothing.
  if (wasFrozen !== card.frozenByUser) {
    setWasFrozen(card.frozenByUser);
    flow.reset();
  }

  function setFrozen(isFrozen: boolean): void {
    void flow.submit(
      isFrozen
        ? { body: { change: 'freeze' } }
        : { body: { change: 'unfreeze' }, action: { type: 'Approve', operation: 'unfreezeCard' } },
    );
  }

  return (
    <>
      {card.exitNoticeExpiresAt !== null && (
        <Notice
          kind="warning"
          icon="freeze"
          title={`Frozen until ${formatDateTime(card.exitNoticeExpiresAt)}`}
          message="Your passkey was used on your account outside the Onefold app. The card can’t pay while that request is open."
        />
      )}
      {isOffline && (
        <Notice
          kind="warning"
          icon="offline"
          message="You’re offline. Reconnect to freeze or unfreeze your card, or to see its details."
        />
      )}
      <Card variant="list">
        <SwitchRow
          title="Freeze card"
          subtitle={describeFreeze(card.frozenByUser, flow.isPending)}
          leading={<IconDisc name="freeze" />}
          value={card.frozenByUser}
          isDisabled={isOffline || flow.isPending}
          onChange={setFrozen}
        />
      </Card>
      <ErrorNotice error={flow.error} />
    </>
  );
}
