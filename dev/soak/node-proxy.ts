import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createSerialQueue } from '@server/chain/serial-queue';
import type { StopFunction } from '@server/feature';

/** A loopback proxy between the servers and the node. */
export type NodeProxy = {
  getUrl(serverIndex: number): string;
  /** While cut off, it drops every request, and the response of any request in flight. */
  setCutOff(isCutOff: boolean): void;
  /** Lets the next transaction reach the node and never answers its sender, whose index it returns. */
  withholdBroadcastResponse(signal: AbortSignal): Promise<number>;
  /** Runs `work` while servers can read the chain but cannot send transactions. */
  withBroadcastsDropped(work: () => Promise<void>): Promise<void>;
  stop: StopFunction;
};

const JSON_HEADERS = { 'content-type': 'application/json' };

export async function startNodeProxy(rpcUrl: string): Promise<NodeProxy> {
  const events = new EventEmitter();
  const enqueueBroadcast = createSerialQueue();
  let isCutOff = false;
  let dropsBroadcasts = false;

  async function callNode(body: string): Promise<string> {
    return (await fetch(rpcUrl, { method: 'POST', headers: JSON_HEADERS, body })).text();
  }

  async function forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await text(request);
    const isBroadcast = JSON.parse(body).method === 'eth_sendRawTransaction';
    if (isCutOff || (isBroadcast && dropsBroadcasts)) {
      response.destroy();
      return;
    }

    const result = await (isBroadcast ? enqueueBroadcast(() => callNode(body)) : callNode(body));
    const isWithheld = isBroadcast && events.emit('broadcast', Number(request.url?.slice(1)));
    if (isCutOff) response.destroy();
    else if (!isWithheld) response.writeHead(200, JSON_HEADERS).end(result);
  }

  const server = createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    getUrl: (serverIndex) => `http://127.0.0.1:${port}/${serverIndex}`,
    setCutOff(value) {
      isCutOff = value;
    },
    async withholdBroadcastResponse(signal) {
      const [serverIndex] = await once(events, 'broadcast', { signal });
      return serverIndex;
    },
    async withBroadcastsDropped(work) {
      dropsBroadcasts = true;
      try {
        await enqueueBroadcast(work);
      } finally {
        dropsBroadcasts = false;
      }
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
