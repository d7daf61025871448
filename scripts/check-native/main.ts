import path from 'node:path';
import {checkImports} from './android/checkImports';
import {checkKeyboardIsOffline} from './android/checkKeyboardIsOffline';
import {checkManifests} from './android/checkManifests';
import {checkMissingImports} from './android/checkMissingImports';
import {checkResources} from './android/checkResources';
import {checkTurboModules} from './android/checkTurboModules';
import {testCore} from './android/testCore';
import {generateSpecs} from './generateSpecs';
import {runIosChecks} from './ios';
import {OUTPUT_DIRECTORY} from './paths';
import {runCommand} from './runCommand';

const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');

/** Each check returns its problems. The checks after codegen read its output. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  Codegen: () => generateSpecs(codegenDirectory),
  'Android core: compilation and JUnit tests': testCore,
  'Android: ktlint': () => runCommand('ktlint', ['--relative', 'android/*/src/**/*.kt']),
  'Android: imports': checkImports,
  'Android: missing imports': checkMissingImports,
  'Android: TurboModules': () => checkTurboModules(codegenDirectory),
  'Android: manifest components': checkManifests,
  'Android: resource references': checkResources,
  'Android: offline keyboard': checkKeyboardIsOffline,
  iOS: () => runIosChecks({codegenDirectory}),
};

async function runChecks(): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
