import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';

/** `erasureDate` is formatted for display. */
type DeletionEffectsProps = { erasureDate: string; isScheduled: boolean };

export function DeletionEffects({ erasureDate, isScheduled }: DeletionEffectsProps): ReactNode {
  return (
    <Card variant="list">
      {!isScheduled && (
        <ListRow
          title="Right away"
          subtitle="Your card is closed, and you’re signed out on every device."
          leading={<IconDisc name="card" />}
        />
      )}
      <ListRow
        title={`On ${erasureDate}`}
        subtitle="Your details, photos, history and passkeys are erased for good. We have to keep records until then."
        leading={<IconDisc name="calendar" />}
      />
      <ListRow
        title="New money stops it"
        subtitle="If money arrives before that date, nothing is erased, and you can sign in to use it."
        leading={<IconDisc name="deposit" />}
      />
    </Card>
  );
}
