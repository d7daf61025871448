import type {BodyBuilder} from '../conversion/BodyBuilder';
import {appendClipboardBlank, appendManualBlank} from '../conversion/commonBlanks';
import type {SnippetLookup} from '../conversion/convertSnippets';
import {convertStrftime} from '../conversion/convertStrftime';
import {appendDateBlank, parseOffsetSeconds} from '../conversion/dateBlanks';
import {appendOptionalSection, appendPopupField, appendTextField} from './textExpanderFields';

const DATE_CODE = '%(?:1[mdHIMS]|[YymBbdeAaHIMSpZz])';
const ARGUMENT = '(?:\\\\%|[^%])*';
/** Earlier alternatives win, so `%date:…%` is not read as the date code `%d`. */
const MACRO_PATTERN = new RegExp(
  [
    `%fillpart(?::(${ARGUMENT}))?%([^%]+)%fillpartend%`,
    `%(fill(?:text|area|popup|partend|part|top)|[a-z]{3,}(?=:\\S))(?::(${ARGUMENT}))?%`,
    '%(clipboard|pasteboard|[%|<>^\\\\])',
    '((?:%@[+-]\\d+[YMDhms])+)',
    // Codes with only punctuation between them form one date.
    `(${DATE_CODE}(?:[-/.,:_ T]{0,2}${DATE_CODE})*)`,
  ].join('|'),
  'g',
);

const TEXT_BY_KEY_NAME = new Map([
  ['enter', '\n'],
  ['return', '\n'],
  ['tab', '\t'],
]);

type NamedMacro = {macro: string; name: string; argument: string};

function appendNamedMacro(
  builder: BodyBuilder,
  {macro, name, argument}: NamedMacro,
  findSnippet: SnippetLookup,
): void {
  switch (name) {
    case '%':
      return builder.appendText('%');
    case '|':
      return builder.addNote('cursorRemoved');
    // Cursor movements, which are indistinguishable from text such as `100%</td>`.
    case '<':
    case '>':
    case '^':
    case '\\':
      builder.addNote('keptAsText', macro);
      return builder.appendText(macro);
    case 'clipboard':
    case 'pasteboard':
      return appendClipboardBlank(builder);
    case 'fill':
      return appendTextField(builder, `name=${argument}`, 'text');
    case 'filltext':
      return appendTextField(builder, argument, 'text');
    case 'fillarea':
      return appendTextField(builder, argument, 'multiline');
    case 'fillpopup':
      return appendPopupField(builder, argument);
    case 'fillpart':
      return builder.addNote('sectionAlwaysIncluded');
    case 'fillpartend':
    case 'filltop':
      return;
    case 'key': {
      const text = TEXT_BY_KEY_NAME.get(argument) ?? '';
      builder.addNote(text ? 'keyPressAsText' : 'macroRemoved', macro);
      return builder.appendText(text);
    }
    case 'delay':
      return builder.addNote('macroRemoved', macro);
    case 'snippet': {
      const snippet = findSnippet(argument);
      return snippet
        ? appendTextExpanderText(builder, snippet.text, findSnippet)
        : appendManualBlank(builder, macro, {name: argument || name});
    }
    default:
      return appendManualBlank(builder, macro, {name});
  }
}

export function appendTextExpanderText(
  builder: BodyBuilder,
  text: string,
  findSnippet: SnippetLookup,
): void {
  /** Applies to every date until the next offset. */
  let offsetMacro = '';
  const appendDate = (macro: string, dateFormat: string | undefined) =>
    appendDateBlank(builder, {
      macro: offsetMacro + macro,
      dateFormat,
      offsetSeconds: parseOffsetSeconds(offsetMacro),
    });

  builder.appendSource(text, MACRO_PATTERN, match => {
    const [
      macro,
      sectionArgument = '',
      sectionText,
      name,
      argument = '',
      unclosedName = '',
      offset,
      dateCodes,
    ] = match;
    if (sectionText) {
      appendOptionalSection(builder, sectionArgument, sectionText);
    } else if (offset) {
      offsetMacro = offset;
    } else if (dateCodes) {
      appendDate(macro, convertStrftime(dateCodes.replaceAll('%1', '%-')));
    } else if (name === 'date') {
      appendDate(macro, argument);
    } else {
      appendNamedMacro(builder, {macro, name: name ?? unclosedName, argument}, findSnippet);
    }
  });
}
