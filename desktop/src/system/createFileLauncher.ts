import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {ProgramCall} from './runProgram';
import type {SystemEffects} from './SystemEffects';

/** xdg-open can stay alive as long as the application that it started. */
const XDG_OPEN_TIMEOUT_MS = 1500;

/** Explorer splits unquoted arguments at commas, and exits with 1 after a success. */
function getExplorerCall(argument: string): ProgramCall {
  return {
    program: 'explorer.exe',
    args: [argument],
    windowsVerbatimArguments: true,
    successExitCodes: [0, 1],
  };
}

function getOpenCall(platform: NodeJS.Platform, filePath: string): ProgramCall {
  switch (platform) {
    case 'darwin':
      return {program: 'open', args: [filePath]};
    case 'win32':
      // A Windows path cannot contain a double quote.
      return getExplorerCall(`"${filePath}"`);
    default:
      return {program: 'xdg-open', args: [filePath], exitTimeoutMs: XDG_OPEN_TIMEOUT_MS};
  }
}

function getShowItemsCall(filePath: string): ProgramCall {
  // dbus-send separates array elements with commas.
  const fileUrl = pathToFileURL(filePath).href.replaceAll(',', '%2C');
  return {
    program: 'dbus-send',
    args: [
      '--session',
      '--type=method_call',
      '--print-reply',
      '--dest=org.freedesktop.FileManager1',
      '/org/freedesktop/FileManager1',
      'org.freedesktop.FileManager1.ShowItems',
      `array:string:${fileUrl}`,
      'string:',
    ],
  };
}

export function createFileLauncher(
  platform: NodeJS.Platform,
  runProgram: (call: ProgramCall) => Promise<unknown>,
): Pick<SystemEffects, 'openPath' | 'revealPath'> {
  async function openPath(filePath: string): Promise<void> {
    await runProgram(getOpenCall(platform, filePath));
  }

  async function revealPath(filePath: string): Promise<void> {
    if (platform === 'darwin') {
      await runProgram({program: 'open', args: ['-R', filePath]});
    } else if (platform === 'win32') {
      await runProgram(getExplorerCall(`/select,"${filePath}"`));
    } else {
      // Not every file manager implements org.freedesktop.FileManager1.
      await runProgram(getShowItemsCall(filePath)).catch(() => openPath(path.dirname(filePath)));
    }
  }

  return {openPath, revealPath};
}
