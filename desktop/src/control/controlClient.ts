import {z} from 'zod';
import {UserError} from '../errors';
import {
  CONTROL_COMMANDS,
  type ControlCommand,
  type ControlParams,
  type ControlResults,
} from './controlCommands';
import {readControlFile} from './controlFile';

const CONTROL_TIMEOUT_MS = 30_000;

const replySchema = z.object({result: z.unknown().optional(), errorMessage: z.string().optional()});

export type CallDaemon = <Name extends ControlCommand>(
  name: Name,
  params: ControlParams[Name],
) => Promise<ControlResults[Name]>;

/** Returns undefined if no daemon answers. */
async function postCommand(dataDirectory: string, name: ControlCommand, params: object) {
  const endpoint = readControlFile(dataDirectory);
  if (!endpoint) {
    return undefined;
  }
  const response = await fetch(`${endpoint.url}/${name}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${endpoint.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(params),
    signal: AbortSignal.timeout(CONTROL_TIMEOUT_MS),
  }).catch(() => undefined);
  return response?.ok ? replySchema.parse(await response.json()) : undefined;
}

export async function isDaemonRunning(dataDirectory: string): Promise<boolean> {
  return (await postCommand(dataDirectory, 'listPhones', {})) !== undefined;
}

export function createControlClient(dataDirectory: string): CallDaemon {
  return async (name, params) => {
    const reply = await postCommand(dataDirectory, name, params);
    if (!reply) {
      throw new UserError('The companion is not running. Start it with: npm run desktop start');
    }
    if (reply.errorMessage !== undefined) {
      throw new UserError(reply.errorMessage);
    }
    return CONTROL_COMMANDS[name].result.parse(reply.result);
  };
}
