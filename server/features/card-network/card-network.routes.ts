import type { cardNetworkRoutes } from '@common/api/card-network.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

import { answerNetworkMessage } from './card-network.service';
import { releaseLapsedHolds } from './holds.service';
import { verifyNetworkSignature } from './network-signature';

const routes: RouteHandlers<typeof cardNetworkRoutes> = {
  'POST /card-network/messages': (context, { body }) => answerNetworkMessage(context, body),
};

export const cardNetworkFeature: Feature = {
  routes,
  authenticators: {
    async cardNetwork({ settings }, credentials) {
      verifyNetworkSignature(settings.cardNetworkSecret, credentials);
      return {};
    },
  },
  runDueWork: releaseLapsedHolds,
};
