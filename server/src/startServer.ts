import type {ServerDependencies} from './dependencies';
import {createRelayTokens} from './entitlements/createRelayTokens';
import {registerEntitlementRoutes} from './entitlements/registerEntitlementRoutes';
import {createHttpApp} from './http/createHttpApp';
import {SocketPool} from './http/SocketPool';
import {registerRelayRoutes} from './relay/registerRelayRoutes';
import {Relay} from './relay/Relay';
import {runMaintenanceLoop} from './runMaintenanceLoop';
import {DEFAULT_LIMITS, type ServerLimits} from './serverLimits';
import {registerValueRoutes} from './values/registerValueRoutes';
import {registerWakeRoutes} from './wake/registerWakeRoutes';

type ServerOptions = {
  host: string;
  port: number;
  tokenSecret: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  limits?: Partial<ServerLimits>;
};

type RunningServer = {
  port: number;
  /** Completes the requests in progress, then closes every connection. */
  close(): Promise<void>;
};

export async function startServer(
  dependencies: ServerDependencies,
  options: ServerOptions,
): Promise<RunningServer> {
  const {repository, getNow, writeLog} = dependencies;
  const {host, port, tokenSecret, trustedProxies} = options;
  const limits = {...DEFAULT_LIMITS, ...options.limits};
  const tokens = createRelayTokens(tokenSecret, getNow);
  const socketPool = new SocketPool(limits);
  const relay = new Relay(limits, getNow);

  const app = await createHttpApp({limits, trustedProxies, socketPool, writeLog});
  registerRelayRoutes(app, {
    relay,
    tokens,
    socketPool,
    requestsPerMinute: limits.requestsPerMinute,
  });
  registerWakeRoutes(app, dependencies, socketPool);
  registerEntitlementRoutes(app, dependencies, tokens);
  registerValueRoutes(app, dependencies);
  // The status is 200 without the database too, because the relay does not need it.
  app.get('/health', async () => ({status: (await repository.isAvailable()) ? 'ok' : 'degraded'}));
  const origin = await app.listen({host, port});

  const shutdown = new AbortController();
  const maintenance = runMaintenanceLoop(
    dependencies,
    limits.maintenanceIntervalMs,
    shutdown.signal,
  );
  const pingTimer = setInterval(() => socketPool.pingSockets(), limits.pingIntervalMs);

  return {
    port: port === 0 ? Number(new URL(origin).port) : port,
    async close() {
      shutdown.abort();
      clearInterval(pingTimer);
      // Otherwise a connection that is busy now would stay open, and delay the exit, once idle.
      app.server.keepAliveTimeout = 1;
      await relay.drainExchanges();
      await Promise.all([app.close(), maintenance]);
    },
  };
}
