import {TemplateFileError} from '@keychime/protocol';
import {z} from 'zod';
import {
  convertSnippets,
  createSnippetLookup,
  INVALID_SNIPPET,
  parseSnippets,
  type Snippet,
} from '../conversion/convertSnippets';
import {optionalTextSchema} from '../conversion/textSchemas';
import type {ParsedTemplateFile} from '../importResult';
import {readCsvRows} from '../readers/readCsvRows';
import {appendTextExpanderText} from './textExpanderMacros';

/** Types 0 and 1 are plain and formatted text; the rest are AppleScript, shell and JavaScript. */
const FIRST_SCRIPT_TYPE = 2;
/** A spreadsheet can have title rows above its header. */
const MAX_HEADER_INDEX = 5;

type ColumnLayout = {trigger: number; text: number; title: number; columnCount: number};

const groupSchema = z.object({snippetsTE2: z.array(z.unknown())});
const snippetSchema = z.object({
  label: optionalTextSchema,
  abbreviation: optionalTextSchema,
  plainText: optionalTextSchema,
  snippetType: z.number().default(0),
});

function convertGroup(snippets: Snippet[]): ParsedTemplateFile {
  const findSnippet = createSnippetLookup(snippets, 'trigger');
  return convertSnippets(snippets, (builder, {text}) =>
    appendTextExpanderText(builder, text, findSnippet),
  );
}

/** Returns undefined if `row` is not a header. */
function parseHeader(row: string[]): ColumnLayout | undefined {
  const findColumn = (names: RegExp) => row.findIndex(cell => names.test(cell.trim()));
  const layout = {
    trigger: findColumn(/^(abbreviation|abbr|keyword|shortcut|trigger)$/i),
    text: findColumn(/^(content|snippet|(plain ?)?text|body|phrase|expansion|replacement)$/i),
    title: findColumn(/^(label|name|title|description)$/i),
    columnCount: row.length,
  };
  return layout.trigger >= 0 && layout.text >= 0 ? layout : undefined;
}

/** A further column is deliberate only if several rows all have it. */
function getDefaultLayout(rows: string[][]): ColumnLayout {
  const firstRowLength = rows[0]?.length ?? 0;
  const isRectangular = rows.length > 2 && rows.every(row => row.length === firstRowLength);
  return {trigger: 0, text: 1, title: 2, columnCount: isRectangular ? firstRowLength : 3};
}

function parseRow(row: string[], layout: ColumnLayout): Snippet {
  const snippet = {
    title: row[layout.title] ?? '',
    trigger: row[layout.trigger] ?? '',
    text: row[layout.text] ?? '',
  };
  // An unquoted delimiter has split the content, so the content column holds only its start.
  if (row.slice(layout.columnCount).some(cell => cell.trim())) {
    return {...snippet, title: '', skipReason: 'extraColumns'};
  }
  // CSV has no type column, but TextExpander requires a shebang line in a shell script.
  return snippet.text.startsWith('#!/') ? {...snippet, skipReason: 'script'} : snippet;
}

export function parseTextExpanderCsv(text: string): ParsedTemplateFile {
  const rows = readCsvRows(text);
  const layouts = rows.slice(0, MAX_HEADER_INDEX + 1).map(parseHeader);
  const headerIndex = layouts.findIndex(Boolean);
  const layout = layouts[headerIndex] ?? getDefaultLayout(rows);
  const dataRows = rows.filter((_row, index) => index !== headerIndex);
  return convertGroup(parseSnippets(dataRows, row => parseRow(row, layout)));
}

function parseSnippet(value: unknown): Snippet {
  const entry = snippetSchema.safeParse(value).data;
  if (!entry) {
    return INVALID_SNIPPET;
  }
  const skipReason = entry.snippetType >= FIRST_SCRIPT_TYPE ? 'script' : undefined;
  return {title: entry.label, trigger: entry.abbreviation, text: entry.plainText, skipReason};
}

export function parseTextExpanderGroup(document: unknown): ParsedTemplateFile {
  const group = groupSchema.safeParse(document).data;
  if (!group) {
    throw new TemplateFileError('unknownFormat', 'The property list has no "snippetsTE2" array.');
  }
  return convertGroup(parseSnippets(group.snippetsTE2, parseSnippet));
}
