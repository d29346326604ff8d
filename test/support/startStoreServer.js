import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback server that calls `handleRequest(response, packageName, request)`. */
export async function startStoreServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const packageName = new URL(request.url, 'http://127.0.0.1').searchParams.get('id');
    handleRequest(response, packageName, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    waitForRequest: () => once(server, 'request'),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
