import type { assetRoutes } from '@common/api/assets.api';
import { parseUsd, serializeUsd } from '@common/money';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

const routes: RouteHandlers<typeof assetRoutes> = {
  'GET /assets': async ({ catalogue, settings }) => ({
    network: { ...catalogue.network, feeUsd: serializeUsd(parseUsd(settings.networkFeeUsd)) },
    assets: catalogue.assets,
  }),
};

export const assetsFeature: Feature = { routes };
