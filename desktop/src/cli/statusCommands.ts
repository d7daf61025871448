import type {ControlResults} from '../control/controlCommands';
import type {CommandContext} from './CommandContext';
import {formatCount, formatDateTime, formatTable} from './output';

type DaemonStatus = ControlResults['getStatus'];

const MAX_LISTED_SKIPPED_FILES = 20;

const INACTIVE_LICENCE_TEXTS = {
  none: 'no licence; see: npm run desktop help licence',
  unverified: 'the server has not confirmed the licence yet',
  invalid: 'the licence is not valid',
  expired: 'the licence has expired',
};

export function describeIndexProgress(progress: NonNullable<DaemonStatus['indexing']>): string {
  const processedText = progress.processedFileCount.toLocaleString('en-GB');
  return `Indexing: ${processedText} of ${formatCount(progress.totalFileCount, 'file')}`;
}

function describeLicence({licence}: NonNullable<DaemonStatus['backend']>): string {
  return licence.state === 'active'
    ? `active until ${formatDateTime(licence.expiresAt)}`
    : INACTIVE_LICENCE_TEXTS[licence.state];
}

function getBackendRows(backend: DaemonStatus['backend']): string[][] {
  if (!backend) {
    return [['Server', 'no backendUrl, so the paid tier and instant pass alerts are unavailable']];
  }
  return [
    ['Server', backend.isConnected ? 'connected' : 'not connected; retrying'],
    ['Paid tier', describeLicence(backend)],
  ];
}

export async function printStatus({terminal, callDaemon}: CommandContext): Promise<void> {
  const status = await callDaemon('getStatus', {});
  const {indexing, skippedFiles} = status;
  const progressText = indexing ? describeIndexProgress(indexing) : 'Up to date';
  terminal.printText(
    formatTable([
      ['Desktop', `${status.name}, version ${status.version}`],
      ['Desktop id', status.desktopId],
      ['Addresses', status.addresses.join(', ') || 'not on a local network'],
      ['Sources', status.sourceKinds.join(', ') || 'none'],
      ['Index', `${formatCount(status.itemCount, 'item')}. ${progressText}.`],
      ['Actions', status.actions.join(', ')],
      ['Phones', String(status.phoneCount)],
      ['Templates', String(status.templateCount)],
      ...getBackendRows(status.backend),
      ['Skipped', formatCount(skippedFiles.length, 'file')],
      ...skippedFiles
        .slice(0, MAX_LISTED_SKIPPED_FILES)
        .map(file => ['', `${file.path}: ${file.reason}`]),
    ]),
  );
}

export async function activateLicence(
  {terminal, callDaemon}: CommandContext,
  licenceKey: string,
): Promise<void> {
  const backend = await callDaemon('activateLicence', {licenceKey: licenceKey.replace(/\s+/g, '')});
  terminal.printText(`Paid tier: ${describeLicence(backend)}.`);
}
