import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createTestDirectory} from '../../__tests__/support/testResources';
import {appendToNote} from '../appendToNote';

function createNote(content: string | Buffer): string {
  const notePath = path.join(createTestDirectory(), 'note.md');
  writeFileSync(notePath, content);
  return notePath;
}

it.each([
  ['a final line feed', 'Old\n', 'Old\nOne\nTwo\n'],
  ['no final line feed', 'Old', 'Old\nOne\nTwo\n'],
  ['CRLF line endings', 'Old\r\n', 'Old\r\nOne\r\nTwo\r\n'],
])('appends whole lines to a note with %s', (_description, content, expectedContent) => {
  const notePath = createNote(content);

  appendToNote(notePath, 'One\nTwo');

  expect(readFileSync(notePath, 'utf8')).toBe(expectedContent);
});

it('refuses a UTF-16 note and leaves it unchanged', () => {
  const content = Buffer.from('\uFEFFOld', 'utf16le');
  const notePath = createNote(content);

  expect(() => appendToNote(notePath, 'One')).toThrow('not UTF-8');
  expect(readFileSync(notePath)).toEqual(content);
});
