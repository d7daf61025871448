import {readdirSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/check-native');

/** Returns the absolute paths of the files below `directory` whose names end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(relativePath => relativePath.endsWith(suffix))
    .map(relativePath => path.join(directory, relativePath))
    .sort();
}

export function formatProblem(filePath: string, message: string): string {
  return `${path.relative(ROOT_DIRECTORY, filePath)}: ${message}`;
}
