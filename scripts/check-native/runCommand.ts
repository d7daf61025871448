import {spawnSync} from 'node:child_process';
import {ROOT_DIRECTORY} from './paths';

/** Returns no problem if `command` exits with status 0, and otherwise one with its output. */
export function runCommand(command: string, commandArguments: string[]): string[] {
  const result = spawnSync(command, commandArguments, {cwd: ROOT_DIRECTORY, encoding: 'utf8'});
  if (result.error) {
    return [`Cannot run ${command}, which must be on PATH: ${result.error.message}`];
  }
  if (result.status !== 0) {
    return [`${command} exited with status ${result.status}:\n${result.stdout}${result.stderr}`];
  }
  return [];
}
