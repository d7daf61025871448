import {spawn, spawnSync} from 'node:child_process';
import path from 'node:path';
import {stopProcess} from './childProcesses';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const NODE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

type Environment = Record<string, string>;

/** Runs a command of the production entry point to its end. */
export function runServerCommand(commandArguments: string[], env: Environment) {
  return spawnSync(process.execPath, [...NODE_ARGUMENTS, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'utf8',
  });
}

/** Starts the production entry point and waits until it listens. */
export async function startServerProcess(environment: Environment) {
  const env = {PORT: '0', ...environment};
  const child = spawn(process.execPath, NODE_ARGUMENTS, {cwd: SERVER_DIRECTORY, env});
  let output = '';

  const port = await new Promise<number>((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      const match = /Listening on port (\d+)\n/.exec(output);
      if (match) {
        resolve(Number(match[1]));
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', () => reject(new Error(`The server exited: ${output}`)));
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    close: (signal?: NodeJS.Signals) => stopProcess(child, signal),
  };
}
