import type {BodyBuilder} from '../conversion/BodyBuilder';
import {
  appendClipboardBlank,
  appendManualBlank,
  createChoiceRequest,
} from '../conversion/commonBlanks';
import type {SnippetLookup} from '../conversion/convertSnippets';
import {appendDateBlank, parseOffsetSeconds} from '../conversion/dateBlanks';

const MACRO_NAME = '(?:iso)?(?:datetime|date|time)|clipboard|cursor|random|snippet|var';
const MODIFIER = '[.:](?:trim|uppercase|lowercase|capitals|capitalcase|reverse|strip[a-z]+)';
/** Captures the name, the offsets, the argument and the modifiers. */
const MACRO_PATTERN = new RegExp(
  `\\{(${MACRO_NAME})((?: *[+-]\\d+[A-Za-z])*) *(?::([^{}]+?))??((?:${MODIFIER}){0,9})\\}`,
  'g',
);

/** Keyed by macro name and style. The styles of `date` are also the styles of a date blank. */
const DATE_FORMATS: Record<string, string> = {
  'time:short': 'HH:mm',
  'time:medium': 'HH:mm:ss',
  'time:long': 'HH:mm:ss z',
  'time:full': 'HH:mm:ss zzzz',
  'datetime:short': 'd MMM yyyy HH:mm',
  'datetime:medium': 'd MMM yyyy HH:mm:ss',
  'datetime:long': 'd MMMM yyyy HH:mm:ss z',
  'datetime:full': 'EEEE d MMMM yyyy HH:mm:ss zzzz',
  'isodate:medium': 'yyyy-MM-dd',
  'isotime:medium': 'HH:mm:ss',
  'isodatetime:medium': "yyyy-MM-dd'T'HH:mm:ss",
};

function appendMacro(
  builder: BodyBuilder,
  match: RegExpExecArray,
  findSnippet: SnippetLookup,
): void {
  const [macro, name = '', offsets = '', argument = '', modifiers] = match;
  if (modifiers) {
    builder.addNote('optionIgnored', macro);
  }

  switch (name) {
    case 'clipboard':
      return Number(argument) === 0
        ? appendClipboardBlank(builder)
        : appendManualBlank(builder, macro, {name});
    case 'cursor':
      return builder.addNote('cursorRemoved');
    case 'random':
      if (!argument.includes(',')) {
        return appendManualBlank(builder, macro, {name});
      }
      builder.addNote('randomAsChoice', macro);
      return builder.appendBlank(createChoiceRequest('choice', argument.split(/, */)));
    case 'snippet': {
      const snippet = findSnippet(argument);
      return snippet
        ? appendAlfredText(builder, snippet.text, findSnippet)
        : appendManualBlank(builder, macro, {name: argument || name});
    }
    case 'var':
      return appendManualBlank(builder, macro, {name: argument || name});
    default: {
      const styleOrPattern = argument || 'medium';
      return appendDateBlank(builder, {
        macro,
        dateFormat: DATE_FORMATS[`${name}:${styleOrPattern}`] ?? styleOrPattern,
        offsetSeconds: parseOffsetSeconds(offsets),
      });
    }
  }
}

export function appendAlfredText(
  builder: BodyBuilder,
  text: string,
  findSnippet: SnippetLookup,
): void {
  builder.appendSource(text, MACRO_PATTERN, match => appendMacro(builder, match, findSnippet));
}
