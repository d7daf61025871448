import {zipSync} from 'fflate';
import {parseTemplateFile} from '../lib/parseTemplateFile';
import {createAlfredArchive, formatPropertyList, parseText} from './parserSupport';

const EXPECTED_TEMPLATE = {keyword: ';sig', body: 'Best, Zoë\nLeeds', blanks: []};
const APPLE_FILE = formatPropertyList(
  '<array><dict><key>phrase</key><string>Best, Zoë\nLeeds</string><key>shortcut</key><string>sig</string></dict></array>',
);

const formatGroup = (snippetType: number) =>
  formatPropertyList(`<dict><key>snippetsTE2</key><array><dict>
    <key>abbreviation</key><string>sig</string>
    <key>plainText</key><string>Best, Zoë\nLeeds</string>
    <key>snippetType</key><integer>${snippetType}</integer></dict></array></dict>`);

const parseRaycast = (snippets: unknown[]) => parseText('a.json', JSON.stringify(snippets));

describe.each([
  ['a.yml', 'matches:\n  - trigger: ":sig"\n    replace: |-\n      Best, Zoë\n      Leeds\n'],
  ['a.csv', '"sig","Best, Zoë\nLeeds",""\n'],
  ['a.textexpander', formatGroup(0)],
  ['a.json', '[\n{"name": "A", "keyword": "!sig", "text": "Best, Zoë\\r\\nLeeds"}]'],
  ['a.plist', APPLE_FILE],
])('%s', (fileName, text) => {
  it.each([
    ['no change', fileName, text],
    ['a byte order mark', fileName, `\ufeff${text}`],
    ['CRLF line ends', fileName, text.replaceAll('\n', '\r\n')],
    ['an upper-case extension', fileName.toUpperCase(), text],
    ['a lost extension', 'download.bin', text],
  ])('parses the entry with %s', (_condition, name, content) => {
    expect(parseText(name, content)).toMatchObject({
      templates: [EXPECTED_TEMPLATE],
      skippedEntries: [],
    });
  });
});

it.each([
  ['a header row', 'Abbreviation,Content,Label\nsig,"Best, Zoë\nLeeds",A'],
  ['reordered columns', 'label,notes,snippet,keyword\nA,x,"Best, Zoë\nLeeds",sig'],
  ['semicolons', '"sig";"Best, Zoë\nLeeds";"A"'],
  ['tabs', 'sig\t"Best, Zoë\nLeeds"\tA'],
  ['a space after each comma', 'sig, "Best, Zoë\nLeeds", A'],
  ['a space after each semicolon', '"sig"; "Best, Zoë\nLeeds";'],
  ['a delimiter declaration', 'sep=;\nsig;"Best, Zoë\nLeeds";A'],
  ['an unquoted keyword that starts with a semicolon', ';sig,"Best, Zoë\nLeeds"'],
  ['empty rows and columns', '\n,,\nsig,"Best, Zoë\nLeeds",A,,\n,,\n'],
])('parses CSV with %s', (_condition, text) => {
  expect(parseText('a.csv', text)).toMatchObject({
    templates: [EXPECTED_TEMPLATE],
    skippedEntries: [],
  });
});

it('keeps a leading space in CSV content when another delimiter has none', () => {
  expect(parseText('a.csv', 'a, indented,A').templates[0]?.body).toBe(' indented');
});

it('ignores a fourth CSV column that every row has', () => {
  const {templates} = parseText('a.csv', 'a,One,A,work\nb,Two,B,home\nc,Three,C,');

  expect(templates.map(({body}) => body)).toEqual(['One', 'Two', 'Three']);
});

it('decodes XML entities, character references and CDATA in a property list', () => {
  const text = APPLE_FILE.replace('Best, Zoë\nLeeds', '&amp;lt; &#x1F600; <![CDATA[<b> &amp;]]>');

  expect(parseText('a.plist', text).templates[0]?.body).toBe('&lt; 😀 <b> &amp;');
});

it.each([
  [',,img', ';img'],
  [':sweat smile:', ';sweat-smile'],
  [':-1:', ';-1'],
  [';;a', ';;a'],
  [':)', ';:)'],
  [';', ';;'],
  ['', undefined],
])('converts the trigger %j to the keyword %j', (keyword, expectedKeyword) => {
  expect(parseRaycast([{keyword, text: 'a'}]).templates[0]?.keyword).toBe(expectedKeyword);
});

