import {isUtf8} from 'node:buffer';
import {appendFileSync, mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Appends `text` on lines of its own, creating the note if necessary. */
export function appendToNote(notePath: string, text: string): void {
  mkdirSync(path.dirname(notePath), {recursive: true});
  const bytes = readFileSync(notePath, {flag: 'a+'});
  if (!isUtf8(bytes)) {
    throw new Error('the note is not UTF-8 text, so appending would damage it');
  }
  const content = bytes.toString();
  const separator = content === '' || content.endsWith('\n') ? '' : '\n';
  const lines = `${separator}${text.trimEnd()}\n`;
  appendFileSync(notePath, content.includes('\r\n') ? lines.replace(/\r?\n/g, '\r\n') : lines);
}
