import {
  BackendError,
  WAKE_FRAME,
  wakeAddressSchema,
  wakeRegistrationSchema,
} from '@keychime/protocol';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {WebSocket} from 'ws';
import {z} from 'zod';
import type {ServerDependencies} from '../dependencies';
import {DAY_MS} from '../durations';
import {limitReceivedBytes} from '../http/limitReceivedBytes';
import {replaceConnection} from '../http/replaceConnection';
import type {SocketPool} from '../http/SocketPool';
import {sendWakeUp, WAKE_INTERVAL_MS} from './sendWakeUps';

const REGISTRATION_LIFETIME_MS = 30 * DAY_MS;

const paramsSchema = z.object({address: wakeAddressSchema});

function getAddress(request: FastifyRequest): string {
  return paramsSchema.parse(request.params).address;
}

export function registerWakeRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
  socketPool: SocketPool,
): void {
  const {repository, getNow} = dependencies;
  const connections = new Map<string, {socket: WebSocket}>();

  /** A disconnected Android phone gets nothing: it checks for passes when it reconnects. */
  async function sendPassAlert(address: string): Promise<void> {
    const registration = await repository.findRegistration(address, getNow());
    if (!registration) {
      throw new BackendError('notFound', 'The wake address is not registered');
    }
    const {mode, apnsDeviceToken} = registration;
    if (mode === 'background' || apnsDeviceToken === undefined) {
      return;
    }
    if ((await sendWakeUp(dependencies, {address, apnsDeviceToken}, 'alert')) === 'retryLater') {
      throw new BackendError('upstreamFailure', 'APNs is unreachable or throttling');
    }
  }

  app.put('/wake/:address', async (request, reply) => {
    await repository.saveRegistration({
      ...wakeRegistrationSchema.parse(request.body),
      address: getAddress(request),
      nextWakeAt: getNow() + WAKE_INTERVAL_MS,
      expiresAt: getNow() + REGISTRATION_LIFETIME_MS,
    });
    reply.code(204);
  });

  app.delete('/wake/:address', async (request, reply) => {
    const address = getAddress(request);
    await repository.deleteRegistration(address);
    connections.get(address)?.socket.terminate();
    reply.code(204);
  });

  app.post('/wake/:address', async (request, reply) => {
    if (request.body) {
      throw new BackendError('invalidRequest', 'The body must be empty');
    }
    const address = getAddress(request);
    const connection = connections.get(address);
    if (connection) {
      connection.socket.send(WAKE_FRAME);
    } else {
      await sendPassAlert(address);
    }
    reply.code(202);
  });

  app.route({
    method: 'GET',
    url: '/wake/:address/connection',
    async preHandler(request) {
      paramsSchema.parse(request.params);
      if (request.ws) {
        socketPool.assertCapacity(request);
      }
    },
    wsHandler(socket, request) {
      limitReceivedBytes(request.socket);
      socketPool.addSocket(socket, request);
      replaceConnection(connections, getAddress(request), {socket});
    },
    // Without an upgrade, the route tells a phone whether its socket is the one reached.
    async handler(request, reply) {
      if (!connections.has(getAddress(request))) {
        throw new BackendError('notFound', 'This instance holds no connection for the address');
      }
      reply.code(204);
    },
  });
}
