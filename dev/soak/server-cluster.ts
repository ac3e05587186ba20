import { startServerProcess, type ServerProcess } from '@dev/stack/server-process';
import type { StopFunction } from '@server/feature';

export type ServerCluster = {
  /** The servers that are running now. */
  listUrls(): string[];
  /** Kills the server and starts another. Rejects if it had exited by itself. */
  replaceServer(index: number): Promise<void>;
  /** Rejects unless every server was still running and shuts down cleanly. */
  stop: StopFunction;
};

export const SERVER_INDEXES = [0, 1];

const MAX_START_ATTEMPTS = 5;

export async function startServerCluster(
  getEnvironment: (index: number) => Record<string, string>,
  onLogLine: (line: string) => void,
): Promise<ServerCluster> {
  const servers = new Map<number, ServerProcess>();

  /** A server exits if it loses the database while it starts, so this retries as a supervisor would. */
  async function startServer(index: number): Promise<void> {
    const options = { environment: getEnvironment(index), onLogLine };
    for (let attemptCount = 1; !servers.has(index); attemptCount += 1) {
      try {
        servers.set(index, await startServerProcess(options));
      } catch (error) {
        if (attemptCount === MAX_START_ATTEMPTS) throw error;
      }
    }
  }

  await Promise.all(SERVER_INDEXES.map(startServer));
  return {
    listUrls: () => [...servers.values()].map((server) => server.url),
    async replaceServer(index) {
      const server = servers.get(index);
      // An overlapping fault has just killed it.
      if (!server) return;
      servers.delete(index);
      const exitCode = await server.kill();
      if (exitCode !== null) throw new Error(`Server ${index} had exited with code ${exitCode}`);
      await startServer(index);
    },
    async stop() {
      const exitCodes = await Promise.all([...servers.values()].map((server) => server.stop()));
      if (exitCodes.some((exitCode) => exitCode !== 0))
        throw new Error(`The servers exited with codes ${JSON.stringify(exitCodes)}`);
    },
  };
}
