import type {LinkResults} from '@keychime/protocol';
import {BUILT_IN_ACTION_NAMES, getNotePath, type Config} from '../config/configSchema';
import {runProgram} from '../system/runProgram';
import type {SystemEffects} from '../system/SystemEffects';
import {appendToNote} from './appendToNote';

export type Action = (text: string) => Promise<LinkResults['runAction']>;

function createNoteAction(notePath: string): Action {
  return async text => {
    appendToNote(notePath, text);
    return {isRunning: false};
  };
}

function createConfiguredAction(action: Config['actions'][number]): Action {
  if ('notePath' in action) {
    return createNoteAction(action.notePath);
  }
  const [program, ...args] = action.command;
  return text => runProgram({program, args, input: text});
}

/** Returns the built-in and configured actions by name. */
export function createActions(config: Config, effects: SystemEffects): Map<string, Action> {
  const copyToClipboard: Action = async text => {
    await effects.writeClipboard(text);
    return {isRunning: false};
  };
  return new Map([
    [BUILT_IN_ACTION_NAMES.clipboard, copyToClipboard],
    [BUILT_IN_ACTION_NAMES.note, createNoteAction(getNotePath(config))],
    ...config.actions.map(action => [action.name, createConfiguredAction(action)] as const),
  ]);
}
