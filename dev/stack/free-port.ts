import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Returns a loopback port that nothing listens on. With `port`, rejects if that one is taken. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
