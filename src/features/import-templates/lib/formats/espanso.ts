import {TemplateFileError} from '@keychime/protocol';
import {
  convertSnippets,
  createSnippetLookup,
  INVALID_SNIPPET,
  parseSnippets,
} from '../conversion/convertSnippets';
import type {ParsedTemplateFile, SkipReason} from '../importResult';
import {appendEspansoSnippet} from './espansoMacros';
import {documentSchema, matchSchema, type EspansoMatch, type EspansoSnippet} from './espansoSchema';

const triggerSchema = matchSchema.pick({trigger: true}).catch({});

function getSkipReason(match: EspansoMatch): SkipReason | undefined {
  if (match.regex) {
    return 'regexTrigger';
  }
  return match.image_path || match.html || match.markdown ? 'richContent' : undefined;
}

function parseMatch(value: unknown): EspansoSnippet {
  const match = matchSchema.safeParse(value).data;
  if (!match) {
    return {...INVALID_SNIPPET, trigger: triggerSchema.parse(value).trigger ?? '', match: {}};
  }
  return {
    title: match.label ?? '',
    trigger: match.trigger ?? match.triggers?.[0] ?? match.regex ?? '',
    text: match.replace ?? match.form ?? '',
    skipReason: getSkipReason(match),
    match,
  };
}

export function parseEspansoDocument(value: unknown): ParsedTemplateFile {
  const document = documentSchema.safeParse(value).data;
  if (!document || Object.keys(document).length === 0) {
    throw new TemplateFileError('unknownFormat', 'The YAML document has no "matches" list.');
  }
  const {matches = [], global_vars: variables = [], imports = []} = document;
  const snippets = parseSnippets(matches, parseMatch);
  const file = {
    globalVariables: new Map(variables.map(variable => [variable.name, variable])),
    findSnippet: createSnippetLookup(snippets, 'trigger'),
  };

  const result = convertSnippets(snippets, (builder, snippet) => {
    appendEspansoSnippet(builder, snippet, file);
    const extraTriggers = snippet.match.triggers?.filter(trigger => trigger !== snippet.trigger);
    if (extraTriggers?.length) {
      builder.addNote('extraKeywordsRemoved', extraTriggers.join(' '));
    }
  });
  imports.forEach(name => result.skippedEntries.push({name, reason: 'externalFile'}));
  return result;
}
