import { once } from 'node:events';

import type { AppBundler } from './app-bundler';
import { getDevStorage, prepareDevStorage } from './dev-storage';
import { startAutomaticReviewer } from './identity/automatic-reviewer';
import { startMarketSimulator } from './market/market-simulator';
import { APP_URL, SANDBOX_PORT, SERVER_PORT } from './ports';
import { startSandbox } from './sandbox/sandbox-server';
import { startBlockMiner } from './stack/block-miner';
import { startStack } from './stack/stack';

const BLOCK_INTERVAL_MS = 1000;

const READY_MESSAGE = `
Onefold is running. Ctrl-C stops it and keeps its data.

  App      ${APP_URL}   Sign in, then choose "Demo account"
  Sandbox  http://localhost:${SANDBOX_PORT}   deposits, card payments, identity checks, price feed
  API      http://localhost:${SERVER_PORT}/openapi.json
`;

/** npm and tsx each forward the terminal's signal, so the handlers stay installed to absorb the repeats. */
async function waitForStopSignal(): Promise<void> {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => controller.abort());
  await once(controller.signal, 'abort');
}

/** Runs the server and its stand-ins until a stop signal, which also stops `bundler`. */
export async function runDevelopmentStack(bundler: AppBundler): Promise<void> {
  const storage = getDevStorage();
  await prepareDevStorage(storage);

  console.log('Starting the local chain and the server...');
  const stopSignal = waitForStopSignal();
  const stack = await startStack({
    storage,
    environment: { APP_ORIGIN: APP_URL, PORT: String(SERVER_PORT), CHAIN_POLL_INTERVAL_MS: '300' },
  });
  const miner = startBlockMiner(stack.chain, BLOCK_INTERVAL_MS);
  const simulator = startMarketSimulator(stack);
  const reviewer = startAutomaticReviewer(stack);
  const sandbox = await startSandbox(stack, reviewer);

  console.log('Bundling the app...');
  await Promise.race([
    bundler.waitUntilBundled().then(() => console.log(READY_MESSAGE)),
    stopSignal,
  ]);
  await stopSignal;
  console.log('Stopping...');
  for (const part of [bundler, sandbox, reviewer, simulator, miner, stack]) await part.stop();
}