it('gives a repeated trigger a suffix that no later entry uses', () => {
  const {templates} = parseRaycast(
    ['a', 'A', 'a2'].map((keyword, index) => ({keyword, text: `${index}`})),
  );

  expect(templates.map(({keyword}) => keyword)).toEqual([';a', ';A3', ';a2']);
});

it('truncates a derived title without splitting a surrogate pair', () => {
  expect(parseRaycast([{text: '😀'.repeat(40)}]).templates[0]?.title).toBe(`${'😀'.repeat(29)}…`);
});

it.each([
  ['script', 'a.textexpander', formatGroup(4)],
  ['script', 'a.csv', 'a,"#!/bin/sh\ndate",A'],
  ['script', 'a.yml', 'matches: [{trigger: a, replace: "{{v}}", vars: [{name: v, type: shell}]}]'],
  ['regexTrigger', 'a.yml', 'matches: [{regex: "a.*", replace: b}]'],
  ['richContent', 'a.yml', 'matches: [{trigger: a, image_path: a.png}]'],
  ['externalFile', 'a.yml', 'imports: [other.yml]'],
  ['emptyBody', 'a.csv', 'a,%|,A'],
  ['bodyTooLong', 'a.csv', `a,${'x'.repeat(10_001)},A`],
  ['nestingTooDeep', 'a.csv', 'a,%snippet:a%,A'],
  ['extraColumns', 'a.csv', 'a,one,two,three,A'],
  ['invalidEntry', 'a.json', '[null]'],
  ['duplicateEntry', 'a.csv', 'a,b,A\na,b,A'],
])('reports the skip reason %s in %s', (reason, fileName, text) => {
  expect(parseText(fileName, text).skippedEntries).toMatchObject([{reason}]);
});

it('skips a malformed Alfred entry and parses the others', () => {
  const bytes = createAlfredArchive([{}, {alfredsnippet: {snippet: 'Hi'}}]);

  expect(parseTemplateFile({fileName: 'download', bytes})).toMatchObject({
    templates: [{body: 'Hi'}],
    skippedEntries: [{name: '0.json', reason: 'invalidEntry'}],
  });
});

describe('unreadable files', () => {
  const aliasLevels = Array.from(
    {length: 30},
    (_, index) => `k${index + 1}: &k${index + 1} [*k${index}, *k${index}]`,
  );

  it.each([
    ['an unknown type', 'a.pdf', '%PDF-1.7', {code: 'unknownFormat'}],
    ['unrelated JSON', 'a.json', '{"name": "a"}', {code: 'unknownFormat'}],
    ['unrelated YAML', 'a.yml', 'name: a', {code: 'unknownFormat'}],
    ['a YAML indentation error', 'a.yml', 'matches:\n  - trigger: a\n replace: b', {lineNumber: 3}],
    ['an unclosed CSV quote', 'a.csv', 'a,b,A\nc,"d,C', {lineNumber: 2}],
    ['a truncated property list', 'a.plist', APPLE_FILE.slice(0, -20), {code: 'invalidSyntax'}],
    ['a truncated archive', 'a.alfredsnippets', 'PK\x03\x04', {code: 'invalidSyntax'}],
    ['more than 10 MB', 'a.csv', 'a'.repeat(10_000_001), {code: 'fileTooLarge'}],
    [
      'exponential YAML aliases',
      'a.yml',
      ['k0: &k0 a', ...aliasLevels].join('\n'),
      {code: 'expansionTooLarge'},
    ],
    [
      'nested snippets past 50 MB',
      'a.csv',
      `a,${'x'.repeat(9000)},A\n${'b,%snippet:a%,B\n'.repeat(6000)}`,
      {code: 'expansionTooLarge'},
    ],
    [
      'more than 100,000 entries',
      'a.json',
      `[${'0,'.repeat(100_000)}0]`,
      {code: 'expansionTooLarge'},
    ],
  ])('rejects a file with %s', (_condition, fileName, text, expectedError) => {
    expect(() => parseText(fileName, text)).toThrow(expect.objectContaining(expectedError));
  });

  it('rejects an archive whose directory declares more than 50 MB', () => {
    const bytes = Buffer.from(zipSync({'a.json': new Uint8Array(10)}, {level: 0}));
    const originalSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(50_000_001, originalSizeOffset);

    expect(() => parseTemplateFile({fileName: 'a.zip', bytes})).toThrow(
      expect.objectContaining({code: 'expansionTooLarge'}),
    );
  });
});
