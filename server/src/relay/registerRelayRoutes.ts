import {hash} from 'node:crypto';
import {
  BackendError,
  backendSecretSchema,
  deriveDesktopId,
  MAX_RELAY_ENVELOPE_BYTES,
  RELAY_CONTENT_TYPE,
  RELAY_HEADERS,
  RELAY_WAIT_PREFERENCE,
} from '@keychime/protocol';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {RelayTokens} from '../entitlements/createRelayTokens';
import {limitReceivedBytes} from '../http/limitReceivedBytes';
import type {SocketPool} from '../http/SocketPool';
import type {Relay} from './Relay';

/** A file of 50 MiB takes 200 requests, so the relay's limit is a multiple of the other routes'. */
const RELAY_RATE_FACTOR = 10;

type RelayRoute = {Params: {desktopId: string}};

type RelayRouteOptions = {
  relay: Relay;
  tokens: RelayTokens;
  socketPool: SocketPool;
  requestsPerMinute: number;
};

function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

function getSecretHeader(request: FastifyRequest, name: string): string {
  const result = backendSecretSchema.safeParse(request.headers[name]);
  if (!result.success) {
    throw new BackendError('invalidRequest', `${name} must be 32 bytes in unpadded base64url`);
  }
  return result.data;
}

export function registerRelayRoutes(app: FastifyInstance, options: RelayRouteOptions): void {
  const {relay, tokens, socketPool, requestsPerMinute} = options;

  app.addContentTypeParser(RELAY_CONTENT_TYPE, {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );
  app.decorateRequest('paidUntil', 0);

  app.post<RelayRoute>(
    '/relay/:desktopId',
    {
      bodyLimit: MAX_RELAY_ENVELOPE_BYTES,
      config: {rateLimit: {max: requestsPerMinute * RELAY_RATE_FACTOR}},
      // Before the body is read, so that an anonymous client cannot make the server buffer one.
      preParsing: request => tokens.assertPhonePaid(getBearerToken(request)),
    },
    (request, reply) => {
      if (!Buffer.isBuffer(request.body)) {
        throw new BackendError('unsupportedMediaType', `The body must be ${RELAY_CONTENT_TYPE}`);
      }
      const replyId = getSecretHeader(request, RELAY_HEADERS.replyId);
      const {desktopId} = request.params;
      relay.forwardRequest(desktopId, replyId, request.body);
      if (request.headers.prefer === RELAY_WAIT_PREFERENCE) {
        // A result in this response saves the phone the network round trip to the inbox.
        relay.takeFastResult(desktopId, replyId, result =>
          result === null ? reply.code(202).send() : reply.send(result),
        );
      } else {
        reply.code(202).send();
      }
    },
  );

  // Only a request that the route above has counted can wait here, so this needs no rate limit.
  app.get<RelayRoute>('/relay/:desktopId/inbox', {config: {rateLimit: false}}, (request, reply) => {
    const replySecret = getSecretHeader(request, RELAY_HEADERS.replySecret);
    // Equals deriveReplyId(replySecret), with the faster native hash.
    const replyId = hash('sha256', Buffer.from(replySecret, 'base64url'), 'base64url');
    relay.takeResult(request.params.desktopId, replyId, result => reply.send(result));
  });

  app.route<RelayRoute>({
    method: 'GET',
    url: '/relay/:desktopId/connection',
    async preHandler(request) {
      const {desktopId} = request.params;
      getSecretHeader(request, RELAY_HEADERS.connectionId);
      if (deriveDesktopId(getSecretHeader(request, RELAY_HEADERS.desktopSecret)) !== desktopId) {
        throw new BackendError('unauthorized', 'The desktop secret does not match desktopId');
      }
      if (request.ws) {
        const paidUntil = await tokens.getDesktopExpiry(getBearerToken(request), desktopId);
        request.setDecorator('paidUntil', paidUntil);
        socketPool.assertCapacity(request);
      }
    },
    wsHandler(socket, request) {
      const {desktopId} = request.params;
      const connectionId = getSecretHeader(request, RELAY_HEADERS.connectionId);
      const paidUntil = request.getDecorator<number>('paidUntil');
      if (paidUntil === 0) {
        limitReceivedBytes(request.socket);
      }
      socketPool.addSocket(socket, request);
      relay.addDesktop({desktopId, connectionId, paidUntil}, socket);
    },
    // Without an upgrade, the route tells a desktop whether its socket is the one reached.
    async handler(request, reply) {
      const connectionId = getSecretHeader(request, RELAY_HEADERS.connectionId);
      relay.assertReachable(request.params.desktopId, connectionId);
      reply.code(204);
    },
  });
}
