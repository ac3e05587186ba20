import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list-row';

export function InsightsLink(): ReactNode {
  return (
    <Card variant="list">
      <ListRow
        title="Insights"
        subtitle="Where your money goes"
        leading={<IconDisc name="insights" />}
        hasChevron
        onPress={() => router.navigate('/insights')}
      />
    </Card>
  );
}
