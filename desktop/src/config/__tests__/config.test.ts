import {writeFileSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';
import {createTestDirectory} from '../../__tests__/support/testResources';
import {configSchema, getNotePath} from '../configSchema';
import {readYamlFile} from '../readYamlFile';
import {STARTER_CONFIG} from '../starterConfig';

function readConfig(content: string | Buffer) {
  const filePath = path.join(createTestDirectory(), 'config.yaml');
  writeFileSync(filePath, content);
  return readYamlFile(filePath, configSchema);
}

it('reads the starter file as no sources, no actions and no backendUrl', () => {
  const config = readConfig(STARTER_CONFIG);

  expect(Object.values(config.sources).flat()).toEqual([]);
  expect(config.actions).toEqual([]);
  expect(config.backendUrl).toBeUndefined();
});

it('accepts the starter file with every example enabled', () => {
  const config = readConfig(STARTER_CONFIG.replace(/^( *)# /gm, '$1'));

  expect(config).toMatchObject({
    sources: {mail: [path.join(homedir(), 'Mail')]},
    actions: [{name: 'Add to shopping list'}, {name: 'Print'}],
  });
});

it('puts the default note in the first notes source', () => {
  expect(getNotePath(readConfig('sources: {notes: [/notes, /other]}'))).toBe('/notes/Keychime.md');
});

it.each([
  ['UTF-8 with a byte order mark and CRLF', Buffer.from('\uFEFFversion: 1\r\nname: Büro\r\n')],
  ['UTF-16 with a byte order mark', Buffer.from('\uFEFFname: Büro\n', 'utf16le')],
])('reads a file saved as %s', (_description, content) => {
  expect(readConfig(content).name).toBe('Büro');
});

it.each([
  ['a legacy encoding', Buffer.from('name: Büro', 'latin1'), 'UTF-8'],
  ['a syntax error', 'name: A\nsources: [', 'line 2'],
  ['a misspelt key', 'source: {}', '"source"'],
  ['a relative path', 'notePath: notes.md', 'notePath'],
  ['a command given as one string', 'actions: [{name: A, command: lp -t A}]', '[program, argument'],
  ['a built-in action name', 'actions: [{name: Copy to clipboard, command: [a]}]', 'built-in'],
  ['a cleartext backendUrl', 'backendUrl: http://keychime.invalid', 'https'],
])('names the cause for %s', (_description, content, expectedText) => {
  expect(() => readConfig(content)).toThrow(expectedText);
});
