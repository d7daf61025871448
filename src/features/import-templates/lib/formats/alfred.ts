import {decodeFileJson, TemplateFileError} from '@keychime/protocol';
import {z} from 'zod';
import {
  convertSnippets,
  createSnippetLookup,
  INVALID_SNIPPET,
  parseSnippets,
  type Snippet,
} from '../conversion/convertSnippets';
import {bodyTextSchema, optionalTextSchema} from '../conversion/textSchemas';
import type {ParsedTemplateFile} from '../importResult';
import {readZipEntries} from '../readers/readZipEntries';
import {appendAlfredText} from './alfredMacros';

/** Excludes the resource forks that the macOS archiver adds. */
const SNIPPET_PATH = /^(?!__MACOSX\/).*\.json$/is;

const snippetSchema = z.object({
  name: optionalTextSchema,
  keyword: optionalTextSchema,
  snippet: bodyTextSchema,
});
const documentSchema = z
  .object({alfredsnippet: snippetSchema, AlfredSnippet: snippetSchema})
  .partial();

function parseSnippet(path: string, bytes: Uint8Array): Snippet {
  const invalidSnippet = {...INVALID_SNIPPET, title: path};
  try {
    const document = documentSchema.parse(decodeFileJson(bytes));
    const entry = document.alfredsnippet ?? document.AlfredSnippet;
    return entry
      ? {title: entry.name, trigger: entry.keyword, text: entry.snippet}
      : invalidSnippet;
  } catch {
    return invalidSnippet;
  }
}

/** Ignores the collection's keyword prefix and suffix in info.plist, because `;` replaces them. */
export function parseAlfredArchive(bytes: Uint8Array): ParsedTemplateFile {
  const snippets = parseSnippets(readZipEntries(bytes, SNIPPET_PATH), ([path, content]) =>
    parseSnippet(path, content),
  );
  if (snippets.length === 0) {
    throw new TemplateFileError('unknownFormat', 'The archive contains no Alfred snippet.');
  }
  const findSnippet = createSnippetLookup(snippets, 'trigger');
  return convertSnippets(snippets, (builder, {text}) =>
    appendAlfredText(builder, text, findSnippet),
  );
}
