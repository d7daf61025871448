import path from 'node:path';
import {lookup as lookUpMimeType} from 'mime-types';
import {computeHash} from '../../lib/computeHash';
import {decodeText} from '../../lib/decodeText';
import {MAX_TEXT_LENGTH, readFileRange} from './readFileBytes';
import type {IndexItem, SourceFile, SourceRecord} from './types';

const TEXT_MIME_TYPE_PATTERN = /^text\/|^application\/(json|xml|toml|sql|x-sql|x-sh|x-tex)$/;
/** Text formats that have no MIME type, or share their extension with a binary format. */
const TEXT_EXTENSION_PATTERN = /\.(cs|go|kt|php|py|rb|rs|rst|swift|tsx?|org)$/i;
const FRONT_MATTER_PATTERN = /^---\r?\n(\w+:.*?)\r?\n---(?:\r?\n|$)/s;
const HEADING_PATTERN = /^#[^\S\r\n]+(\S.*)/;

/** One stray NUL character does not make a text file binary. */
function isBinary(content: string): boolean {
  return content.indexOf('\0') !== content.lastIndexOf('\0');
}

function readText(file: SourceFile): string {
  return decodeText(readFileRange(file.path, 0, Math.min(file.size, MAX_TEXT_LENGTH)));
}

function createRecord(file: SourceFile, content: Omit<IndexItem, 'resultId'>): SourceRecord {
  const resultId = computeHash(`${content.properties.kind}\n${file.path}`);
  return {
    fingerprint: computeHash(JSON.stringify(content)),
    parse: () => ({item: {resultId, ...content}}),
  };
}

/** A note's title is its opening Markdown heading, or else its file name. */
export function readNoteFile(file: SourceFile): SourceRecord[] {
  const content = readText(file);
  if (isBinary(content)) {
    throw new Error('Not a text file: expected UTF-8, or UTF-16 with a byte order mark.');
  }
  const [frontMatterBlock = '', frontMatter = ''] = FRONT_MATTER_PATTERN.exec(content) ?? [];
  const body = content.slice(frontMatterBlock.length).trimStart();
  const [headingLine = '', heading] = HEADING_PATTERN.exec(body) ?? [];
  const {name} = path.parse(file.path);
  return [
    createRecord(file, {
      properties: {kind: 'note', title: heading?.trim() ?? name, date: file.modifiedAt},
      text: body.slice(headingLine.length),
      metadata: [name, frontMatter],
    }),
  ];
}

/** Reads the name of any file, and the content of a text file. */
export function readGenericFile(file: SourceFile): SourceRecord[] {
  const title = path.basename(file.path);
  const mimeType = lookUpMimeType(path.extname(title)) || 'application/octet-stream';
  const isTextFormat = TEXT_MIME_TYPE_PATTERN.test(mimeType) || TEXT_EXTENSION_PATTERN.test(title);
  const content = isTextFormat ? readText(file) : '';
  const text = isBinary(content) ? '' : content;
  return [
    createRecord(file, {
      properties: {
        kind: 'file',
        title,
        date: file.modifiedAt,
        directory: file.displayDirectory,
        size: file.size,
        mimeType: text && !TEXT_MIME_TYPE_PATTERN.test(mimeType) ? 'text/plain' : mimeType,
      },
      text,
      metadata: [file.displayDirectory],
    }),
  ];
}
