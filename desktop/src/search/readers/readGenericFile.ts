import path from 'node:path';
import {lookup as lookUpMimeType} from 'mime-types';
import {createFileRecord} from './createFileRecord';
import {listEncodingErrors} from './invalidRecords';
import {readFileText} from './readFileText';
import type {SourceFile, SourceRecord} from './types';

const TEXT_MIME_TYPE_PATTERN = /^text\/|^application\/(json|xml|toml|sql|x-sql|x-sh|x-tex)$/;
/** Text formats that have no text MIME type, or share their extension with a binary format. */
const TEXT_EXTENSION_PATTERN =
  /^\.(adoc|bat|bib|cfg|cs|go|hpp|[cm]?js|kt|org|php|ps1|py|rb|rs|rst|srt|swift|tsx?)$/i;

/** Reads the name of any file, and the content of a text file. */
export function readGenericFile(file: SourceFile): SourceRecord[] {
  const {base: title, ext: extension} = path.parse(file.path);
  const directory = path.posix.dirname(
    `${path.basename(file.sourceDirectory)}/${file.relativePath}`,
  );
  const mimeType = lookUpMimeType(extension) || 'application/octet-stream';
  const hasTextMimeType = TEXT_MIME_TYPE_PATTERN.test(mimeType);
  const canBeText = hasTextMimeType || extension === '' || TEXT_EXTENSION_PATTERN.test(extension);
  const text = canBeText ? (readFileText(file) ?? '') : '';
  const record = createFileRecord(file, {
    properties: {
      kind: 'file',
      title,
      date: file.modifiedAt,
      directory,
      size: file.size,
      mimeType: text && !hasTextMimeType ? 'text/plain' : mimeType,
    },
    text,
    metadata: [directory],
  });
  return [record, ...listEncodingErrors(text)];
}
