import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { SectionHeader } from '@/components/section-header';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { useApiQuery } from '@/hooks/use-api-query';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useServerTime } from '@/hooks/use-server-time';
import type { DeletionRequest, DeletionStatus } from '@common/api/deletion.api';

import { getErasureTime } from '../erasure-time';
import { BlockerList } from './blocker-list';
import { DeletionEffects } from './deletion-effects';
import { RequestDeletionBar } from './request-deletion-bar';

export function DeletionScreen(): ReactNode {
  const query = useApiQuery('GET /deletion', {});
  return (
    <Screen
      isRefreshable
      header={<StackHeader title="Data deletion" />}
      footer={query.data && <DeletionFooter deletion={query.data} />}
    >
      <QueryView query={query} skeleton={<DeletionSkeleton />}>
        {(deletion) => <DeletionContent deletion={deletion} />}
      </QueryView>
    </Screen>
  );
}

function useErasureDate(deletion: DeletionStatus): string {
  const now = useServerTime(millisecondsInMinute);
  return useDateFormatter().formatDate(getErasureTime(deletion, now));
}

function DeletionContent({ deletion }: { deletion: DeletionStatus }): ReactNode {
  const { request, blockers } = deletion;
  const erasureDate = useErasureDate(deletion);
  const isScheduled = request?.status === 'scheduled';
  return (
    <>
      {request && <RequestNotice request={request} />}
      {!isScheduled && <BlockerList blockers={blockers} />}
      <SectionHeader title="What will happen" />
      <DeletionEffects erasureDate={erasureDate} isScheduled={isScheduled} />
      <AppText variant="caption" tone="quiet">
        Past transfers stay on the public network, which nobody can erase. They show your account
        address, not your name.
      </AppText>
    </>
  );
}

function RequestNotice({ request }: { request: DeletionRequest }): ReactNode {
  const requestDate = useDateFormatter().formatDate(request.requestedAt);
  return request.status === 'scheduled' ? (
    <Notice
      kind="warning"
      title="Deletion is scheduled"
      message={`You asked for it on ${requestDate}.`}
    />
  ) : (
    <Notice
      title="Deletion was stopped"
      message={`Money moved after your request on ${requestDate}, so your account is open again.`}
    />
  );
}

function DeletionFooter({ deletion }: { deletion: DeletionStatus }): ReactNode {
  const erasureDate = useErasureDate(deletion);
  return deletion.request?.status === 'scheduled' ? (
    <Button label="Top up to keep my account" onPress={() => router.navigate('/top-up')} />
  ) : (
    <RequestDeletionBar erasureDate={erasureDate} isBlocked={deletion.blockers.length > 0} />
  );
}

function DeletionSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={140} height={22} />
      <SkeletonRows count={2} />
      <Skeleton width={140} height={22} />
      <SkeletonRows count={3} />
    </>
  );
}
