import {randomBytes, timingSafeEqual} from 'node:crypto';
import Fastify from 'fastify';
import {getErrorMessage} from '../errors';
import {
  CONTROL_COMMANDS,
  isControlCommand,
  type ControlCommand,
  type DaemonControl,
} from './controlCommands';
import {removeControlFile, writeControlFile} from './controlFile';

/** Holds the largest template file that can be imported. */
const MAX_BODY_BYTES = 64 * 1024 * 1024;

function isAuthorized(authorization: string | undefined, token: string): boolean {
  const actual = Buffer.from(authorization ?? '');
  const expected = Buffer.from(`Bearer ${token}`);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function runCommand<Name extends ControlCommand>(
  control: DaemonControl,
  name: Name,
  body: unknown,
) {
  return control[name](CONTROL_COMMANDS[name].params.parse(body));
}

/**
 * Serves `control` on a loopback port. A token in an owner-only file restricts access in the same
 * way on every platform; Node cannot set the permissions of a Windows named pipe.
 */
export async function startControlServer(
  dataDirectory: string,
  control: DaemonControl,
): Promise<{close(): Promise<void>}> {
  const token = randomBytes(32).toString('base64url');
  const app = Fastify({bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true});

  app.addHook('onRequest', async (request, reply) => {
    if (!isAuthorized(request.headers.authorization, token)) {
      return reply.code(401).send();
    }
  });
  app.post<{Params: {name: string}}>('/:name', async ({params: {name}, body}) => {
    if (!isControlCommand(name)) {
      return {errorMessage: 'The running companion is another version. Restart it.'};
    }
    try {
      return {result: await runCommand(control, name, body)};
    } catch (error) {
      return {errorMessage: getErrorMessage(error)};
    }
  });

  const url = await app.listen({host: '127.0.0.1', port: 0});
  writeControlFile(dataDirectory, {processId: process.pid, url, token});
  return {
    async close() {
      removeControlFile(dataDirectory);
      await app.close();
    },
  };
}
