import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { Skeleton } from '@/components/skeleton';
import { RADII } from '@/constants/theme';
import { cacheActivity } from '@/features/activity/activity-cache';
import { combineQueries } from '@/hooks/combine-queries';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Activity } from '@common/api/activity-item';

import { WithdrawForm } from './withdraw-form';

function WithdrawSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={72} radius={RADII.control} />
      <Skeleton height={108} radius={RADII.control} />
      <Skeleton height={144} radius={RADII.control} />
      <Skeleton height={90} radius={RADII.card} />
    </>
  );
}

export function WithdrawScreen(): ReactNode {
  const [sentId, setSentId] = useState<string>();
  const query = combineQueries({
    catalogue: useApiQuery('GET /assets', {}),
    balances: useApiQuery('GET /balances', {}),
    profile: useApiQuery('GET /me', {}),
  });
  const header = <StackHeader title="Withdraw" />;

  function showResult(activity: Activity): void {
    cacheActivity(activity);
    setSentId(activity.id);
  }

  // The form unmounts first, so that its `LeaveGuard` does not block the navigation.
  if (sentId) return <Redirect href={`/activity/${sentId}`} />;
  if (query.data) return <WithdrawForm {...query.data} header={header} onSent={showResult} />;
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<WithdrawSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
