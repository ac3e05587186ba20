import { startStandIns, type StandIns } from '@dev/stack/stand-ins';
import type { ServerContext } from '@server/context';
import { connectDatabase } from '@server/database/client';
import { createLogger } from '@server/logger';
import { parseSettings } from '@server/settings';

import { createChainDriver, type ChainDriver } from './chain-driver';
import { startNodeProxy, type NodeProxy } from './node-proxy';
import { BASE_PRICES } from './prices';
import { startServerCluster, type ServerCluster } from './server-cluster';

/** Two server processes on one scratch database, and everything that they connect to. */
export type Deployment = {
  cluster: ServerCluster;
  proxy: NodeProxy;
  chain: ChainDriver;
  feed: StandIns['feed'];
  /** The soak's own access to the database and the node. */
  context: ServerContext;
};

const SOAK_ENVIRONMENT = {
  APP_ORIGIN: 'http://localhost:8081',
  LOG_LEVEL: 'warn',
  DATABASE_POOL_SIZE: '8',
  CHAIN_POLL_INTERVAL_MS: '200',
  RATE_LIMIT_PER_MINUTE: '1000000',
  // pg reads this. It tells the servers' connections from the soak's own.
  PGAPPNAME: 'onefold-server',
};

const AUDIT_POOL_SIZE = 3;

function createContext({ environment, chain }: StandIns): ServerContext {
  const settings = parseSettings({ ...environment, ...SOAK_ENVIRONMENT });
  const logger = createLogger('silent');
  const database = connectDatabase(settings.databaseUrl, AUDIT_POOL_SIZE, logger);
  return {
    settings,
    logger,
    database,
    catalogue: chain.catalogue,
    clock: { now: () => new Date() },
  };
}

/** Starts a deployment, runs `work` against it, and deletes it. */
export async function withDeployment<Result>(
  onLogLine: (line: string) => void,
  work: (deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  const standIns = await startStandIns();
  const context = createContext(standIns);
  const chain = createChainDriver(standIns.chain, context.database);
  const proxy = await startNodeProxy(standIns.chain.rpcUrl);
  try {
    await standIns.chain.setOraclePrices(BASE_PRICES);
    const cluster = await startServerCluster(
      (index) => ({
        ...standIns.environment,
        ...SOAK_ENVIRONMENT,
        CHAIN_RPC_URL: proxy.getUrl(index),
      }),
      onLogLine,
    );
    return await work({ cluster, proxy, chain, feed: standIns.feed, context }).finally(
      cluster.stop,
    );
  } finally {
    await proxy.stop();
    await context.database.$client.end();
    await standIns.stop();
  }
}
