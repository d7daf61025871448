import path from 'node:path';
import {convertMarkdownToText} from './convertMarkdownToText';
import {createFileRecord} from './createFileRecord';
import {listEncodingErrors} from './invalidRecords';
import {readFileText} from './readFileText';
import type {SourceFile, SourceRecord} from './types';

const FRONT_MATTER_PATTERN = /^\s*--- *\n([\w-]+:.*?)\n--- *(?:\n|$)/s;
const HEADING_PATTERN = /^#[^\S\n]+(\S.*)/;

/** A note's title is its opening Markdown heading, or else its file name. */
export function readNoteFile(file: SourceFile): SourceRecord[] {
  const content = readFileText(file)?.replace(/\r\n?/g, '\n');
  if (content === undefined) {
    throw new Error('Not a text file: expected UTF-8, or UTF-16 with a byte order mark.');
  }
  const [frontMatterBlock = '', frontMatter = ''] = FRONT_MATTER_PATTERN.exec(content) ?? [];
  const body = content.slice(frontMatterBlock.length).trimStart();
  const [headingLine = '', heading = ''] = HEADING_PATTERN.exec(body) ?? [];
  const text = body.slice(headingLine.length);
  const {name, ext} = path.parse(file.path);
  const isMarkdown = /^\.(md|markdown)$/i.test(ext);
  const title = (isMarkdown ? convertMarkdownToText(headingLine) : heading.trim()) || name;
  const record = createFileRecord(file, {
    properties: {kind: 'note', title, date: file.modifiedAt},
    text: isMarkdown ? convertMarkdownToText(text) : text,
    metadata: [name, ...frontMatter.split('\n')],
  });
  return [record, ...listEncodingErrors(content)];
}
