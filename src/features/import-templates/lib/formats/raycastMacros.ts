import type {BodyBuilder} from '../conversion/BodyBuilder';
import {
  appendClipboardBlank,
  appendManualBlank,
  createChoiceRequest,
} from '../conversion/commonBlanks';
import type {SnippetLookup} from '../conversion/convertSnippets';
import {appendDateBlank, parseOffsetSeconds} from '../conversion/dateBlanks';

const DEFAULT_DATE_FORMATS: Record<string, string> = {
  date: 'medium',
  time: 'HH:mm',
  datetime: 'd MMM yyyy HH:mm',
  day: 'EEEE',
};

const MACRO_NAME =
  'argument|clipboard|datetime|date|time|day|cursor|uuid|snippet|selection|browser-tab|calculator';
/** macOS can replace typed quotes with typographic ones. */
const QUOTED_VALUE = `"[^"]*"|'[^']*'|“[^“”]*”`;
const NAMED_ATTRIBUTE = `[\\w-]+ *= *(?:${QUOTED_VALUE}|[^\\s"'“{}|]+)`;
const ATTRIBUTE = `${NAMED_ATTRIBUTE}|${QUOTED_VALUE}|[+-]\\d+[A-Za-z]`;
const ATTRIBUTE_PATTERN = new RegExp(ATTRIBUTE, 'g');
/** Captures the name, the attributes and the modifiers. */
const MACRO_PATTERN = new RegExp(
  `\\{(${MACRO_NAME})((?:\\s+(?:${ATTRIBUTE}))*)((?:\\s*\\|\\s*[\\w-]+)*)\\s*\\}`,
  'g',
);

type Attributes = Map<string, string>;

function unquoteValue(value: string): string {
  return /^["'“]/.test(value) ? value.slice(1, -1) : value;
}

/** Maps the positional form `{date +7d "w"}` to `offset` and `format`. */
function parseAttributes(text: string): Attributes {
  const attributes: Attributes = new Map();
  for (const attribute of text.match(ATTRIBUTE_PATTERN) ?? []) {
    const [, name, value = ''] = /^([\w-]+) *= *([^]*)/.exec(attribute) ?? [];
    if (name) {
      attributes.set(name, unquoteValue(value));
    } else if (/^[+-]/.test(attribute)) {
      attributes.set('offset', (attributes.get('offset') ?? '') + attribute);
    } else {
      attributes.set('format', unquoteValue(attribute));
    }
  }
  return attributes;
}

function appendArgument(builder: BodyBuilder, attributes: Attributes): void {
  const argumentName = attributes.get('name');
  const name = argumentName || 'argument';
  const defaultValue = attributes.get('default');
  const options = attributes
    .get('options')
    ?.split(',')
    .map(option => option.trim());
  builder.appendBlank(
    options
      ? createChoiceRequest(name, options, defaultValue)
      : {name, defaultValue: defaultValue || undefined, required: defaultValue !== ''},
    argumentName ? `field:${argumentName}` : undefined,
  );
}

function appendMacro(
  builder: BodyBuilder,
  match: RegExpExecArray,
  findSnippet: SnippetLookup,
): void {
  const [macro, name = '', attributeText = '', modifiers = ''] = match;
  const attributes = parseAttributes(attributeText);
  if (/\w/.test(modifiers.replace('raw', '')) || attributes.has('locale')) {
    builder.addNote('optionIgnored', macro);
  }

  switch (name) {
    case 'argument':
      return appendArgument(builder, attributes);
    case 'clipboard':
      return Number(attributes.get('offset') ?? 0) === 0
        ? appendClipboardBlank(builder)
        : appendManualBlank(builder, macro, {name});
    case 'date':
    case 'time':
    case 'datetime':
    case 'day':
      return appendDateBlank(builder, {
        macro,
        dateFormat: attributes.get('format') ?? DEFAULT_DATE_FORMATS[name],
        offsetSeconds: parseOffsetSeconds(attributes.get('offset') ?? ''),
      });
    case 'selection':
    case 'browser-tab':
      builder.shareTypes.add(name === 'selection' ? 'text' : 'link');
      return builder.appendBlank({name, source: 'shared'}, name);
    case 'cursor':
      return builder.addNote('cursorRemoved');
    case 'snippet': {
      const snippet = findSnippet(attributes.get('name') ?? '');
      return snippet
        ? appendRaycastText(builder, snippet.text, findSnippet)
        : appendManualBlank(builder, macro, {name});
    }
    default:
      return appendManualBlank(builder, macro, {name});
  }
}

export function appendRaycastText(
  builder: BodyBuilder,
  text: string,
  findSnippet: SnippetLookup,
): void {
  builder.appendSource(text, MACRO_PATTERN, match => appendMacro(builder, match, findSnippet));
}
