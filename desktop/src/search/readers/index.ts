import type {SearchKind} from '@keychime/protocol';
import {readChatFile} from './readChatFile';
import {readContactFile} from './readContactFile';
import {readGenericFile} from './readGenericFile';
import {readMailFile} from './readMailFile';
import {readNoteFile} from './readNoteFile';
import type {FileReader} from './types';

const ANY_FILE_PATTERN = /./;

/** Which files a source of each kind consists of, and how to read them. */
export const SOURCE_FORMATS: Record<SearchKind, {filePattern: RegExp; readFile: FileReader}> = {
  // Maildir messages and Thunderbird's mbox files have no extension.
  mail: {filePattern: ANY_FILE_PATTERN, readFile: readMailFile},
  message: {filePattern: /\.(txt|json|zip)$/i, readFile: readChatFile},
  note: {filePattern: /\.(md|markdown|txt|text)$/i, readFile: readNoteFile},
  file: {filePattern: ANY_FILE_PATTERN, readFile: readGenericFile},
  contact: {filePattern: /\.(vcf|vcard)$/i, readFile: readContactFile},
};
