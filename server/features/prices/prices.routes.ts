import type { priceRoutes } from '@common/api/prices.api';
import type { Feature } from '@server/feature';
import { enqueueRestingOrders } from '@server/features/trading/resting-orders';
import type { RouteHandlers } from '@server/http/route-handlers';

import { startFeedAdapter } from './feed/feed-adapter';
import { getCandleSeries, listPriceTicks, pruneCandles } from './prices.service';

const routes: RouteHandlers<typeof priceRoutes> = {
  'GET /prices': async (context) => ({ ticks: await listPriceTicks(context) }),
  'GET /prices/:symbol/candles': (context, { params, query }) =>
    getCandleSeries(context, params.symbol, query.range),
};

export const pricesFeature: Feature = {
  routes,
  runDueWork: pruneCandles,
  start: async (context) => startFeedAdapter(context, enqueueRestingOrders),
};
