import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { ErrorNotice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Activity } from '@common/api/activity-item';

import { ActivityRow } from './activity-row';

type RelatedRowsProps = { title: string; activities: Activity[]; error: unknown };

function RelatedRows({ title, activities, error }: RelatedRowsProps): ReactNode {
  if (activities.length === 0 && !error) return null;
  return (
    <>
      <SectionHeader title={title} />
      {activities.length === 0 ? (
        <ErrorNotice error={error} />
      ) : (
        <Card variant="list">
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} showsDate />
          ))}
        </Card>
      )}
    </>
  );
}

function OriginalPurchase({ id }: { id: string }): ReactNode {
  const { data, error } = useApiQuery('GET /activity/:id', { params: { id } });
  return <RelatedRows title="Original purchase" activities={data ? [data] : []} error={error} />;
}

function CashbackAndRefunds({ purchaseId }: { purchaseId: string }): ReactNode {
  const { data, error } = useApiQuery('GET /activity', { query: { purchaseId } });
  return <RelatedRows title="From this purchase" activities={data?.items ?? []} error={error} />;
}

/** Links a purchase to its cashback and refunds, and each of those back to the purchase. */
export function RelatedActivity({ activity }: { activity: Activity }): ReactNode {
  if (activity.kind === 'purchase' && activity.status === 'settled') {
    return <CashbackAndRefunds purchaseId={activity.id} />;
  }
  if ('purchaseId' in activity && activity.purchaseId) {
    return <OriginalPurchase id={activity.purchaseId} />;
  }
  return null;
}
