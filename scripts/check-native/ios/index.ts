import {checkKeyboardIsOffline} from './checkKeyboardIsOffline';
import {checkSwiftSyntax} from './checkSwiftSyntax';
import {checkTurboModules} from './checkTurboModules';
import {checkTypeVisibility} from './checkTypeVisibility';
import {checkXcodeProject} from './checkXcodeProject';
import {readXcodeTargets} from './readXcodeTargets';

/** Returns the problems that can be found without the iOS SDK. */
export async function runIosChecks({codegenDirectory}: {codegenDirectory: string}): Promise<string[]> {
  const targets = readXcodeTargets();
  const projectProblems = checkXcodeProject(targets);
  return [
    ...checkSwiftSyntax(),
    ...(await checkTurboModules(codegenDirectory)),
    // The remaining checks read the files that the project references.
    ...(projectProblems.length > 0 ? projectProblems : [...checkTypeVisibility(targets), ...checkKeyboardIsOffline(targets)]),
  ];
}
