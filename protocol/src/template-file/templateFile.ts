import {z} from 'zod';
import {
  templateDraftSchema,
  templateSchema,
  validateTemplate,
  type Template,
  type TemplateDraft,
} from '../template';
import {assertEntryCount, assertTemplateFileSize, decodeFileJson} from './fileContent';
import {TemplateFileError} from './TemplateFileError';

export const TEMPLATE_FILE_EXTENSION = '.keychime';
export const TEMPLATE_FILE_MIME_TYPE = 'application/vnd.keychime+json';

const FORMAT_NAME = 'keychime';
const FORMAT_VERSION = 1;
const NO_KEYWORDS: ReadonlySet<string> = new Set();

/** A shared template is a draft. A library export holds whole records, with ids and favourites. */
export type TemplateFileEntry = TemplateDraft | Template;

export type TemplateFileContent = {
  templates: TemplateFileEntry[];
  /** `index` is the zero-based position in the file. `title` is empty if the entry has none. */
  invalidEntries: {index: number; title: string}[];
};

const headerSchema = z.object({format: z.literal(FORMAT_NAME), version: z.int().positive()});
const contentSchema = z.object({templates: z.array(z.unknown())});
/** The bound keeps every later increment a safe integer. */
const recordSchema = templateSchema.refine(
  ({deleted, updatedAt, favoriteUpdatedAt, syncVersion, favOrder = 0}) =>
    !deleted && Math.max(updatedAt, favoriteUpdatedAt, syncVersion, favOrder) < 2 ** 44,
);
const titleSchema = z.object({title: z.string()}).catch({title: ''});

export function isTemplateRecord(entry: TemplateFileEntry): entry is Template {
  return 'id' in entry;
}

/** Returns UTF-8 JSON with one entry per line. */
export function encodeTemplateFile(entries: TemplateFileEntry[]): Uint8Array {
  const lines = entries.map(entry => JSON.stringify(entry)).join(',\n');
  return new TextEncoder().encode(
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"templates":[\n${lines}\n]}\n`,
  );
}

function parseEntry(value: unknown): TemplateFileEntry | undefined {
  const hasId = typeof value === 'object' && value !== null && 'id' in value;
  const entry = (hasId ? recordSchema : templateDraftSchema).safeParse(value).data;
  return entry && validateTemplate(entry, NO_KEYWORDS).length === 0 ? entry : undefined;
}

/** Validates the parsed JSON of a `.keychime` file. Keywords are not checked for uniqueness. */
export function parseTemplateDocument(document: unknown): TemplateFileContent {
  const header = headerSchema.safeParse(document).data;
  if (!header) {
    throw new TemplateFileError(
      'unknownFormat',
      'The file lacks "format": "keychime" or "version".',
    );
  }
  if (header.version > FORMAT_VERSION) {
    throw new TemplateFileError(
      'unsupportedVersion',
      `The file has format version ${header.version}; the newest supported is ${FORMAT_VERSION}.`,
    );
  }
  const values = contentSchema.safeParse(document).data?.templates;
  if (!values) {
    throw new TemplateFileError('invalidSyntax', 'The "templates" property is not an array.');
  }
  assertEntryCount(values.length);

  const content: TemplateFileContent = {templates: [], invalidEntries: []};
  values.forEach((value, index) => {
    const entry = parseEntry(value);
    if (entry) {
      content.templates.push(entry);
    } else {
      content.invalidEntries.push({index, title: titleSchema.parse(value).title});
    }
  });
  return content;
}

/** Reads a `.keychime` file. Throws `TemplateFileError` if the file as a whole is unreadable. */
export function decodeTemplateFile(bytes: Uint8Array): TemplateFileContent {
  assertTemplateFileSize(bytes.length);
  return parseTemplateDocument(decodeFileJson(bytes));
}
