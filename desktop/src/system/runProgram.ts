import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {homedir} from 'node:os';
import {setTimeout} from 'node:timers/promises';

/** Shorter than the phone's request timeout, so the phone gets a reply in either case. */
const DEFAULT_EXIT_TIMEOUT_MS = 5000;

export type ProgramCall = Pick<SpawnOptions, 'windowsVerbatimArguments'> & {
  program: string;
  args: string[];
  input?: string;
  /** Defaults to 0 alone. */
  successExitCodes?: number[];
  exitTimeoutMs?: number;
};

/**
 * Starts `program` without a shell. Rejects if it cannot start or fails within `exitTimeoutMs`.
 * A program that takes longer, such as an editor, is left running.
 */
export async function runProgram({
  program,
  args,
  input = '',
  successExitCodes = [0],
  exitTimeoutMs = DEFAULT_EXIT_TIMEOUT_MS,
  ...spawnOptions
}: ProgramCall): Promise<{isRunning: boolean}> {
  const child = spawn(program, args, {
    ...spawnOptions,
    cwd: homedir(),
    // Ctrl+C on the daemon must not close an application that it opened. On Windows this option
    // would show a console window, and Explorer starts applications independently.
    detached: process.platform !== 'win32',
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  child.unref();
  // A program may exit without reading its input (EPIPE); its exit code decides the outcome.
  child.stdin.on('error', () => {}).end(input);

  await Promise.race([once(child, 'exit'), setTimeout(exitTimeoutMs, undefined, {ref: false})]);
  if (child.signalCode) {
    throw new Error(`${program} was terminated by ${child.signalCode}`);
  }
  if (child.exitCode !== null && !successExitCodes.includes(child.exitCode)) {
    throw new Error(`${program} exited with code ${child.exitCode}`);
  }
  return {isRunning: child.exitCode === null};
}
