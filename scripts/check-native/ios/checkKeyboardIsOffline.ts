import {z} from 'zod';
import {formatProblem} from '../paths';
import {getIdentifiers, getImportedModules, parseSwiftFile} from './parseSwiftFile';
import {listCoreSourceFiles, PROJECT_FILE} from './paths';
import {readPropertyList} from './readPropertyList';
import type {XcodeTarget} from './readXcodeTargets';

const PERMITTED_MODULES = ['Foundation', 'KeychimeCore', 'Observation', 'SwiftUI', 'UIKit'];

/** The network APIs that the permitted modules export. */
const NETWORK_IDENTIFIER_PATTERN =
  /^((NS)?URL(Session|Request|Connection)|NetService|AsyncImage|CF(Socket|Stream|Host)|getStreamsToHost|socket$|getaddrinfo$)/;

const closedAccessSchema = z.object({
  NSExtension: z.object({NSExtensionAttributes: z.object({RequestsOpenAccess: z.literal(false)})}),
});

function checkSourceFile(filePath: string): string[] {
  const root = parseSwiftFile(filePath);
  return [
    ...getImportedModules(root).filter(moduleName => !PERMITTED_MODULES.includes(moduleName)),
    ...getIdentifiers(root).filter(identifier => NETWORK_IDENTIFIER_PATTERN.test(identifier)),
  ].map(name => formatProblem(filePath, `${name} is not permitted in the offline keyboard`));
}

export function checkKeyboardIsOffline(targets: XcodeTarget[]): string[] {
  const keyboard = targets.find(target => target.name === 'Keyboard');
  if (!keyboard) {
    return [formatProblem(PROJECT_FILE, 'has no target Keyboard')];
  }
  const problems = [...keyboard.memberPaths, ...listCoreSourceFiles()]
    .filter(filePath => filePath.endsWith('.swift'))
    .flatMap(checkSourceFile);
  if (!closedAccessSchema.safeParse(readPropertyList(keyboard.infoPlistPath)).success) {
    problems.push(formatProblem(keyboard.infoPlistPath, 'RequestsOpenAccess must be false'));
  }
  return problems;
}
