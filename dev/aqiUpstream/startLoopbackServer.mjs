import { once } from 'node:events';
import { createServer } from 'node:http';

const HOST = '127.0.0.1';

/**
 * Serves `handleRequest(url, response)` on loopback and resolves to `{ origin, close() }`. Rejects
 * if `port` is busy; 0 picks a free one.
 */
export async function startLoopbackServer(handleRequest, port = 0) {
  const server = createServer((request, response) => {
    if (!URL.canParse(request.url, `http://${HOST}`)) response.writeHead(400).end();
    else handleRequest(new URL(request.url, `http://${HOST}`), response);
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    origin: `http://${HOST}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
