import {createServer, type IncomingHttpHeaders, type ServerHttp2Session} from 'node:http2';
import {json} from 'node:stream/consumers';
import {listenOnLoopback} from './startStubServer';

export type ApnsRefusal = {status: number; reason: string};

/** Starts an HTTP/2 server in the format of APNs. It sends `refusals` in order, and then 200. */
export async function startApnsStub(refusals: ApnsRefusal[] = []) {
  const requests: {headers: IncomingHttpHeaders; payload: unknown}[] = [];
  const sessions: ServerHttp2Session[] = [];
  const server = createServer(async (request, response) => {
    const payload = await json(request);
    const refusal = refusals[requests.length];
    requests.push({headers: request.headers, payload});
    response.writeHead(refusal?.status ?? 200);
    response.end(refusal ? JSON.stringify({reason: refusal.reason}) : '');
  });
  server.on('session', session => sessions.push(session));
  const destroySessions = () => sessions.forEach(session => session.destroy());

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    requests,
    destroySessions,
    async close() {
      destroySessions();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
