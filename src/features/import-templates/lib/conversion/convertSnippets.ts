import {assertEntryCount, assertExpandedSize} from '@keychime/protocol';
import {
  SkippedEntryError,
  type ImportedTemplate,
  type ParsedTemplateFile,
  type SkipReason,
} from '../importResult';
import {BodyBuilder} from './BodyBuilder';
import {deriveTitle, toKeyword, toTitle} from './names';

/** An entry of another app. `text` is in that app's macro syntax. */
export type Snippet = {title: string; trigger: string; text: string; skipReason?: SkipReason};

/** Returns undefined if no importable snippet has that name. */
export type SnippetLookup<Entry = Snippet> = (name: string) => Entry | undefined;

export const INVALID_SNIPPET: Snippet = {
  title: '',
  trigger: '',
  text: '',
  skipReason: 'invalidEntry',
};

export function parseSnippets<Value, Entry>(
  values: Value[],
  parseSnippet: (value: Value) => Entry,
): Entry[] {
  assertEntryCount(values.length);
  return values.map(parseSnippet);
}

export function createSnippetLookup<Entry extends Snippet>(
  snippets: Entry[],
  field: 'title' | 'trigger',
): SnippetLookup<Entry> {
  const snippetsByName = new Map(snippets.map(snippet => [snippet[field], snippet]));
  return name => {
    const snippet = snippetsByName.get(name);
    return name && !snippet?.skipReason ? snippet : undefined;
  };
}

function buildTemplate({title, trigger}: Snippet, builder: BodyBuilder): ImportedTemplate {
  const keyword = toKeyword(trigger);
  const template: ImportedTemplate = {
    title: toTitle(title) || deriveTitle(builder, keyword),
    keyword,
    body: builder.buildBody(),
    blanks: builder.blanks,
    shareTypes: [...builder.shareTypes],
    isAction: false,
    importNotes: builder.notes.size > 0 ? [...builder.notes.values()] : undefined,
  };
  if (!template.body || !template.title) {
    throw new SkippedEntryError('emptyBody');
  }
  return template;
}

/** Converts each snippet with `appendSnippet`, which translates the macro syntax of one format. */
export function convertSnippets<Entry extends Snippet>(
  snippets: Entry[],
  appendSnippet: (builder: BodyBuilder, snippet: Entry) => void,
): ParsedTemplateFile {
  const result: ParsedTemplateFile = {templates: [], skippedEntries: []};
  let expandedSize = 0;

  snippets.forEach((snippet, index) => {
    const builder = new BodyBuilder();
    try {
      if (snippet.skipReason) {
        throw new SkippedEntryError(snippet.skipReason);
      }
      appendSnippet(builder, snippet);
      result.templates.push(buildTemplate(snippet, builder));
    } catch (error) {
      if (!(error instanceof SkippedEntryError)) {
        throw error;
      }
      const name = toTitle(snippet.title) || toTitle(snippet.trigger) || `#${index + 1}`;
      result.skippedEntries.push({name, reason: error.reason});
    }
    expandedSize += builder.sourceLength;
    assertExpandedSize(expandedSize);
  });
  return result;
}
