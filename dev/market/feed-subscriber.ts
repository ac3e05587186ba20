import type { WebSocket } from 'ws';

export type FeedTick = { symbol: string; priceUsd: string; at: Date };

/** Messages go out in the order of the calls, so live ticks follow a replay that is under way. */
export type FeedSubscriber = {
  sendTicks(ticks: Iterable<FeedTick>): void;
  /** Resolves to true once the subscriber has stored all earlier ticks, or to false if it disconnects. */
  sendPing(): Promise<boolean>;
};

const TICKS_PER_MESSAGE = 1000;

export function createFeedSubscriber(socket: WebSocket, symbols: string[]): FeedSubscriber {
  const subscribedSymbols = new Set(symbols);
  const pendingPings = new Map<number, (isAnswered: boolean) => void>();
  let pingCount = 0;
  let sendQueue = Promise.resolve();

  /** Resolves when the socket has taken `message` or has closed, which applies backpressure. */
  function sendMessage(message: object): Promise<void> {
    return new Promise((resolve) => socket.send(JSON.stringify(message), () => resolve()));
  }

  async function sendTickMessages(ticks: Iterable<FeedTick>): Promise<void> {
    const chunk: FeedTick[] = [];
    for (const tick of ticks) {
      if (socket.readyState !== socket.OPEN) return;
      if (subscribedSymbols.has(tick.symbol)) chunk.push(tick);
      if (chunk.length === TICKS_PER_MESSAGE) {
        await sendMessage({ type: 'ticks', ticks: chunk.splice(0) });
      }
    }
    if (chunk.length > 0) await sendMessage({ type: 'ticks', ticks: chunk });
  }

  socket.on('message', (data) => {
    const { id }: { id: number } = JSON.parse(String(data));
    pendingPings.get(id)?.(true);
    pendingPings.delete(id);
  });
  socket.on('close', () => pendingPings.forEach((resolve) => resolve(false)));

  return {
    sendTicks(ticks) {
      sendQueue = sendQueue.then(() => sendTickMessages(ticks));
    },
    sendPing() {
      const id = ++pingCount;
      sendQueue = sendQueue.then(() => sendMessage({ type: 'ping', id }));
      return new Promise((resolve) => pendingPings.set(id, resolve));
    },
  };
}
