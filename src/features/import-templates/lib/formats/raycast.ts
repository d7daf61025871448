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
import {appendRaycastText} from './raycastMacros';

const snippetSchema = z.object({
  name: optionalTextSchema,
  keyword: optionalTextSchema,
  text: bodyTextSchema,
});

function parseSnippet(value: unknown): Snippet {
  const entry = snippetSchema.safeParse(value).data;
  return entry ? {title: entry.name, trigger: entry.keyword, text: entry.text} : INVALID_SNIPPET;
}

export function parseRaycastSnippets(values: unknown[]): ParsedTemplateFile {
  const snippets = parseSnippets(values, parseSnippet);
  const findSnippet = createSnippetLookup(snippets, 'title');
  return convertSnippets(snippets, (builder, {text}) =>
    appendRaycastText(builder, text, findSnippet),
  );
}
