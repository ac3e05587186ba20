import type { insightsRoutes } from '@common/api/insights.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

import { getInsights } from './insights.service';

const routes: RouteHandlers<typeof insightsRoutes> = {
  'GET /insights': (context, { userId, query }) => getInsights(context, userId, query.range),
};

export const insightsFeature: Feature = { routes };
