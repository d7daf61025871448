import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {Server} from 'node:net';
import {text} from 'node:stream/consumers';
import {URL} from 'node:url';

export type StubRequest = {url: URL; headers: IncomingHttpHeaders; body: string};

/** A string `body` is sent unchanged, and any other as JSON. */
export type StubResponse = {status: number; body: unknown};

/** Makes `server` listen on a free loopback port, and returns that port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('The server has no TCP address');
  }
  return address.port;
}

/** Starts an HTTP server on loopback that stands in for a provider. */
export async function startStubServer(handleRequest: (request: StubRequest) => StubResponse) {
  const server = createServer(async (request, response) => {
    const {status, body} = handleRequest({
      url: new URL(request.url ?? '/', 'http://127.0.0.1'),
      headers: request.headers,
      body: await text(request),
    });
    response.writeHead(status, {'content-type': 'application/json'});
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    async close() {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
