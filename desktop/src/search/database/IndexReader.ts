import path from 'node:path';
import {
  SEARCH_PAGE_SIZE,
  searchKindSchema,
  searchResultDetailSchema,
  type SearchPage,
  type SearchQuery,
  type SearchResult,
  type SearchResultDetail,
} from '@keychime/protocol';
import {z} from 'zod';
import type {Database} from '../../lib/openPrivateDatabase';
import type {SkippedFile} from '../indexer/messages';
import {ResultNotFoundError} from '../ResultNotFoundError';
import {createSnippet} from '../text/createSnippet';
import {findHighlights} from '../text/findHighlights';
import {buildHighlightPattern, buildMatchExpression, parseQuery} from '../text/parseQuery';
import {sliceText} from '../text/sliceText';

const MAX_DETAIL_TEXT_LENGTH = 100_000;
/** Bounds the time of a search: a snippet is taken from this many leading characters of a text. */
const MAX_SNIPPET_SOURCE_LENGTH = 64_000;

// Copies of an item, such as one message in two mailboxes, share a result_id and are listed once.
const SEARCH_SQL = `
  SELECT items.id, result_id AS resultId, properties,
    substr(metadata, 1, ${MAX_SNIPPET_SOURCE_LENGTH}) AS metadata,
    substr(items.text, 1, ${MAX_SNIPPET_SOURCE_LENGTH}) AS text
  FROM item_terms CROSS JOIN items ON items.id = item_terms.rowid
  WHERE item_terms MATCH ? AND item_terms.rowid < CAST(? AS INTEGER) AND NOT EXISTS
    (SELECT 1 FROM items AS copy WHERE copy.result_id = items.result_id AND copy.id > items.id)
  ORDER BY item_terms.rowid DESC LIMIT ${SEARCH_PAGE_SIZE + 1}`;

const RESULT_SQL = `
  SELECT kind, directory AS sourceDirectory, relative_path AS relativePath, fingerprint,
    byte_offset AS byteOffset, result_id AS resultId, properties, text
  FROM items JOIN files ON files.id = file_id JOIN sources ON sources.id = source_id
  WHERE result_id = ? ORDER BY items.id DESC LIMIT 1`;

const SKIPPED_FILES_SQL = `
  SELECT directory, relative_path AS relativePath, skip_reason AS reason
  FROM files JOIN sources ON sources.id = source_id WHERE skip_reason IS NOT NULL`;

const COUNTS_SQL = `
  SELECT (SELECT count(*) FROM items) AS itemCount,
    (SELECT count(*) FROM files WHERE skip_reason IS NOT NULL) AS skippedFileCount`;

const contentShape = {resultId: z.string(), properties: z.string(), text: z.string()};
const matchRowSchema = z.object({...contentShape, id: z.number(), metadata: z.string()});
const resultRowSchema = z.object({
  ...contentShape,
  kind: searchKindSchema,
  sourceDirectory: z.string(),
  relativePath: z.string(),
  fingerprint: z.string(),
  byteOffset: z.number(),
});
const skippedRowSchema = z.object({
  directory: z.string(),
  relativePath: z.string(),
  reason: z.string(),
});
const countsSchema = z.object({itemCount: z.number(), skippedFileCount: z.number()});
const headingSchema = z.object({
  kind: searchKindSchema,
  title: z.string(),
  date: z.number().nullable().default(null),
});

export type IndexCounts = z.infer<typeof countsSchema>;
export type ResultLocation = Omit<z.infer<typeof resultRowSchema>, 'properties' | 'text'>;

function createResult(row: z.infer<typeof matchRowSchema>, pattern: RegExp): SearchResult {
  const heading = headingSchema.parse(JSON.parse(row.properties));
  const snippet = createSnippet({...row, title: heading.title}, pattern);
  return {
    id: row.resultId,
    ...heading,
    titleHighlights: findHighlights(heading.title, pattern),
    snippet,
    snippetHighlights: findHighlights(snippet, pattern),
  };
}

export class IndexReader {
  constructor(private readonly database: Database) {}

  search({query, kind, cursor}: SearchQuery): SearchPage {
    const phrases = parseQuery(query);
    if (phrases.length === 0) {
      return {results: [], nextCursor: null};
    }
    const rows = this.database
      .prepare(SEARCH_SQL)
      .all(buildMatchExpression(phrases, kind), cursor ?? Number.MAX_SAFE_INTEGER);
    const pageRows = rows.slice(0, SEARCH_PAGE_SIZE).map(row => matchRowSchema.parse(row));
    const pattern = buildHighlightPattern(phrases);
    return {
      results: pageRows.map(row => createResult(row, pattern)),
      nextCursor: rows.length > SEARCH_PAGE_SIZE ? String(pageRows.at(-1)?.id) : null,
    };
  }

  getResult(resultId: string): {detail: SearchResultDetail; location: ResultLocation} {
    const row = this.database.prepare(RESULT_SQL).get(resultId);
    if (row === undefined) {
      throw new ResultNotFoundError(resultId);
    }
    const {properties, text, ...location} = resultRowSchema.parse(row);
    // The schema keeps only the keys that belong to the result's kind.
    const detail = searchResultDetailSchema.parse({
      ...JSON.parse(properties),
      text: sliceText(text, 0, MAX_DETAIL_TEXT_LENGTH),
      isTruncated: text.length > MAX_DETAIL_TEXT_LENGTH,
      fileId: resultId,
    });
    return {detail, location};
  }

  getCounts(): IndexCounts {
    return countsSchema.parse(this.database.prepare(COUNTS_SQL).get());
  }

  getSkippedFiles(): SkippedFile[] {
    return this.database
      .prepare(SKIPPED_FILES_SQL)
      .all()
      .map(row => skippedRowSchema.parse(row))
      .map(row => ({path: path.join(row.directory, row.relativePath), reason: row.reason}));
  }
}
