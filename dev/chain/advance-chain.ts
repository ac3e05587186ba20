import { collectChainHandlers } from '@server/chain/chain-feature';
import { runChainStep, type StepResult } from '@server/chain/chain-step';
import type { ServerContext } from '@server/context';
import { features } from '@server/features/feature-list';

import type { LocalChain } from './local-chain';

/** Runs one step of the server's chain work, then mines the blocks that its open work waits for. */
export async function advanceChain(context: ServerContext, chain: LocalChain): Promise<StepResult> {
  const result = await runChainStep(context, collectChainHandlers(features));
  if (!result.isIdle) await chain.mineBlocks(chain.catalogue.network.requiredConfirmations);
  return result;
}
