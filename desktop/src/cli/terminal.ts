import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {renderUnicodeCompact} from 'uqr';
import {UserError} from '../errors';
import {removeControlCharacters} from './output';

const WHITE_ON_BLACK = '\u001b[97;40m';
const RESET_COLORS = '\u001b[0m';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** The command line's interaction with its user. */
export type Terminal = {
  printText(text: string): void;
  printQrCode(text: string): void;
  /** Anything but "y" or "yes" is false, as are the end of input and an abort. */
  askConfirmation(question: string, signal?: AbortSignal): Promise<boolean>;
  /** Resolves when the user's editor has exited. */
  editFile(filePath: string): Promise<void>;
  /** From this call on, Ctrl+C or a termination request aborts the signal instead of the process. */
  createStopSignal(): AbortSignal;
};

export const systemTerminal: Terminal = {
  printText: text => console.log(removeControlCharacters(text)),

  printQrCode(text) {
    // Explicit colours keep the code from being inverted in a light terminal.
    for (const line of renderUnicodeCompact(text, {border: 3}).split('\n')) {
      console.log(process.stdout.isTTY ? `${WHITE_ON_BLACK}${line}${RESET_COLORS}` : line);
    }
  },

  async askConfirmation(question, signal) {
    const {stdin: input, stdout: output} = process;
    const lines = createInterface({input, output, signal, prompt: `${question} [y/N] `});
    lines.prompt();
    const [answer] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
    lines.close();
    if (answer === undefined) {
      output.write('\n');
      return false;
    }
    return /^y(es)?$/i.test(answer.trim());
  },

  async editFile(filePath) {
    const isWindows = process.platform === 'win32';
    const editor = process.env.VISUAL || process.env.EDITOR || (isWindows ? 'notepad' : 'vi');
    // By convention EDITOR is a shell command. The path is passed in a variable to keep it text.
    const pathReference = isWindows ? '"%KEYCHIME_FILE%"' : '"$KEYCHIME_FILE"';
    const child = spawn(`${editor} ${pathReference}`, {
      shell: true,
      stdio: 'inherit',
      env: {...process.env, KEYCHIME_FILE: filePath},
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) {
      throw new UserError(`The editor "${editor}" failed. Set EDITOR to choose another.`);
    }
  },

  createStopSignal() {
    const controller = new AbortController();
    STOP_SIGNALS.forEach(signalName => process.on(signalName, () => controller.abort()));
    return controller.signal;
  },
};
