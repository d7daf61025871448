const SHORT_ID_LENGTH = 8;

const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {dateStyle: 'medium', timeStyle: 'short'});

/** Titles and file names are untrusted, and could contain terminal escape sequences. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n]/gu, ' ');
}

export function formatDateTime(instant: number): string {
  return dateTimeFormat.format(instant);
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-GB')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatShortId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

/** Returns `rows` as left-aligned columns. */
export function formatTable(rows: string[][]): string {
  const columnWidths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      columnWidths[index] = Math.max(columnWidths[index] ?? 0, cell.length);
    });
  }
  const formatRow = (row: string[]) =>
    row.map((cell, index) => cell.padEnd(columnWidths[index] ?? 0)).join('  ');
  return rows.map(row => formatRow(row).trimEnd()).join('\n');
}
