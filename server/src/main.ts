import {Command, Option} from 'commander';
import {runLicenceCommand} from './cli/runLicenceCommand';
import {runServeCommand} from './cli/runServeCommand';

const program = new Command('keychime-server').description(
  'The Keychime backend. It reads its configuration from the environment: see docs/server.md.',
);

program.command('serve', {isDefault: true}).description('run the server').action(runServeCommand);

program
  .command('licence')
  .description('print a licence key that gives a desktop the paid tier')
  .addOption(
    new Option('--period <period>', 'billing period')
      .choices(['month', 'year'])
      .makeOptionMandatory(),
  )
  .option('--last-day <YYYY-MM-DD>', 'last valid day in UTC (default: one period from now)')
  .requiredOption('--desktop-id <id>', 'the id that "npm run desktop status" shows')
  .action(runLicenceCommand);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
