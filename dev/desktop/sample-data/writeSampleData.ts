import {mkdir, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Sources} from '../../../desktop/src/search';
import {createSampleFiles} from './sampleFiles';

/** Writes sample files of every kind, dated relative to `now`, and returns their sources. */
export async function writeSampleData(directory: string, now: number): Promise<Sources> {
  for (const {relativePath, content, modifiedAt} of createSampleFiles(now)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
    await utimes(filePath, new Date(modifiedAt), new Date(modifiedAt));
  }
  return {
    mail: [path.resolve(directory, 'Mail')],
    messages: [path.resolve(directory, 'Chats')],
    notes: [path.resolve(directory, 'Notes')],
    files: [path.resolve(directory, 'Documents')],
    contacts: [path.resolve(directory, 'Contacts')],
  };
}
