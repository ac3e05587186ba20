import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

import type { ServerContext } from '@server/context';
import { STREAM_CHANNEL, type StreamEvent } from '@server/database/stream-events';
import type { StopFunction } from '@server/feature';

type ListenerCallbacks = {
  onEvent(event: StreamEvent): void;
  /** The connection was restored. Events published while it was down are lost. */
  onEventsMissed(): void;
};

const RECONNECT_DELAY_MS = 500;

/** Resolves once this process receives every stream event, and reconnects whenever the connection drops. */
export async function startEventListener(
  { settings, logger }: ServerContext,
  callbacks: ListenerCallbacks,
): Promise<StopFunction> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function connectClient(): Promise<Client> {
    const client = new Client({ connectionString: settings.databaseUrl, keepAlive: true });
    client.on('error', (error) =>
      logger.warn({ err: error }, 'Event listener lost its connection'),
    );
    client.on('notification', ({ payload = '' }) => callbacks.onEvent(JSON.parse(payload)));
    await client.connect();
    await client.query(`listen ${STREAM_CHANNEL}`);
    return client;
  }

  async function keepListening(firstClient: Client): Promise<void> {
    let client: Client | undefined = firstClient;
    while (client || !signal.aborted) {
      if (client) {
        // Rejects on a connection error and on stop. Either way this client is finished.
        await once(client, 'end', { signal }).catch(() => undefined);
        await client.end();
      }
      if (signal.aborted) return;
      await sleep(RECONNECT_DELAY_MS);
      client = await connectClient().catch(() => undefined);
      if (client) callbacks.onEventsMissed();
    }
  }

  const listening = keepListening(await connectClient());
  return () => {
    stopController.abort();
    return listening;
  };
}
