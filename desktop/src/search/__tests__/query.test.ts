import {searchPageSchema, type SearchResult} from '@keychime/protocol';
import fc from 'fast-check';
import {trackResource} from '../../__tests__/support/testResources';
import {IndexReader} from '../database/IndexReader';
import {IndexWriter} from '../database/IndexWriter';
import {openIndexDatabase} from '../database/openIndexDatabase';
import {tokenizeText} from '../text/foldText';
import {createSource} from './setUpSearch';

/** Each note is newer than the previous one unless it is given a date. */
function createIndex(...texts: string[]) {
  const {dataDirectory, directory} = createSource('notes');
  const writer = new IndexWriter(trackResource(openIndexDatabase(dataDirectory)));
  const reader = new IndexReader(trackResource(openIndexDatabase(dataDirectory)));
  writer.replaceSources([{kind: 'note', directory}]);
  const {fileId} = writer.beginFile(writer.getSourceId({kind: 'note', directory}), 'a.md');
  let noteCount = 0;

  function addNote(text: string, date = noteCount * 1000): string {
    const resultId = String(noteCount++);
    const properties = {kind: 'note', title: '', date} as const;
    writer.addItem(fileId, {fingerprint: resultId}, {resultId, properties, text, metadata: []});
    return resultId;
  }

  function findResults(query: string): SearchResult[] {
    writer.commit();
    return searchPageSchema.parse(reader.search({query})).results;
  }

  texts.forEach(text => addNote(text));
  writer.commit();
  return {reader, addNote, findResults};
}

function getHighlightedWords({snippet, snippetHighlights}: SearchResult): string[] {
  return snippetHighlights.map(({start, end}) => snippet.slice(start, end));
}

it.each([
  ['lis', 'Flight to Lisbon.', ['Lisbon']],
  ['LISBON fl', 'Flight to Lisbon', ['Flight', 'Lisbon']],
  ['ines', 'Call Inês today', ['Inês']],
  ['café', 'The cafe\u0301 opens', ['cafe\u0301']],
  ['lodz strasse', 'Straße in Łódź', ['Straße', 'Łódź']],
  ['МОСК', 'в Москве', ['Москве']],
  ['東京', '来週の東京での会議', ['東京']],
  ['ガイド', '旅行ｶﾞｲﾄﾞです', ['ｶﾞｲﾄﾞ']],
  ['zoom', '明日Zoomで話す', ['Zoom']],
  ['서울', '서울에서'.normalize('NFD'), ['서울에서'.normalize('NFD')]],
  ['lisbon', '✈️Lisbon🥰', ['Lisbon']],
  ["it's", 'Yes, it’s here', ['it’s']],
  ['ana@example.com', 'Write to ana@example.com', ['ana@example.com']],
  ['lisbon', 'Lis\u00adbon', ['Lisbon']],
  ['after', 'before\0after', ['after']],
])('finds and highlights %s in "%s"', (query, text, expectedWords) => {
  const index = createIndex(text, 'unrelated 京都の東');

  expect(index.findResults(query).map(getHighlightedWords)).toEqual([expectedWords]);
});

it.each([
  ['hotel NEAR beach', ['hotel near the beach']],
  ['NEAR(hotel, beach)', []],
  ['hotel OR hostel', []],
  ['hotel NOT near', []],
  ['"hotel beach', ['hotel near the beach', 'beach hotel']],
  ['"hotel beach"', ['hotel near the beach', 'beach hotel']],
  ['kind:note', []],
  ['*', []],
  ['h*l', []],
])('treats the query %s as plain text', (query, expectedSnippets) => {
  const index = createIndex('beach hotel', 'hotel near the beach');

  expect(index.findResults(query).map(result => result.snippet)).toEqual(expectedSnippets);
});

it('finds and highlights any text that has a token when it is its own query', () => {
  const index = createIndex();
  const textArbitrary = fc
    .oneof(fc.string(), fc.string({unit: 'binary'}), fc.string({unit: 'grapheme'}))
    .filter(text => tokenizeText(text).length > 0);

  fc.assert(
    fc.property(textArbitrary, text => {
      const resultId = index.addNote(text);

      const [result] = index.findResults(text);

      expect(result?.id).toBe(resultId);
      expect(result?.snippetHighlights).not.toEqual([]);
    }),
    {seed: 1, numRuns: 500},
  );
});

it('extracts the snippet around a match at a high offset of a long text', () => {
  const index = createIndex(`${'lorem ipsum\n'.repeat(5000)}Lisbon ${'dolor '.repeat(100)}`);

  expect(index.findResults('lisbon')[0]?.snippet).toMatch(/^…lorem ipsum lorem ipsum Lisbon .*…$/);
});

it('orders results by date regardless of insertion order', () => {
  const index = createIndex();
  [2, 3, 1].forEach(day => index.addNote(`day ${day}`, Date.UTC(2026, 0, day)));

  expect(index.findResults('day').map(result => result.snippet)).toEqual([
    'day 3',
    'day 2',
    'day 1',
  ]);
});

it('continues after the cursor when a newer item was added between pages', () => {
  const index = createIndex(...Array.from({length: 22}, (_, number) => `page ${number}`));
  const cursor = index.reader.search({query: 'page'}).nextCursor ?? undefined;
  index.addNote('page 22');
  index.findResults('page');

  expect(index.reader.search({query: 'page', cursor})).toMatchObject({
    results: [{snippet: 'page 1'}, {snippet: 'page 0'}],
    nextCursor: null,
  });
});

it('returns no results for a malformed cursor', () => {
  expect(createIndex('page').reader.search({query: 'page', cursor: "' OR 1"}).results).toEqual([]);
});

it('answers from committed items while a write transaction is open', () => {
  const index = createIndex('note committed');
  index.addNote('note pending');

  expect(index.reader.search({query: 'note'}).results).toMatchObject([{snippet: 'note committed'}]);
});

it('truncates the detail of a long text to fit a 1 MiB envelope', () => {
  const {detail} = createIndex('\u0001'.repeat(2_000_000)).reader.getResult('0');

  expect(detail).toMatchObject({isTruncated: true});
  expect(Buffer.byteLength(JSON.stringify(detail))).toBeLessThan(1024 * 1024);
});
