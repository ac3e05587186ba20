import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { assetSchema } from '@common/api/assets.api';
import { bytes32Schema } from '@common/api/fields';
import { computeDeskAddress } from '@server/chain/accounts/account-address';
import { getLoggableMessage } from '@server/logger';

import { deployFactory } from './deploy-factory';

const environmentSchema = z.object({
  CHAIN_RPC_URL: z.url({ protocol: /^https?$/ }),
  OPERATOR_PRIVATE_KEY: bytes32Schema,
  CATALOGUE_PATH: z.string(),
});

// The catalogue has no `contracts` block until this script prints one.
const draftCatalogueSchema = z.object({ assets: z.array(assetSchema) });

try {
  const environment = environmentSchema.parse(process.env);
  const { assets } = draftCatalogueSchema.parse(
    JSON.parse(readFileSync(environment.CATALOGUE_PATH, 'utf8')),
  );
  const contracts = await deployFactory({
    rpcUrl: environment.CHAIN_RPC_URL,
    operatorPrivateKey: environment.OPERATOR_PRIVATE_KEY,
    assets,
  });
  console.log(JSON.stringify({ contracts }, null, 2));
  console.error(`Send the desk's inventory to ${computeDeskAddress({ contracts })}.`);
} catch (error) {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : getLoggableMessage(error);
  console.error(`Cannot deploy the contracts.\n${reason}`);
  process.exitCode = 1;
}
