import {execFileSync} from 'node:child_process';
import {existsSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {generateKeyPair, parsePairingLink, requestPairing} from '@keychime/protocol';
import {waitUntil} from '../../../../test/backend/waitUntil';
import {MINUTE_MS, startTestDesktop} from '../../__tests__/support/startTestDesktop';
import {createTestDirectory} from '../../__tests__/support/testResources';
import {removeControlCharacters} from '../output';
import {createCommandLine} from './commandLineSupport';

/** Runs `pair` until it shows its QR code. */
async function startPairCommand() {
  const desktop = await startTestDesktop();
  const commandLine = createCommandLine(desktop.dataDirectory);
  const completion = commandLine.runCommand('pair');
  await waitUntil(() => commandLine.terminal.printQrCode.mock.lastCall);
  const parsedLink = parsePairingLink(commandLine.terminal.printQrCode.mock.lastCall[0]);
  if (parsedLink.status !== 'valid') {
    throw new Error(`The QR code has status "${parsedLink.status}"`);
  }
  const phone = {publicKey: (await generateKeyPair()).publicKey, name: 'Pixel'};
  const sendRequest = () => requestPairing(parsedLink.link, phone, desktop.sendEnvelope);
  return {desktop, commandLine, completion, sendRequest};
}

it('loads the production entry point and prints the commands for --help', () => {
  const args = ['--import=tsx', require.resolve('../../main'), '--help'];

  expect(execFileSync(process.execPath, args, {encoding: 'utf8'})).toMatch(
    /start.*pair.*templates/s,
  );
});

it('writes a configuration file and prints its path on the first run', async () => {
  const dataDirectory = path.join(createTestDirectory(), 'data');
  const commandLine = createCommandLine(dataDirectory);

  await commandLine.runCommand('start');

  const configPath = path.join(dataDirectory, 'config.yaml');
  expect(existsSync(configPath)).toBe(true);
  expect(commandLine.getOutput()).toContain(configPath);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with advertise: %s, starts and stops advertising %d times',
  async (advertise, expectedCount) => {
    const dataDirectory = createTestDirectory();
    writeFileSync(
      path.join(dataDirectory, 'config.yaml'),
      `network: {host: 127.0.0.1, port: 0, advertise: ${advertise}}`,
    );
    const commandLine = createCommandLine(dataDirectory);
    const completion = commandLine.runCommand('start');
    await waitUntil(() => commandLine.getOutput().includes('is listening'));

    commandLine.requestStop();
    await completion;

    expect(commandLine.advertiseService).toHaveBeenCalledTimes(expectedCount);
    expect(commandLine.stopAdvertising).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports the start command when the daemon is not running', async () => {
  const commandLine = createCommandLine(createTestDirectory());

  await expect(commandLine.runCommand('status')).rejects.toThrow('npm run desktop start');
});

it('prints the paid tier as unavailable in the status without a backendUrl', async () => {
  const commandLine = createCommandLine((await startTestDesktop()).dataDirectory);

  await commandLine.runCommand('status');

  expect(commandLine.getOutput()).toMatch(/no backendUrl.*unavailable/);
});

it('prints the desktopId, for which a licence key is issued, in the status', async () => {
  const desktop = await startTestDesktop();
  const commandLine = createCommandLine(desktop.dataDirectory);

  await commandLine.runCommand('status');

  expect(commandLine.getOutput()).toContain(desktop.getDaemon().desktopId);
});

it.each([
  [true, 'approved'],
  [false, 'refused'],
])(
  'with the confirmation %s, replies to the named phone with status %s',
  async (answer, expectedStatus) => {
    const {commandLine, completion, sendRequest} = await startPairCommand();
    commandLine.terminal.askConfirmation.mockResolvedValue(answer);

    await sendRequest();
    await completion;

    expect(commandLine.terminal.askConfirmation.mock.lastCall?.[0]).toContain('"Pixel"');
    expect(await sendRequest()).toMatchObject({status: expectedStatus});
  },
);

it('expires the code when pair is interrupted', async () => {
  const {commandLine, completion, sendRequest} = await startPairCommand();

  commandLine.requestStop();

  await expect(completion).rejects.toThrow('cancelled');
  expect(await sendRequest()).toEqual({status: 'expired'});
});

it('ends pair when the code expires', async () => {
  const {desktop, completion} = await startPairCommand();

  desktop.clock.now += 6 * MINUTE_MS;

  await expect(completion).rejects.toThrow('expired');
});

it('lists only the other phone after one is removed by name', async () => {
  const desktop = await startTestDesktop();
  await desktop.pairPhone({name: 'Pixel'});
  await desktop.pairPhone({name: 'iPhone'});
  await createCommandLine(desktop.dataDirectory).runCommand('phones', 'remove', 'pixel');
  const commandLine = createCommandLine(desktop.dataDirectory);

  await commandLine.runCommand('phones', 'list');

  expect(commandLine.getOutput()).toContain('iPhone');
  expect(commandLine.getOutput()).not.toContain('Pixel');
});

it('removes no phone when two have the given name', async () => {
  const desktop = await startTestDesktop();
  await desktop.pairPhone({name: 'iPhone'});
  await desktop.pairPhone({name: 'iPhone'});

  const completion = createCommandLine(desktop.dataDirectory).runCommand(
    'phones',
    'remove',
    'iPhone',
  );

  await expect(completion).rejects.toThrow('Use one of the ids');
  expect(await desktop.getControl().listPhones({})).toHaveLength(2);
});

it('replaces terminal escape characters and keeps line feeds', () => {
  expect(removeControlCharacters('a\u001b[2J\nb\r')).toBe('a [2J\nb ');
});
