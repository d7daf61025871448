import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

const controlEndpointSchema = z.object({
  processId: z.int().positive(),
  url: z.url(),
  token: z.string(),
});

type ControlEndpoint = z.infer<typeof controlEndpointSchema>;

function getControlFilePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'control.json');
}

export function removeControlFile(dataDirectory: string): void {
  rmSync(getControlFilePath(dataDirectory), {force: true});
}

/** Reading this file is what authorizes a process to control the daemon. */
export function writeControlFile(dataDirectory: string, endpoint: ControlEndpoint): void {
  removeControlFile(dataDirectory);
  writeFileSync(getControlFilePath(dataDirectory), JSON.stringify(endpoint), {mode: 0o600});
}

/** Returns undefined if the file is absent, or was left by a daemon that no longer runs. */
export function readControlFile(dataDirectory: string): ControlEndpoint | undefined {
  try {
    const json = readFileSync(getControlFilePath(dataDirectory), 'utf8');
    const endpoint = controlEndpointSchema.parse(JSON.parse(json));
    // Signal 0 is not delivered; it throws unless the process exists and belongs to this user.
    process.kill(endpoint.processId, 0);
    return endpoint;
  } catch {
    return undefined;
  }
}
