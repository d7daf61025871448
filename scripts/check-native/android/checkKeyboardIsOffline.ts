import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ANDROID_DIRECTORY, formatProblem} from '../paths';
import {findNodes, getImports, readKotlinSources} from './kotlinSources';
import type {GradleModule, KotlinSource} from './kotlinSources';

const NETWORK_NAME_PATTERN =
  /^(javax?\.net|java\.nio\.channels|android\.(net(?!\.Uri\b)\.|webkit|system\.Os|app\.DownloadManager)|okhttp3|org\.apache\.http|com\.facebook)/;

/** None of these libraries opens a connection. */
const PERMITTED_DEPENDENCY_PATTERN =
  /["'](:core["']|com\.google\.code\.gson:gson:|androidx\.core:core(-ktx)?:|junit:junit:)/;

function checkSource(source: KotlinSource): string[] {
  // A qualified name needs no import.
  const qualifiedNames = ['navigation_expression', 'user_type']
    .flatMap(kind => findNodes(source.root, kind))
    .map(node => node.text());
  const networkName = [...getImports(source), ...qualifiedNames].find(name =>
    NETWORK_NAME_PATTERN.test(name),
  );
  return networkName ? [formatProblem(source.filePath, `${networkName} is a network API.`)] : [];
}

function checkDependencies(gradleModule: GradleModule): string[] {
  const buildFilePath = path.join(ANDROID_DIRECTORY, gradleModule, 'build.gradle');
  return readFileSync(buildFilePath, 'utf8')
    .split('\n')
    .filter(line => /(api|implementation|compileOnly|runtimeOnly)[ (]/i.test(line))
    .filter(line => !PERMITTED_DEPENDENCY_PATTERN.test(line))
    .map(line => formatProblem(buildFilePath, `${line.trim()} is not a permitted dependency.`));
}

/** The INTERNET permission covers the whole app, so only this check keeps the keyboard offline. */
export function checkKeyboardIsOffline(): string[] {
  return (['keyboard', 'core'] as const).flatMap(gradleModule => [
    ...readKotlinSources(gradleModule).flatMap(checkSource),
    ...checkDependencies(gradleModule),
  ]);
}
