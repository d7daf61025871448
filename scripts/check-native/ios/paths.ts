import {readdirSync} from 'node:fs';
import path from 'node:path';
import {listFiles, ROOT_DIRECTORY} from '../paths';

export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
export const CORE_DIRECTORY = path.join(IOS_DIRECTORY, 'KeychimeCore');
export const PROJECT_FILE = path.join(IOS_DIRECTORY, 'Keychime.xcodeproj/project.pbxproj');

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build'];
const CORE_BUILD_DIRECTORY = path.join(CORE_DIRECTORY, '.build');

/** Excludes the output of CocoaPods, Xcode and the Swift package manager. */
export function listIosFiles(suffix: string): string[] {
  return readdirSync(IOS_DIRECTORY, {withFileTypes: true})
    .filter(entry => entry.isDirectory() && !GENERATED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap(entry => listFiles(path.join(IOS_DIRECTORY, entry.name), suffix))
    .filter(filePath => !filePath.startsWith(CORE_BUILD_DIRECTORY));
}

export function listCoreSourceFiles(): string[] {
  return listFiles(path.join(CORE_DIRECTORY, 'Sources'), '.swift');
}
