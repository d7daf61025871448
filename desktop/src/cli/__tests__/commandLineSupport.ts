import {readFileSync, writeFileSync} from 'node:fs';
import {createMockEffects, START_TIME} from '../../__tests__/support/startTestDesktop';
import {createProgram} from '../createProgram';

/** Returns the real command line on a scripted terminal that declines every question by default. */
export function createCommandLine(dataDirectory: string) {
  const lines: string[] = [];
  const stopController = new AbortController();
  const stopAdvertising = jest.fn(async () => {});
  const advertiseService = jest.fn(() => stopAdvertising);
  const editText = jest.fn((text: string) => text);
  const terminal = {
    printText: (text: string) => lines.push(text),
    printQrCode: jest.fn(),
    askConfirmation: jest.fn(async (_question: string) => false),
    editFile: async (filePath: string) =>
      writeFileSync(filePath, editText(readFileSync(filePath, 'utf8'))),
    createStopSignal: () => stopController.signal,
  };

  return {
    terminal,
    editText,
    advertiseService,
    stopAdvertising,
    getOutput: () => lines.join('\n'),
    requestStop: () => stopController.abort(),
    runCommand: (...args: string[]) =>
      createProgram({
        terminal,
        services: {effects: createMockEffects(), getNow: () => START_TIME, advertiseService},
        defaultDataDirectory: dataDirectory,
        workingDirectory: dataDirectory,
      }).parseAsync(['--data-directory', dataDirectory, ...args], {from: 'user'}),
  };
}
