import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import {MAX_RELAY_ENVELOPE_BYTES, REPLY_ID_LENGTH} from '@keychime/protocol';
import Fastify, {type FastifyInstance} from 'fastify';
import {MINUTE_MS} from '../durations';
import type {ServerLimits} from '../serverLimits';
import {getClientKey} from './getClientKey';
import {registerErrorHandlers} from './registerErrorHandlers';
import type {SocketPool} from './SocketPool';

const MAX_JSON_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** TCP connections allowed in addition to the WebSockets. */
const MAX_HTTP_CONNECTIONS = 5000;

type HttpAppOptions = {
  limits: ServerLimits;
  trustedProxies: string | undefined;
  socketPool: SocketPool;
  writeLog: (message: string) => void;
};

/** Returns a Fastify instance with limits, WebSocket support and error handling, and no route. */
export async function createHttpApp(options: HttpAppOptions): Promise<FastifyInstance> {
  const {limits, trustedProxies, socketPool, writeLog} = options;
  const app = Fastify({
    // A request log would be a connection log.
    logger: false,
    trustProxy: trustedProxies ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A HEAD request to the inbox would consume the reply.
    exposeHeadRoutes: false,
  });
  app.server.maxConnections = limits.maxSockets + MAX_HTTP_CONNECTIONS;
  registerErrorHandlers(app, writeLog);

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(websocket, {
    options: {maxPayload: REPLY_ID_LENGTH + MAX_RELAY_ENVELOPE_BYTES, clientTracking: false},
    preClose: async () => socketPool.terminateSockets(),
  });
  await app.register(rateLimit, {
    max: limits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: getClientKey,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  return app;
}
