import { subMinutes } from 'date-fns/subMinutes';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { getActivityStatus } from '@/features/activity/activity-status';
import { ActivityRow } from '@/features/activity/components/activity-row';
import { useApiQuery } from '@/hooks/use-api-query';
import { getServerTime } from '@/state/server-time';

const MAX_ROW_COUNT = 3;
const RECENT_MINUTES = 5;

/** Lists the pending top-ups, and the newest if it just arrived. More rows would hide the address. */
export function RecentTopUps(): ReactNode {
  const [cutoff] = useState(() => subMinutes(getServerTime(), RECENT_MINUTES).toISOString());
  const { data } = useApiQuery('GET /activity', {
    query: { filter: 'deposits', limit: MAX_ROW_COUNT },
  });
  const deposits = data?.items.filter(
    (deposit, index) =>
      getActivityStatus(deposit).state === 'pending' || (index === 0 && deposit.at >= cutoff),
  );
  if (!deposits?.length) return null;
  return (
    <Card variant="list">
      {deposits.map((deposit) => (
        <ActivityRow key={deposit.id} activity={deposit} />
      ))}
    </Card>
  );
}
