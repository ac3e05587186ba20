import type { WebSocket } from 'ws';

import { STREAM_UNAUTHENTICATED_CODE, type StreamMessage } from '@common/api/stream';
import type { StreamEvent } from '@server/database/stream-events';
import type { Session } from '@server/features/accounts/sessions.service';

export const TRY_AGAIN_LATER_CODE = 1013;

export const MAX_STREAMS_PER_USER = 20;
const MAX_BACKLOG_BYTES = 256 * 1024;

type Subscriber = { socket: WebSocket; session: Session };

export function sendMessage(sockets: WebSocket[], message: StreamMessage): void {
  if (sockets.length === 0) return;
  const payload = Buffer.from(JSON.stringify(message));
  for (const socket of sockets) {
    // A client that stops reading is dropped. It catches up when it reconnects.
    if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
    else socket.send(payload, { binary: false });
  }
}

/** Routes events to the streams that are open in this process. */
export class StreamHub {
  private readonly subscribersByUser = new Map<string, Set<Subscriber>>();

  /** Returns false if the user already has `MAX_STREAMS_PER_USER` streams. */
  addSubscriber(subscriber: Subscriber): boolean {
    const { userId } = subscriber.session;
    const subscribers = this.subscribersByUser.get(userId) ?? new Set();
    if (subscribers.size >= MAX_STREAMS_PER_USER) return false;

    this.subscribersByUser.set(userId, subscribers.add(subscriber));
    subscriber.socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) this.subscribersByUser.delete(userId);
    });
    return true;
  }

  dispatchEvent(event: StreamEvent): void {
    const subscribers = this.listSubscribers(event.userId);
    if ('message' in event) {
      sendMessage(
        subscribers.map(({ socket }) => socket),
        event.message,
      );
      return;
    }
    for (const { socket, session } of subscribers) {
      if (session.sessionId === event.endedSessionId) socket.close(STREAM_UNAUTHENTICATED_CODE);
    }
  }

  closeExpiredStreams(now: Date): void {
    for (const { socket, session } of this.listSubscribers(null)) {
      if (session.expiresAt <= now) socket.close(STREAM_UNAUTHENTICATED_CODE);
    }
  }

  closeAllStreams(): void {
    for (const { socket } of this.listSubscribers(null)) socket.close(TRY_AGAIN_LATER_CODE);
  }

  private listSubscribers(userId: string | null): Subscriber[] {
    if (userId !== null) return [...(this.subscribersByUser.get(userId) ?? [])];
    return [...this.subscribersByUser.values()].flatMap((subscribers) => [...subscribers]);
  }
}
