import {UserError} from '../errors';
import type {CommandContext} from './CommandContext';
import {formatDateTime} from './output';
import {findTemplate} from './templateCommands';

export async function listTemplateVersions(
  context: CommandContext,
  reference: string,
): Promise<void> {
  const {terminal, callDaemon} = context;
  const template = await findTemplate(context, reference);
  const versions = await callDaemon('listTemplateVersions', {templateId: template.id});
  const paragraphs = versions.map(
    ({title, body, updatedAt}, index) =>
      `Version ${index + 1}: "${title}", edited ${formatDateTime(updatedAt)}\n${body}`,
  );
  terminal.printText(paragraphs.join('\n\n') || `No sync has replaced "${template.title}".`);
}

/** `versionNumber` starts at 1, as `listTemplateVersions` prints it. */
export async function restoreTemplateVersion(
  context: CommandContext,
  reference: string,
  versionNumber: string,
): Promise<void> {
  const {terminal, callDaemon} = context;
  const {id: templateId, title} = await findTemplate(context, reference);
  const versions = await callDaemon('listTemplateVersions', {templateId});
  const version = versions[Number(versionNumber) - 1];
  if (!version) {
    throw new UserError(`"${title}" has no version ${versionNumber}.`);
  }
  await callDaemon('restoreTemplateVersion', {version});
  terminal.printText(`Restored "${version.title}".`);
}
