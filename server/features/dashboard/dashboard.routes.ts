import type { dashboardRoutes } from '@common/api/dashboard.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { rebuildSnapshots } from '@server/ledger/rebuild-snapshots';
import { withUserLock } from '@server/ledger/user-lock';

import { getCurrentBalances, getDashboard } from './dashboard.service';

const routes: RouteHandlers<typeof dashboardRoutes> = {
  'GET /balances': (context, { userId }) => getCurrentBalances(context, userId),
  'GET /dashboard': (context, { userId, query }) => getDashboard(context, userId, query.range),
};

export const dashboardFeature: Feature = {
  routes,
  jobs: {
    // An operator enqueues this job by hand: see docs/operating.md.
    rebuildSnapshots: (context, { userId }: { userId: string }) =>
      withUserLock(context, userId, rebuildSnapshots),
  },
};
