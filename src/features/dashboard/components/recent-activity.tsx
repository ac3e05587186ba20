import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { ActivityRow } from '@/features/activity/components/activity-row';
import type { Activity } from '@common/api/activity-item';

export function RecentActivity({ activities }: { activities: Activity[] }): ReactNode {
  if (activities.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent activity"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all activity',
          onPress: () => router.navigate('/activity'),
        }}
      />
      <Card variant="list">
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} showsDate />
        ))}
      </Card>
    </>
  );
}
