import { createPublicClient, http } from 'viem';
import { z } from 'zod';

import { bytes32Schema } from '@common/api/fields';
import { readDraftCatalogue } from '@server/catalogue';
import { computeDeskAddress } from '@server/chain/accounts/account-address';
import { verifyDraftCatalogue } from '@server/chain/catalogue-check';
import { getLoggableMessage } from '@server/logger';

import { deployFactory } from './deploy-factory';

const environmentSchema = z.object({
  CHAIN_RPC_URL: z.url({ protocol: /^https?$/ }),
  OPERATOR_PRIVATE_KEY: bytes32Schema,
  CATALOGUE_PATH: z.string(),
});

try {
  const environment = environmentSchema.parse(process.env);
  const catalogue = await readDraftCatalogue(environment.CATALOGUE_PATH);
  const client = createPublicClient({
    transport: http(environment.CHAIN_RPC_URL),
    ccipRead: false,
  });
  await verifyDraftCatalogue(client, catalogue);
  const contracts = await deployFactory({
    rpcUrl: environment.CHAIN_RPC_URL,
    operatorPrivateKey: environment.OPERATOR_PRIVATE_KEY,
    assets: catalogue.assets,
  });
  console.log(JSON.stringify({ contracts }, null, 2));
  console.error(`Send the desk's inventory to ${computeDeskAddress({ contracts })}.`);
} catch (error) {
  const reason = error instanceof z.ZodError ? z.prettifyError(error) : getLoggableMessage(error);
  console.error(`Cannot deploy the contracts.\n${reason}`);
  process.exitCode = 1;
}
