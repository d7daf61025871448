import {ENVELOPE_CONTENT_TYPE, LINK_PATH, MAX_ENVELOPE_BYTES} from '@keychime/protocol';
import Fastify from 'fastify';
import {getErrorMessage, UserError} from '../errors';
import type {EnvelopeHandler} from './EnvelopeHandler';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_CONNECTIONS = 128;

export async function startLinkServer(
  {host, port}: {host: string; port: number},
  handleEnvelope: EnvelopeHandler,
): Promise<{port: number; close(): Promise<void>}> {
  const app = Fastify({
    bodyLimit: MAX_ENVELOPE_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });
  app.server.maxConnections = MAX_CONNECTIONS;

  // A web page cannot send this content type without a CORS preflight, which has no route.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(ENVELOPE_CONTENT_TYPE, {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );
  // Error messages would travel unencrypted, so a failure has only a status.
  app.setErrorHandler<{statusCode?: number}>((error, _request, reply) =>
    reply.code(error.statusCode ?? 500).send(),
  );
  app.post<{Body?: Buffer}>(LINK_PATH, async ({body}, reply) => {
    const response = body && (await handleEnvelope(body));
    return response ? reply.type(ENVELOPE_CONTENT_TYPE).send(response) : reply.code(400).send();
  });

  const url = await app.listen({host, port}).catch(error => {
    throw new UserError(
      `Cannot listen on ${host}:${port} (${getErrorMessage(error)}). ` +
        'Change "network" in the configuration file.',
    );
  });
  return {port: port || Number(new URL(url).port), close: () => app.close()};
}
