import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isChainConsistent } from '@dev/chain/chain-consistency';
import { startLocalChain, type LocalChain } from '@dev/chain/local-chain';
import { startFeedServer, type FeedServer } from '@dev/market/feed-server';
import type { StopFunction } from '@server/feature';

import {
  createDatabaseIfMissing,
  createScratchDatabase,
  dropDatabase,
  SetupError,
} from './databases';
import {
  DEV_CARD_NETWORK_SECRET,
  DEV_DATA_ENCRYPTION_KEY,
  DEV_STAFF_NAME,
  DEV_STAFF_TOKEN,
} from './dev-secrets';

/** Where the database and the chain's state live. */
export type Storage = { databaseUrl: string; directory: string };

export type StandIns = {
  chain: LocalChain;
  feed: FeedServer;
  /** Every required server setting except `APP_ORIGIN`: addresses and secrets only. */
  environment: Record<string, string>;
  stop: StopFunction;
};

export type StandInOptions = {
  /** The time of the chain's first block. Defaults to now. */
  startTime?: Date;
  /** Defaults to scratch storage that `stop` deletes. */
  storage?: Storage;
};

export async function createScratchStorage(): Promise<Storage> {
  return {
    databaseUrl: await createScratchDatabase(),
    directory: await mkdtemp(join(tmpdir(), 'onefold-')),
  };
}

export function createMismatchError(): SetupError {
  return new SetupError(
    'The local chain and the database no longer match: run `npm run dev:reset` to start afresh.',
  );
}

export async function deleteStorage({ databaseUrl, directory }: Storage): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(directory, { recursive: true, force: true });
}

/** Starts everything that a server connects to: a database, a local chain and a price feed. */
export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  const storage = options.storage ?? (await createScratchStorage());
  await createDatabaseIfMissing(storage.databaseUrl);
  await mkdir(storage.directory, { recursive: true });

  const chain = await startLocalChain({
    startTime: options.startTime,
    stateDirectory: options.storage?.directory,
  });
  if (options.storage && !(await isChainConsistent(storage.databaseUrl, chain))) {
    await chain.stop();
    throw createMismatchError();
  }
  const feed = await startFeedServer();
  const cataloguePath = join(storage.directory, 'catalogue.json');
  await writeFile(cataloguePath, JSON.stringify(chain.catalogue, null, 2));

  return {
    chain,
    feed,
    environment: {
      DATABASE_URL: storage.databaseUrl,
      CHAIN_RPC_URL: chain.rpcUrl,
      PRICE_FEED_URL: feed.url,
      CATALOGUE_PATH: cataloguePath,
      OPERATOR_PRIVATE_KEY: chain.operatorPrivateKey,
      DATA_ENCRYPTION_KEY: DEV_DATA_ENCRYPTION_KEY,
      CARD_NETWORK_SECRET: DEV_CARD_NETWORK_SECRET,
      CARD_BIN: '400000',
      STAFF_CREDENTIALS: `${DEV_STAFF_NAME}:${DEV_STAFF_TOKEN}`,
      SERVED_COUNTRIES: 'US,CA,MX,BR,GB,IE,FR,DE,ES,IT,NL,PT,SE,CH,PL,JP,KR,SG,IN,AE,AU,NZ,ZA',
    },
    async stop() {
      await feed.stop();
      await chain.stop();
      if (!options.storage) await deleteStorage(storage);
    },
  };
}
