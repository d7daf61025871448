import path from 'node:path';
import Database from 'libsql';
import {MINUTE_MS, startTestDesktop} from './support/startTestDesktop';
import {trackResource} from './support/testResources';

const COPY_ACTION = {actionName: 'Copy to clipboard', text: 'Hello'};

/** Makes each of the daemon's writes to `state.db` fail, as on a full disk. */
function lockState(dataDirectory: string): void {
  trackResource(new Database(path.join(dataDirectory, 'state.db'))).exec('BEGIN IMMEDIATE');
}

it('answers a read-only request when lastSeenAt cannot be stored', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  desktop.clock.now += 2 * MINUTE_MS;
  lockState(desktop.dataDirectory);

  expect(await phone.callMethod('listPasses', {})).toEqual({passes: []});
});

it('answers internalError and runs no action when the request id cannot be stored', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  lockState(desktop.dataDirectory);

  const result = phone.callMethod('runAction', COPY_ACTION);

  await expect(result).rejects.toMatchObject({code: 'internalError'});
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('returns the result of an action whose reply cannot be stored', async () => {
  const desktop = await startTestDesktop();
  const phone = await desktop.pairPhone();
  desktop.effects.writeClipboard.mockImplementation(async () => lockState(desktop.dataDirectory));

  expect(await phone.callMethod('runAction', COPY_ACTION)).toEqual({isRunning: false});
});
