import envPaths from 'env-paths';
import {createProgram} from './cli/createProgram';
import {removeControlCharacters} from './cli/output';
import {systemTerminal} from './cli/terminal';
import {UserError} from './errors';
import {advertiseOverMdns} from './system/advertiseOverMdns';
import {createFileLauncher} from './system/createFileLauncher';
import {runProgram} from './system/runProgram';
import {writeClipboard} from './system/writeClipboard';

const program = createProgram({
  terminal: systemTerminal,
  defaultDataDirectory: envPaths('keychime', {suffix: ''}).data,
  // `npm run` changes to the package's directory and keeps the user's in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  services: {
    getNow: Date.now,
    effects: {...createFileLauncher(process.platform, runProgram), writeClipboard},
    advertiseService: advertiseOverMdns,
  },
});

const args = process.argv.slice(2);

program.parseAsync(args.length > 0 ? args : ['start'], {from: 'user'}).catch(error => {
  console.error(error instanceof UserError ? removeControlCharacters(error.message) : error);
  process.exitCode = 1;
});
