import websocket from '@fastify/websocket';
import { once } from 'node:events';
import type { WebSocket } from 'ws';
import { z } from 'zod';

import { ApiError } from '@common/api/api-error';
import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  STREAM_UNAUTHENTICATED_CODE,
  type StreamAuthentication,
} from '@common/api/stream';
import type { ServerContext } from '@server/context';
import type { Feature } from '@server/feature';
import { authenticateSession } from '@server/features/accounts/sessions.service';
import { listPriceTicks } from '@server/features/prices/prices.service';

import { startEventListener } from './event-listener';
import { sendMessage, StreamHub, TRY_AGAIN_LATER_CODE } from './stream-hub';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_CLIENT_MESSAGE_BYTES = 1024;

const authenticationSchema: z.ZodType<StreamAuthentication> = z.object({ token: z.string() });

async function openStream(
  context: ServerContext,
  hub: StreamHub,
  socket: WebSocket,
): Promise<void> {
  const [data] = await once(socket, 'message', {
    signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS),
  });
  const { token } = authenticationSchema.parse(JSON.parse(String(data)));
  const session = await authenticateSession(context, token);
  if (socket.readyState !== socket.OPEN || !hub.addSubscriber({ socket, session })) {
    socket.close(TRY_AGAIN_LATER_CODE);
    return;
  }
  // The session may have ended just before the hub knew of this stream.
  await authenticateSession(context, token);
  sendMessage([socket], { type: 'ready', ticks: await listPriceTicks(context) });
}

export const streamFeature: Feature = {
  async registerEndpoints(app, context) {
    const hub = new StreamHub();
    const stopListener = await startEventListener(context, {
      onEvent: (event) => hub.dispatchEvent(event),
      // Each client then reconnects and reads its data again.
      onEventsMissed: () => hub.closeAllStreams(),
    });
    const heartbeatTimer = setInterval(() => {
      hub.closeExpiredStreams(context.clock.now());
      hub.dispatchEvent({ userId: null, message: { type: 'heartbeat' } });
    }, STREAM_HEARTBEAT_INTERVAL_MS);
    app.addHook('onClose', async () => {
      clearInterval(heartbeatTimer);
      await stopListener();
    });

    await app.register(websocket, { options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES } });
    app.get(STREAM_PATH, { websocket: true, schema: { hide: true } }, (socket) =>
      openStream(context, hub, socket).catch((error: unknown) => {
        socket.close(
          error instanceof ApiError ? STREAM_UNAUTHENTICATED_CODE : TRY_AGAIN_LATER_CODE,
        );
      }),
    );
  },
};
