import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Runs queries: either the pool, or the one connection of an open transaction. */
export type Executor = NodePgDatabase;

export type Database = Executor & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 15_000;

// Drizzle's own transactions make a new executor each time, which would discard its prepared queries.
const executorsByConnection = new WeakMap<PoolClient, Executor>();

export function connectDatabase(
  connectionString: string,
  poolSize: number,
  logger: Logger,
): Database {
  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

function getExecutor(connection: PoolClient): Executor {
  const executor =
    executorsByConnection.get(connection) ?? drizzle(connection, { casing: 'snake_case' });
  executorsByConnection.set(connection, executor);
  return executor;
}

async function runOnConnection<Result>(
  database: Database,
  beginStatement: string,
  work: (db: Executor) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.connect();
  try {
    await connection.query(beginStatement);
    const result = await work(getExecutor(connection));
    await connection.query('commit');
    connection.release();
    return result;
  } catch (error) {
    await connection.query('rollback').then(
      () => connection.release(),
      (rollbackError: Error) => connection.release(rollbackError),
    );
    throw error;
  }
}

/** `work` must query through `db` only: taking a second connection can exhaust the pool. */
export function runTransaction<Result>(
  database: Database,
  work: (db: Executor) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, 'begin', work);
}

/** Every query in `work` sees the same committed state. */
export function runConsistentRead<Result>(
  database: Database,
  work: (db: Executor) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, 'begin isolation level repeatable read read only', work);
}
