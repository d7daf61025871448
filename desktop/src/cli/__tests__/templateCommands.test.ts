import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  createTemplate,
  encodeTemplateFile,
  syncLibrary,
  type TemplateDraft,
  type TemplateFileEntry,
} from '@keychime/protocol';
import {createMemoryLibrary} from '../../../../test/createMemoryLibrary';
import {startTestDesktop} from '../../__tests__/support/startTestDesktop';
import {trackResource} from '../../__tests__/support/testResources';
import {createCommandLine} from './commandLineSupport';

const DRAFT: TemplateDraft = {
  title: 'Greeting',
  keyword: ';hi',
  body: 'Hello {{name}}: # 1\n\n',
  blanks: [{key: 'name', label: 'Name', type: 'text', source: 'userName', required: false}],
  shareTypes: ['text'],
  isAction: false,
};
const EXPORTED_RECORD = createTemplate(DRAFT, {now: 1000, createId: () => 'exported-id'});

async function startWithTemplates(drafts: TemplateDraft[]) {
  const desktop = await startTestDesktop();
  const commandLine = createCommandLine(desktop.dataDirectory);
  const listTemplates = () => desktop.getControl().listTemplates({});
  const templates = await Promise.all(
    drafts.map(draft => desktop.getControl().saveTemplate({draft})),
  );
  const importEntries = (entries: TemplateFileEntry[]) => {
    writeFileSync(path.join(desktop.dataDirectory, 'a.keychime'), encodeTemplateFile(entries));
    return commandLine.runCommand('templates', 'import', 'a.keychime');
  };
  return {...commandLine, desktop, templates, listTemplates, importEntries};
}

it('lists the title and keyword of each template', async () => {
  const {runCommand, getOutput} = await startWithTemplates([DRAFT]);

  await runCommand('templates', 'list');

  expect(getOutput()).toMatch(/Greeting +;hi/);
});

it('changes only the edited property of a template', async () => {
  const {runCommand, editText, listTemplates} = await startWithTemplates([DRAFT]);
  editText.mockImplementation(text => text.replace('Greeting', 'Welcome'));

  await runCommand('templates', 'edit', ';hi');

  expect(await listTemplates()).toMatchObject([{...DRAFT, title: 'Welcome'}]);
});

it('keeps the timestamp of a template that is closed unchanged', async () => {
  const {runCommand, templates, listTemplates} = await startWithTemplates([DRAFT]);

  await runCommand('templates', 'edit', 'Greeting');

  expect(await listTemplates()).toEqual(templates);
});

it('creates a template after an unmatched token is corrected in a second edit', async () => {
  const {runCommand, editText, terminal, getOutput, listTemplates} = await startWithTemplates([]);
  editText.mockReturnValueOnce('title: Trip\nbody: To {{city}}\n');
  editText.mockImplementationOnce(text => `${text}blanks: [{key: city}]`);
  terminal.askConfirmation.mockResolvedValueOnce(true);

  await runCommand('templates', 'edit');

  expect(getOutput()).toContain('{{city}} has no blank');
  expect(await listTemplates()).toMatchObject([
    {title: 'Trip', blanks: [{key: 'city', type: 'text'}]},
  ]);
});

it('saves nothing and keeps the typed text when the keyword is in use', async () => {
  const {runCommand, editText, listTemplates} = await startWithTemplates([DRAFT]);
  const typedText = 'title: Other\nkeyword: ;HI\nbody: Text';
  editText.mockReturnValue(typedText);

  const message = await runCommand('templates', 'edit').catch(error => error.message);

  const filePath = message.split('Your text is in ')[1];
  trackResource({close: () => rmSync(path.dirname(filePath), {recursive: true})});
  expect(readFileSync(filePath, 'utf8')).toBe(typedText);
  expect(await listTemplates()).toHaveLength(1);
});

it('deletes nothing without confirmation', async () => {
  const {runCommand, templates, listTemplates} = await startWithTemplates([DRAFT]);

  await runCommand('templates', 'delete', 'Greeting');

  expect(await listTemplates()).toEqual(templates);
});

it('syncs a confirmed deletion to a phone as a tombstone', async () => {
  const {runCommand, desktop, templates} = await startWithTemplates([DRAFT]);
  const phone = await desktop.pairPhone();
  const library = createMemoryLibrary(templates);

  await runCommand('templates', 'delete', 'Greeting', '--yes');
  await syncLibrary(library, params => phone.callMethod('syncTemplates', params));

  expect(library.listTemplates()).toMatchObject([{deleted: true, body: ''}]);
});

it('imports an exported record with its id and timestamps', async () => {
  const {importEntries, listTemplates} = await startWithTemplates([]);

  await importEntries([EXPORTED_RECORD]);

  expect(await listTemplates()).toEqual([EXPORTED_RECORD]);
});

it('keeps a newer edit when an older export is imported', async () => {
  const {importEntries, desktop, listTemplates} = await startWithTemplates([]);
  await importEntries([EXPORTED_RECORD]);
  await desktop
    .getControl()
    .saveTemplate({draft: {...DRAFT, title: 'Newer'}, templateId: EXPORTED_RECORD.id});

  await importEntries([EXPORTED_RECORD]);

  expect(await listTemplates()).toMatchObject([{title: 'Newer'}]);
});

it('restores a deleted template from an older export', async () => {
  const {importEntries, runCommand, listTemplates} = await startWithTemplates([]);
  await importEntries([EXPORTED_RECORD]);
  await runCommand('templates', 'delete', 'Greeting', '--yes');

  await importEntries([EXPORTED_RECORD]);

  expect(await listTemplates()).toMatchObject([{...DRAFT, id: EXPORTED_RECORD.id}]);
});

it('numbers a keyword in use once when the same file is imported twice', async () => {
  const {importEntries, listTemplates} = await startWithTemplates([DRAFT]);

  await importEntries([{...DRAFT, title: 'Other'}]);
  await importEntries([{...DRAFT, title: 'Other'}]);

  expect(await listTemplates()).toMatchObject([{keyword: ';hi'}, {keyword: ';hi2'}]);
});

it('fails with "No templates found" for a file without a valid entry', async () => {
  const {importEntries} = await startWithTemplates([]);

  await expect(importEntries([{...DRAFT, blanks: []}])).rejects.toThrow('No templates found');
});
