import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ANDROID_DIRECTORY, listFiles, ROOT_DIRECTORY} from '../paths';
import {runCommand} from '../runCommand';

const JAR_DIRECTORY = process.env.JAR_DIRECTORY ?? '/usr/share/java';
const JAR_PATHS = ['gson.jar', 'junit4.jar', 'hamcrest.jar'].map(fileName =>
  path.join(JAR_DIRECTORY, fileName),
);
const SOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, 'core/src');
const CASES_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/cases');

function compileCore(classDirectory: string): string[] {
  return runCommand('kotlinc', [
    SOURCE_DIRECTORY,
    '-Werror',
    '-classpath',
    JAR_PATHS.join(path.delimiter),
    '-d',
    classDirectory,
  ]);
}

function runJUnit(classDirectory: string): string[] {
  const testClassNames = listFiles(classDirectory, 'Test.class').map(classPath =>
    path.relative(classDirectory, classPath).replace('.class', '').replaceAll(path.sep, '.'),
  );
  return runCommand('kotlin', [
    '-classpath',
    [classDirectory, CASES_DIRECTORY, ...JAR_PATHS].join(path.delimiter),
    'org.junit.runner.JUnitCore',
    ...testClassNames,
  ]);
}

/** Compiles android/core and runs its JUnit tests without Gradle or the Android SDK. */
export function testCore(): string[] {
  const classDirectory = mkdtempSync(path.join(tmpdir(), 'keychime-core-'));
  try {
    const compileProblems = compileCore(classDirectory);
    return compileProblems.length > 0 ? compileProblems : runJUnit(classDirectory);
  } finally {
    rmSync(classDirectory, {recursive: true});
  }
}
