import { z } from 'zod';

import { addressSchema, decimalSchema, symbolSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const assetKindSchema = z.enum(['crypto', 'stock', 'gold', 'commodity']);

export const assetSchema = z.object({
  symbol: symbolSchema,
  name: z.string().min(1),
  /** The on-chain token's name where it differs from `name`, such as Wrapped Bitcoin. */
  tokenName: z.string().min(1).optional(),
  kind: assetKindSchema,
  decimals: z.int().min(0).max(18),
  /** `NATIVE_TOKEN_ADDRESS` for the network's native coin. */
  tokenAddress: addressSchema,
  depositEnabled: z.boolean(),
  tradable: z.boolean(),
  /** The AggregatorV3 feed that bounds auto-sell. An asset without one cannot be auto-sold. */
  priceFeedAddress: addressSchema.optional(),
});

export const networkSchema = z.object({
  name: z.string().min(1),
  chainId: z.int().positive(),
  requiredConfirmations: z.int().positive(),
});

export const assetRoutes = {
  'GET /assets': {
    summary: 'List the supported assets and their network',
    access: 'user',
    response: z.object({
      network: networkSchema.extend({ feeUsd: decimalSchema }),
      assets: z.array(assetSchema),
    }),
  },
} as const satisfies RouteDefinitions;

export type AssetKind = z.infer<typeof assetKindSchema>;
export type Asset = z.infer<typeof assetSchema>;
export type Network = z.infer<typeof networkSchema>;
