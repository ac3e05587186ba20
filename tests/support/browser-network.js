import { STREAM_PATH } from '@common/api/stream';
import { waitUntil } from '@dev/stack/wait-until';

function isApiRequest(request) {
  return request.resourceType() === 'fetch' && !request.url().endsWith('.wasm');
}

function abortApiRequest(route) {
  return isApiRequest(route.request()) ? route.abort() : route.fallback();
}

/** Returns a function that waits until the screens have loaded and no other file is loading. */
function trackFileRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (!isApiRequest(request)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitForFiles() {
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('screen-chunk')),
    );
    await waitUntil('no file of the app is loading', () => pendingRequests.size === 0);
  };
}

/** Returns the controls for the network of `page`. Each one also applies to the stream. */
export async function controlNetwork(page) {
  const waitForFiles = trackFileRequests(page);
  const sockets = [];
  let isStreamBlocked = false;

  await page.routeWebSocket(`**${STREAM_PATH}`, (socket) => {
    if (isStreamBlocked) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });

  async function setStreamBlocked(isBlocked) {
    isStreamBlocked = isBlocked;
    if (isBlocked) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  }

  return {
    setStreamBlocked,

    /** Airplane mode. It first lets the app's code finish loading, which a phone has installed. */
    async setOffline(isOffline) {
      if (isOffline) await waitForFiles();
      await page.context().setOffline(isOffline);
      await setStreamBlocked(isOffline);
    },

    /** Fails the API and the stream but still serves the app's files, so the page can reload. */
    async setServerDown(isDown) {
      await (isDown ? page.route('**', abortApiRequest) : page.unroute('**', abortApiRequest));
      await setStreamBlocked(isDown);
    },

    /** Lets the server handle the next request to `path`, with `method` if given, and drops its response. */
    async dropNextResponse(path, method) {
      let isDropped = false;
      await page.route(path, (route) => {
        if (isDropped || (method && route.request().method() !== method)) return route.fallback();
        isDropped = true;
        return route.fetch().then(() => route.abort());
      });
    },
  };
}
