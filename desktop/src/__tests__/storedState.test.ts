import {readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createDesktopClient, syncLibrary} from '@keychime/protocol';
import Database from 'libsql';
import {createMemoryLibrary} from '../../../test/createMemoryLibrary';
import {readControlFile} from '../control/controlFile';
import {START_TIME, startTestDesktop} from './support/startTestDesktop';
import {createTestDirectory} from './support/testResources';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const COPY_ACTION = {actionName: 'Copy to clipboard', text: 'Hello'};
const DRAFT = {title: 'Thanks', body: 'Thank you', blanks: [], shareTypes: [], isAction: false};

function createDataDirectory(sql: string): string {
  const dataDirectory = createTestDirectory();
  const database = new Database(path.join(dataDirectory, 'state.db'));
  database.exec(sql);
  database.close();
  return dataDirectory;
}

/** The fixture is what a released version wrote. Add a file for a new version; never edit one. */
async function startFromVersion1() {
  const readFixture = (name: string) => readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
  const desktop = await startTestDesktop({
    dataDirectory: createDataDirectory(readFixture('state-v1.sql')),
  });
  const phone = createDesktopClient({
    ...JSON.parse(readFixture('state-v1-phone.json')),
    getNow: () => START_TIME,
    sendEnvelope: desktop.sendEnvelope,
  });
  return {desktop, phone};
}

it('syncs the stored templates to the stored phone from version 1 state', async () => {
  const {phone} = await startFromVersion1();
  const library = createMemoryLibrary();

  await syncLibrary(library, params => phone.callMethod('syncTemplates', params));

  expect(library.listTemplates()).toMatchObject([
    {title: 'Greeting', body: 'Hello {{name}}', blanks: [{key: 'name'}]},
    {title: 'Old address', deleted: true},
  ]);
});

it('answers outcomeUnknown and runs nothing for a request that a crash interrupted', async () => {
  const {desktop, phone} = await startFromVersion1();

  const result = phone.callMethod('runAction', COPY_ACTION, {requestId: 'interrupted'});

  await expect(result).rejects.toMatchObject({code: 'outcomeUnknown'});
  expect(desktop.effects.writeClipboard).not.toHaveBeenCalled();
});

it('keeps the identity and the templates across a restart', async () => {
  const desktop = await startTestDesktop();
  const {desktopId} = desktop.getDaemon();
  const template = await desktop.getControl().saveTemplate({draft: DRAFT});

  await desktop.restartDaemon();

  expect(desktop.getDaemon().desktopId).toBe(desktopId);
  expect(await desktop.getControl().listTemplates({})).toEqual([template]);
});

it('refuses state from a newer version', async () => {
  const dataDirectory = createDataDirectory('PRAGMA user_version = 2');

  await expect(startTestDesktop({dataDirectory})).rejects.toThrow('needs a newer version');
});

it('refuses a damaged state file and leaves it unchanged', async () => {
  const dataDirectory = createTestDirectory();
  const statePath = path.join(dataDirectory, 'state.db');
  writeFileSync(statePath, 'damaged');

  await expect(startTestDesktop({dataDirectory})).rejects.toThrow(`Cannot read ${statePath}`);
  expect(readFileSync(statePath, 'utf8')).toBe('damaged');
});

it('refuses a second daemon on the same data directory', async () => {
  const {dataDirectory} = await startTestDesktop();

  await expect(startTestDesktop({dataDirectory})).rejects.toThrow('already running');
});

it.each(['.', 'state.db', 'control.json'])('gives only the owner access to %s', async name => {
  const {dataDirectory} = await startTestDesktop();

  expect(statSync(path.join(dataDirectory, name)).mode & 0o077).toBe(0);
});

it('answers 401 to a control request without the token', async () => {
  const {dataDirectory} = await startTestDesktop();

  const response = await fetch(`${readControlFile(dataDirectory)?.url}/createPairingOffer`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: '{}',
  });

  expect(response.status).toBe(401);
});
