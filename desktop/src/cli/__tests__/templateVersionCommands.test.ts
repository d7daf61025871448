import {createTombstone, type Template} from '@keychime/protocol';
import {START_TIME, startTestDesktop} from '../../__tests__/support/startTestDesktop';
import {createCommandLine} from './commandLineSupport';

const DRAFT = {title: 'Note', body: 'Desktop text', blanks: [], shareTypes: [], isAction: false};

/** Saves `DRAFT` on the desktop, then syncs a newer phone edit for each of `phoneBodies`. */
async function startWithPhoneEdits(phoneBodies: string[]) {
  const desktop = await startTestDesktop();
  const control = desktop.getControl();
  const phone = await desktop.pairPhone();
  const template = await control.saveTemplate({draft: DRAFT});
  const sendRecord = (record: Template) =>
    phone.callMethod('syncTemplates', {step: 'exchange', templates: [record], requestedIds: []});
  for (const [index, body] of phoneBodies.entries()) {
    await sendRecord({...template, body, updatedAt: START_TIME + index + 1});
  }
  const listVersionBodies = async () =>
    (await control.listTemplateVersions({templateId: template.id})).map(({body}) => body);
  return {
    ...createCommandLine(desktop.dataDirectory),
    control,
    template,
    sendRecord,
    listVersionBodies,
  };
}

it('prints the desktop edit that a newer phone edit replaced', async () => {
  const {runCommand, getOutput} = await startWithPhoneEdits(['Phone text']);

  await runCommand('templates', 'versions', 'Note');

  expect(getOutput()).toMatch(/^Version 1: "Note", edited .*\nDesktop text$/);
});

it('keeps the five most recently replaced versions', async () => {
  const {listVersionBodies} = await startWithPhoneEdits(['1', '2', '3', '4', '5', '6']);

  expect(await listVersionBodies()).toEqual(['5', '4', '3', '2', '1']);
});

it('keeps no version when a sync changes only the timestamp', async () => {
  const {listVersionBodies} = await startWithPhoneEdits([DRAFT.body]);

  expect(await listVersionBodies()).toEqual([]);
});

it('restores a version with a timestamp newer than the phone edit', async () => {
  const {runCommand, control} = await startWithPhoneEdits(['Phone text']);

  await runCommand('templates', 'restore', 'Note', '1');

  expect(await control.listTemplates({})).toMatchObject([{...DRAFT, updatedAt: START_TIME + 2}]);
});

it('keeps the content that a restore replaces as the newest version', async () => {
  const {runCommand, listVersionBodies} = await startWithPhoneEdits(['Phone text']);

  await runCommand('templates', 'restore', 'Note', '1');

  expect(await listVersionBodies()).toEqual(['Phone text', DRAFT.body]);
});

it('refuses a version number that is not listed', async () => {
  const {runCommand} = await startWithPhoneEdits(['Phone text']);

  await expect(runCommand('templates', 'restore', 'Note', '2')).rejects.toThrow('no version 2');
});

it('deletes the versions when a tombstone arrives', async () => {
  const {template, sendRecord, listVersionBodies} = await startWithPhoneEdits(['Phone text']);

  await sendRecord(createTombstone(template, START_TIME + 2));

  expect(await listVersionBodies()).toEqual([]);
});
