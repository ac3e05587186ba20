import type { z } from 'zod';

import { accountRoutes } from './accounts.api';
import { activityRoutes } from './activity.api';
import { adminRoutes } from './admin.api';
import { assetRoutes } from './assets.api';
import { cardNetworkRoutes } from './card-network.api';
import { cardRoutes } from './card.api';
import { dashboardRoutes } from './dashboard.api';
import { deletionRoutes } from './deletion.api';
import { healthRoutes } from './health.api';
import { identityRoutes } from './identity.api';
import { insightsRoutes } from './insights.api';
import { passkeyRoutes } from './passkeys.api';
import { priceRoutes } from './prices.api';
import { savingsRoutes } from './savings.api';
import { tradingRoutes } from './trading.api';
import { withdrawalRoutes } from './withdrawals.api';

/** Each key holds its method and path, so a client imports this module's types and none of its code. */
export const routeTable = {
  ...accountRoutes,
  ...activityRoutes,
  ...adminRoutes,
  ...assetRoutes,
  ...cardNetworkRoutes,
  ...cardRoutes,
  ...dashboardRoutes,
  ...deletionRoutes,
  ...healthRoutes,
  ...identityRoutes,
  ...insightsRoutes,
  ...passkeyRoutes,
  ...priceRoutes,
  ...savingsRoutes,
  ...tradingRoutes,
  ...withdrawalRoutes,
};

export type RouteTable = typeof routeTable;
export type RouteKey = keyof RouteTable;

type InputPart<Key extends RouteKey> = keyof RouteTable[Key] & ('params' | 'query' | 'body');

/** The params, query and body that a client sends. */
export type RouteInput<Key extends RouteKey> = {
  [Part in InputPart<Key>]: z.input<RouteTable[Key][Part]>;
};

/** The params, query and body after validation. */
export type ParsedRouteInput<Key extends RouteKey> = {
  [Part in InputPart<Key>]: z.output<RouteTable[Key][Part]>;
};

export type RouteResponse<Key extends RouteKey> = z.output<RouteTable[Key]['response']>;
