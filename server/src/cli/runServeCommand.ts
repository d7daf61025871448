import {once} from 'node:events';
import {createIntegrations} from '../config/createIntegrations';
import {parseConfig} from '../config/parseConfig';
import {describeError} from '../describeError';
import {startServer} from '../startServer';
import {connectPostgresRepository} from '../storage/connectPostgresRepository';

/** Runs the server until SIGINT or SIGTERM. */
export async function runServeCommand(): Promise<void> {
  const getNow = Date.now;
  const writeLog = console.log;
  const config = parseConfig(process.env);
  const integrations = createIntegrations(config, getNow);
  const repository = await connectPostgresRepository(config.DATABASE_URL, writeLog).catch(
    (error: Error) => {
      const reason = error.message || describeError(error);
      throw new Error(`Cannot use the database at DATABASE_URL: ${reason}`);
    },
  );

  try {
    const server = await startServer(
      {repository, integrations, getNow, writeLog},
      {
        host: config.HOST,
        port: config.PORT,
        tokenSecret: config.TOKEN_SECRET,
        trustedProxies: config.TRUSTED_PROXIES,
        limits: {
          requestsPerMinute: config.REQUESTS_PER_MINUTE,
          maxSockets: config.MAX_SOCKETS,
          maxSocketsPerClient: config.MAX_SOCKETS_PER_CLIENT,
        },
      },
    );
    const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    const missingNames = Object.entries(integrations)
      .filter(([, integration]) => integration === undefined)
      .map(([name]) => name);
    if (missingNames.length > 0) {
      writeLog(`Not configured, and answering 503: ${missingNames.join(', ')}`);
    }
    writeLog(`Listening on port ${server.port}`);

    await stopSignal;
    writeLog('Shutting down');
    await server.close();
  } finally {
    integrations.apns?.close();
    await repository.close();
  }
}
