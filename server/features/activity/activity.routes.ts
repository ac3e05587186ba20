import type { activityRoutes } from '@common/api/activity.api';
import { ApiError } from '@common/api/api-error';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { findActivity } from '@server/ledger/activity.repository';

import { listActivity, listTransfers } from './activity-list.repository';

const routes: RouteHandlers<typeof activityRoutes> = {
  'GET /activity': ({ database }, { userId, query }) => listActivity(database, userId, query),
  'GET /activity/:id': async ({ database }, { userId, params }) => {
    const activity = await findActivity(database, userId, params.id);
    if (!activity) throw new ApiError('not_found', 'This activity could not be found.');
    return activity;
  },
  'GET /transfers': ({ database }, { userId, query }) => listTransfers(database, userId, query),
};

export const activityFeature: Feature = { routes };
