import { createChainFeature } from '@server/chain/chain-feature';
import type { Feature } from '@server/feature';

import { accountsFeature } from './accounts/accounts.routes';
import { activityFeature } from './activity/activity.routes';
import { adminFeature } from './admin/admin.routes';
import { assetsFeature } from './assets/assets.routes';
import { cardNetworkFeature } from './card-network/card-network.routes';
import { cardFeature } from './card/card.routes';
import { dashboardFeature } from './dashboard/dashboard.routes';
import { deletionFeature } from './deletion/deletion.routes';
import { healthFeature } from './health/health.routes';
import { identityFeature } from './identity/identity.routes';
import { insightsFeature } from './insights/insights.routes';
import { passkeysFeature } from './passkeys/passkeys.routes';
import { pricesFeature } from './prices/prices.routes';
import { savingsFeature } from './savings/savings.routes';
import { streamFeature } from './stream/stream.routes';
import { tradingFeature } from './trading/trading.routes';
import { transfersFeature } from './transfers/transfers.routes';

const productFeatures: Feature[] = [
  accountsFeature,
  activityFeature,
  adminFeature,
  assetsFeature,
  cardNetworkFeature,
  cardFeature,
  dashboardFeature,
  deletionFeature,
  healthFeature,
  identityFeature,
  insightsFeature,
  passkeysFeature,
  pricesFeature,
  savingsFeature,
  streamFeature,
  tradingFeature,
  transfersFeature,
];

export const features: Feature[] = [...productFeatures, createChainFeature(productFeatures)];
