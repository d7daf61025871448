import {assertEntryCount, TemplateFileError} from '@keychime/protocol';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_ROW_COUNT = 50;
/** Excel's optional first line, without its line end so that line numbers are preserved. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?(?=\n)/;

/** Rates how much the rows look like an abbreviation, a content and an optional label. */
function scoreDelimiter(text: string, delimiter: string): number {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, preview: SAMPLE_ROW_COUNT});
  const candidateRows = data.filter(([first = '', second]) => /^\S+$/.test(first.trim()) && second);
  const completeRows = data.filter(row => row.length === 3);
  return candidateRows.length + completeRows.length - errors.length;
}

// Papa Parse compares only field counts, so it mistakes a keyword prefix `;` for the delimiter.
function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Removes the space after each delimiter of a typed table such as `a, "b", c`, if all have one. */
function removeDelimiterPadding(table: string, delimiter: string): string {
  // Even indexes are outside quotation marks.
  const parts = table.split('"');
  const cells = parts
    .filter((_part, index) => index % 2 === 0)
    .join('"')
    .split(delimiter);
  if (!cells.slice(1).every(cell => /^( |\n|$)/.test(cell))) {
    return table;
  }
  return parts
    .map((part, index) => (index % 2 === 0 ? part.replaceAll(`${delimiter} `, delimiter) : part))
    .join('"');
}

export function readCsvRows(text: string): string[][] {
  const content = text.replace(DELIMITER_DECLARATION, '');
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? chooseDelimiter(content);
  const table = removeDelimiterPadding(content, delimiter);
  const rows: string[][] = [];
  Papa.parse<string[]>(table, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
    step({data: row, errors: [error]}) {
      if (error) {
        const lineNumber = table.slice(0, error.index).split('\n').length;
        const message = `CSV line ${lineNumber}: ${error.message}.`;
        throw new TemplateFileError('invalidSyntax', message, lineNumber);
      }
      rows.push(row);
      assertEntryCount(rows.length);
    },
  });
  return rows;
}
