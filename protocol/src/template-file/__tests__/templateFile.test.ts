import {readFileSync} from 'node:fs';
import path from 'node:path';
import {decodeTemplateFile, encodeTemplateFile, MAX_TEMPLATE_FILE_BYTES} from '..';

// Users keep such files as backups, so this fixture must never change.
const VERSION_1_BYTES = readFileSync(path.join(__dirname, 'version-1.keychime'));
const VERSION_1_DOCUMENT = JSON.parse(VERSION_1_BYTES.toString());
const [DRAFT] = VERSION_1_DOCUMENT.templates;

const encodeDocument = (fields: object) =>
  Buffer.from(JSON.stringify({...VERSION_1_DOCUMENT, ...fields}));

it('decodes every field of the version 1 fixture', () => {
  expect(decodeTemplateFile(VERSION_1_BYTES)).toEqual({
    templates: VERSION_1_DOCUMENT.templates,
    invalidEntries: [],
  });
});

it('encodes decoded entries to the original bytes', () => {
  const {templates} = decodeTemplateFile(VERSION_1_BYTES);

  expect(Buffer.from(encodeTemplateFile(templates)).toString()).toBe(VERSION_1_BYTES.toString());
});

it.each([
  ['a token without a blank', {...DRAFT, blanks: []}],
  ['an unknown blank type', {...DRAFT, blanks: [{...DRAFT.blanks[0], type: 'video'}]}],
  ['an id without the other record fields', {...DRAFT, id: 'template-2'}],
])('reports an entry with %s and decodes the others', (_condition, invalidEntry) => {
  const bytes = encodeDocument({templates: [invalidEntry, DRAFT]});

  expect(decodeTemplateFile(bytes)).toEqual({
    templates: [DRAFT],
    invalidEntries: [{index: 0, title: 'Café order'}],
  });
});

it.each([
  ['a newer version', encodeDocument({version: 2}), 'unsupportedVersion'],
  ['another format name', encodeDocument({format: 'other'}), 'unknownFormat'],
  ['truncated JSON', VERSION_1_BYTES.subarray(0, 30), 'invalidSyntax'],
  ['Latin-1 text', Buffer.from('"café"', 'latin1'), 'invalidEncoding'],
  ['more than 10 MB', Buffer.alloc(MAX_TEMPLATE_FILE_BYTES + 1), 'fileTooLarge'],
])('rejects a file with %s', (_condition, bytes, code) => {
  expect(() => decodeTemplateFile(bytes)).toThrow(expect.objectContaining({code}));
});
