import {z} from 'zod';
import {
  convertSnippets,
  INVALID_SNIPPET,
  parseSnippets,
  type Snippet,
} from '../conversion/convertSnippets';
import {optionalTextSchema} from '../conversion/textSchemas';
import type {ParsedTemplateFile} from '../importResult';

const replacementSchema = z.object({phrase: z.string(), shortcut: optionalTextSchema});

function parseReplacement(value: unknown): Snippet {
  const entry = replacementSchema.safeParse(value).data;
  return entry ? {title: '', trigger: entry.shortcut, text: entry.phrase} : INVALID_SNIPPET;
}

export function parseAppleReplacements(values: unknown[]): ParsedTemplateFile {
  return convertSnippets(parseSnippets(values, parseReplacement), (builder, {text}) =>
    builder.appendText(text),
  );
}
