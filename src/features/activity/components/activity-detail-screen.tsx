import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/request-errors';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { Skeleton } from '@/components/skeleton';
import { RADII } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api-query';
import { useIsOffline } from '@/state/connection-store';
import type { Activity } from '@common/api/activity-item';

import { ActivityFieldsCard } from './activity-fields-card';
import { ActivitySummary, ActivitySummarySkeleton } from './activity-summary';
import { CancelOrderBar } from './cancel-order-bar';
import { RelatedActivity } from './related-activity';

const KIND_TITLES: Record<Activity['kind'], string> = {
  trade: 'Order',
  purchase: 'Card purchase',
  refund: 'Card refund',
  deposit: 'Top-up',
  withdrawal: 'Withdrawal',
  savingsMove: 'Savings move',
  cashback: 'Card reward',
  interest: 'Interest',
};

function ActivityNotFound(): ReactNode {
  return (
    <Screen header={<StackHeader title="Activity" />}>
      <EmptyState
        icon="search"
        title="We couldn’t find this item"
        message="The link is mistyped, or belongs to another account."
        action={{ label: 'See all activity', onPress: () => router.replace('/activity') }}
      />
    </Screen>
  );
}

export function ActivityDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /activity/:id', { params: { id } });
  const isOffline = useIsOffline();
  const { data, dataUpdatedAt, error } = query;
  if (hasErrorCode(error, 'not_found', 'invalid')) return <ActivityNotFound />;

  const skeleton = (
    <>
      <ActivitySummarySkeleton />
      <Skeleton height={240} radius={RADII.card} />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={data ? KIND_TITLES[data.kind] : 'Activity'} />}
      footer={data?.kind === 'trade' && data.resting && <CancelOrderBar order={data} />}
      isRefreshable
    >
      <QueryView query={query} skeleton={skeleton}>
        {(activity) => (
          <>
            {isOffline && dataUpdatedAt === 0 && (
              <Notice
                kind="warning"
                icon="offline"
                message="You’re offline, so this may be out of date."
              />
            )}
            <ActivitySummary activity={activity} />
            <ActivityFieldsCard activity={activity} />
            <RelatedActivity activity={activity} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
