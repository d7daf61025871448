import {setTimeout} from 'node:timers/promises';
import {UserError} from '../errors';
import type {CommandContext} from './CommandContext';
import {findByReference} from './findByReference';
import {formatDateTime, formatShortId, formatTable} from './output';

const POLL_INTERVAL_MS = 250;

/** Returns the name of the phone that used `secret`. */
async function waitForScan(
  {callDaemon}: CommandContext,
  secret: string,
  stopSignal: AbortSignal,
): Promise<string> {
  while (!stopSignal.aborted) {
    const {status, phone} = await callDaemon('getPairingOffer', {secret});
    if (phone) {
      return phone.name;
    }
    if (status === 'expired') {
      throw new UserError('The code has expired. Run the command again for a new one.');
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new UserError('Pairing was cancelled. The code no longer works.');
}

export async function pairPhone(context: CommandContext): Promise<void> {
  const {terminal, callDaemon} = context;
  const stopSignal = terminal.createStopSignal();
  const {secret, link} = await callDaemon('createPairingOffer', {});
  try {
    terminal.printQrCode(link);
    terminal.printText(`Scan this code in Keychime within five minutes, or paste:\n\n${link}\n`);
    const phoneName = await waitForScan(context, secret, stopSignal);
    const question = `Allow "${phoneName}" to search this computer and run its actions?`;
    if (await terminal.askConfirmation(question, stopSignal)) {
      await callDaemon('approvePairingOffer', {secret});
      terminal.printText(`Paired with ${phoneName}.`);
    } else {
      terminal.printText(`Refused ${phoneName}.`);
    }
  } finally {
    await callDaemon('closePairingOffer', {secret});
  }
}

export async function listPhones({terminal, callDaemon}: CommandContext): Promise<void> {
  const rows = (await callDaemon('listPhones', {})).map(phone => [
    formatShortId(phone.id),
    phone.name,
    formatDateTime(phone.pairedAt),
    formatDateTime(phone.lastSeenAt),
  ]);
  terminal.printText(
    rows.length > 0
      ? formatTable([['ID', 'NAME', 'PAIRED', 'LAST SEEN'], ...rows])
      : 'No phone is paired. To pair one: npm run desktop pair',
  );
}

export async function removePhone(
  {terminal, callDaemon}: CommandContext,
  reference: string,
): Promise<void> {
  const phones = await callDaemon('listPhones', {});
  const phone = findByReference(phones, reference, 'phone', ({name}) => [name]);
  await callDaemon('removePhone', {phoneId: phone.id});
  terminal.printText(`Removed ${phone.name}.`);
}
