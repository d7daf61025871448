import {rmSync} from 'node:fs';
import {ROOT_DIRECTORY} from './paths';
import {runCommand} from './runCommand';

/** Runs React Native's codegen for both platforms into an empty `codegenDirectory`. */
export function generateSpecs(codegenDirectory: string): string[] {
  rmSync(codegenDirectory, {recursive: true, force: true});
  return runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
}
