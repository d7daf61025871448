import path from 'node:path';
import {DESKTOP_VERSION} from '@keychime/protocol';
import {Command, Option} from 'commander';
import {createControlClient} from '../control/controlClient';
import type {CommandContext} from './CommandContext';
import {listPhones, pairPhone, removePhone} from './phoneCommands';
import {runDaemon, type SystemServices} from './startCommand';
import {activateLicence, printStatus} from './statusCommands';
import {deleteTemplate, editTemplate, importTemplates, listTemplates} from './templateCommands';
import {listTemplateVersions, restoreTemplateVersion} from './templateVersionCommands';
import type {Terminal} from './terminal';

type ProgramOptions = {
  terminal: Terminal;
  services: SystemServices;
  defaultDataDirectory: string;
  /** The base of relative paths in arguments. */
  workingDirectory: string;
};

export function createProgram(options: ProgramOptions): Command {
  const {terminal, services, defaultDataDirectory, workingDirectory} = options;

  const program = new Command('npm run desktop --')
    .description('The Keychime desktop companion: search, actions and templates for your phone.')
    .version(DESKTOP_VERSION)
    .helpCommand(true)
    .showHelpAfterError()
    .addOption(
      new Option('-d, --data-directory <path>', 'where config.yaml, the keys and the index are')
        .env('KEYCHIME_DATA_DIRECTORY')
        .default(defaultDataDirectory),
    );
  const getDataDirectory = () => path.resolve(workingDirectory, program.opts().dataDirectory);
  const getContext = (): CommandContext => ({
    terminal,
    callDaemon: createControlClient(getDataDirectory()),
  });

  program
    .command('start')
    .description('run the companion until Ctrl+C (the default); other commands need it running')
    .action(() => runDaemon(terminal, getDataDirectory(), services));
  program
    .command('status')
    .description('show the addresses, the index, skipped files and the paid tier')
    .action(() => printStatus(getContext()));
  program
    .command('pair')
    .description('show a QR code, then ask whether to allow the phone that scans it')
    .action(() => pairPhone(getContext()));

  const phones = program.command('phones').description('list or remove paired phones');
  phones
    .command('list')
    .description('list the paired phones')
    .action(() => listPhones(getContext()));
  phones
    .command('remove')
    .description("end a phone's access")
    .argument('<phone>', 'its name or id')
    .action(reference => removePhone(getContext(), reference));

  const templates = program
    .command('templates')
    .description('manage the templates that sync with your phones');
  templates
    .command('list')
    .description('list the templates')
    .action(() => listTemplates(getContext()));
  templates
    .command('edit')
    .description('open a template in your EDITOR')
    .argument('[template]', 'its title, keyword or id; leave it out to create a template')
    .action(reference => editTemplate(getContext(), reference));
  templates
    .command('versions')
    .description('show the last five versions of a template that a sync replaced')
    .argument('<template>', 'its title, keyword or id')
    .action(reference => listTemplateVersions(getContext(), reference));
  templates
    .command('restore')
    .description('bring back a version that a sync replaced')
    .argument('<template>', 'its title, keyword or id')
    .argument('<version>', 'a number from "templates versions"')
    .action((reference, version) => restoreTemplateVersion(getContext(), reference, version));
  templates
    .command('import')
    .description('add the templates of a .keychime file')
    .argument('<file>', 'a file that a phone exported or sent')
    .action(file => importTemplates(getContext(), path.resolve(workingDirectory, file)));
  templates
    .command('delete')
    .description('delete a template here and on your phones')
    .argument('<template>', 'its title, keyword or id')
    .option('-y, --yes', 'do not ask first')
    .action((reference, {yes}) => deleteTemplate(getContext(), reference, Boolean(yes)));

  program
    .command('licence')
    .alias('license')
    .description("manage this desktop's paid tier")
    .command('activate')
    .description('check a licence key with the server and keep it')
    .argument('<key>', 'issued for the desktop id that "status" shows')
    .action(licenceKey => activateLicence(getContext(), licenceKey));

  return program;
}
