import {once} from 'node:events';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {configSchema} from '../config/configSchema';
import {readYamlFile} from '../config/readYamlFile';
import {STARTER_CONFIG} from '../config/starterConfig';
import type {IndexStatus} from '../search';
import {startDaemon, type DaemonOptions} from '../startDaemon';
import {formatCount} from './output';
import {describeIndexProgress} from './statusCommands';
import type {Terminal} from './terminal';

const PROGRESS_INTERVAL_MS = 2000;

export type SystemServices = Pick<DaemonOptions, 'effects' | 'advertiseService' | 'getNow'>;

function getFirstRunText(configPath: string): string {
  return `Welcome to Keychime. Your configuration file has been created:

  ${configPath}

1. Open it and list the folders that your phone may search, and any actions of your own.
   The file explains each setting.
2. Start the companion:        npm run desktop start
3. Pair, in another terminal:  npm run desktop pair`;
}

/** Reports the first indexing run and any long one; a single changed file is not logged. */
function createProgressReporter(terminal: Terminal, getNow: () => number) {
  let isSummaryDue = true;
  let nextReportAt: number | undefined;
  return (status: IndexStatus) => {
    if (!status.isIndexing) {
      if (isSummaryDue) {
        terminal.printText(`The index is up to date: ${formatCount(status.itemCount, 'item')}.`);
      }
      isSummaryDue = false;
      nextReportAt = undefined;
      return;
    }
    nextReportAt ??= getNow() + PROGRESS_INTERVAL_MS;
    if (getNow() >= nextReportAt) {
      terminal.printText(describeIndexProgress(status));
      isSummaryDue = true;
      nextReportAt = getNow() + PROGRESS_INTERVAL_MS;
    }
  };
}

/** Runs the daemon until it receives a stop signal. */
export async function runDaemon(
  terminal: Terminal,
  dataDirectory: string,
  services: SystemServices,
): Promise<void> {
  const configPath = path.join(dataDirectory, 'config.yaml');
  if (!existsSync(configPath)) {
    mkdirSync(dataDirectory, {recursive: true, mode: 0o700});
    writeFileSync(configPath, STARTER_CONFIG);
    terminal.printText(getFirstRunText(configPath));
    return;
  }

  const stopRequest = once(terminal.createStopSignal(), 'abort');
  const daemon = await startDaemon({
    ...services,
    dataDirectory,
    config: readYamlFile(configPath, configSchema),
    logMessage: terminal.printText,
    onIndexStatusChange: createProgressReporter(terminal, services.getNow),
    onActionRun: actionName => terminal.printText(`Ran "${actionName}".`),
  });
  const {name, addresses, sourceKinds, phoneCount} = await daemon.control.getStatus({});
  terminal.printText(`${name} is listening on ${addresses.join(', ') || `port ${daemon.port}`}.`);
  terminal.printText(`Configuration: ${configPath}`);
  if (sourceKinds.length === 0) {
    terminal.printText('There is nothing to search yet: the configuration lists no sources.');
  }
  if (phoneCount === 0) {
    terminal.printText('To pair a phone, run this in another terminal: npm run desktop pair');
  }
  await stopRequest;
  await daemon.close();
}
