import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api-query';

import { CaseAction, CaseStatus } from './case-status';
import { VerificationForm } from './verification-form';
import { VerifyHeader } from './verify-header';

export function VerifyScreen(): ReactNode {
  const query = useApiQuery('GET /kyc', {});
  const [retriedCaseId, setRetriedCaseId] = useState<string>();
  const latestCase = query.data?.latestCase;

  if (query.data && (!latestCase || latestCase.id === retriedCaseId)) {
    return <VerificationForm verification={query.data} />;
  }
  return (
    <Screen
      isRefreshable
      header={<VerifyHeader canPostpone={!latestCase || latestCase.status === 'rejected'} />}
      footer={
        latestCase && (
          <CaseAction status={latestCase.status} onRetry={() => setRetriedCaseId(latestCase.id)} />
        )
      }
    >
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => latestCase && <CaseStatus identityCase={latestCase} />}
      </QueryView>
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={SPACING.sm} />
      <Skeleton width={180} height={32} style={{ marginTop: SPACING.md }} />
      <Skeleton height={40} />
      {Array.from({ length: 3 }, (_, index) => (
        <Skeleton
          key={index}
          height={50}
          radius={RADII.control}
          style={{ marginTop: SPACING.xxl }}
        />
      ))}
    </>
  );
}
