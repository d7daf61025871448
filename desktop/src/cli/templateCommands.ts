import {mkdtempSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  assertTemplateFileSize,
  decodeTemplateFile,
  type Template,
  type TemplateFileContent,
} from '@keychime/protocol';
import {readYamlFile} from '../config/readYamlFile';
import {getErrorMessage, UserError} from '../errors';
import {formatTemplateYaml, templateYamlSchema} from '../templates/templateYaml';
import type {CommandContext} from './CommandContext';
import {findByReference} from './findByReference';
import {formatCount, formatShortId, formatTable} from './output';

export async function findTemplate(
  {callDaemon}: CommandContext,
  reference: string,
): Promise<Template> {
  const templates = await callDaemon('listTemplates', {});
  return findByReference(templates, reference, 'template', ({title, keyword}) => [title, keyword]);
}

export async function listTemplates({terminal, callDaemon}: CommandContext): Promise<void> {
  const rows = (await callDaemon('listTemplates', {})).map(template => [
    formatShortId(template.id),
    template.title,
    template.keyword ?? '',
    (template.isAction && template.desktopAction) || '',
  ]);
  terminal.printText(
    rows.length > 0
      ? formatTable([['ID', 'TITLE', 'KEYWORD', 'ACTION'], ...rows])
      : 'There are no templates yet. To write one: npm run desktop templates edit',
  );
}

/** Returns the message for the user. Throws a `UserError` if the file's content is invalid. */
async function saveEditedFile(
  {callDaemon}: CommandContext,
  filePath: string,
  template: Template | undefined,
): Promise<string> {
  // Saving unchanged text would overwrite an edit that a phone made in the meantime.
  if (readFileSync(filePath, 'utf8') === formatTemplateYaml(template)) {
    return 'Nothing changed.';
  }
  const draft = readYamlFile(filePath, templateYamlSchema);
  await callDaemon('saveTemplate', {draft, templateId: template?.id});
  return `Saved "${draft.title}".`;
}

export async function editTemplate(context: CommandContext, reference?: string): Promise<void> {
  const {terminal, callDaemon} = context;
  // Fails before the user has typed anything if the daemon is not running.
  await callDaemon('getStatus', {});
  const template = reference === undefined ? undefined : await findTemplate(context, reference);
  const directory = mkdtempSync(path.join(tmpdir(), 'keychime-'));
  const filePath = path.join(directory, 'template.yaml');
  writeFileSync(filePath, formatTemplateYaml(template));

  do {
    try {
      await terminal.editFile(filePath);
      terminal.printText(await saveEditedFile(context, filePath, template));
      rmSync(directory, {recursive: true});
      return;
    } catch (error) {
      terminal.printText(getErrorMessage(error));
    }
  } while (await terminal.askConfirmation('Edit it again?'));
  throw new UserError(`The template was not saved. Your text is in ${filePath}`);
}

function readTemplateFile(filePath: string): TemplateFileContent {
  try {
    assertTemplateFileSize(statSync(filePath).size);
    return decodeTemplateFile(readFileSync(filePath));
  } catch (error) {
    throw new UserError(`Cannot import ${filePath}: ${getErrorMessage(error)}`);
  }
}

export async function importTemplates(
  {terminal, callDaemon}: CommandContext,
  filePath: string,
): Promise<void> {
  const {templates: entries, invalidEntries} = readTemplateFile(filePath);
  for (const {index, title} of invalidEntries) {
    terminal.printText(`Skipped "${title || `entry ${index + 1}`}": It is not a valid template.`);
  }
  if (entries.length === 0) {
    throw new UserError('No templates found: the file has no valid entry.');
  }
  const outcomes = await callDaemon('importTemplates', {entries});
  for (const {title, isImported, notes} of outcomes.filter(outcome => outcome.notes.length > 0)) {
    terminal.printText(`${isImported ? 'Imported' : 'Skipped'} "${title}": ${notes.join(' ')}`);
  }
  const importedCount = outcomes.filter(outcome => outcome.isImported).length;
  terminal.printText(`${formatCount(importedCount, 'template')} imported.`);
}

export async function deleteTemplate(
  context: CommandContext,
  reference: string,
  isConfirmed: boolean,
): Promise<void> {
  const {terminal, callDaemon} = context;
  const {id, title} = await findTemplate(context, reference);
  if (!isConfirmed && !(await terminal.askConfirmation(`Delete "${title}" on all your devices?`))) {
    terminal.printText('Nothing was deleted.');
    return;
  }
  await callDaemon('deleteTemplate', {templateId: id});
  terminal.printText(`Deleted "${title}".`);
}
