import type {BodyBuilder} from '../conversion/BodyBuilder';
import {
  appendClipboardBlank,
  appendManualBlank,
  createChoiceRequest,
} from '../conversion/commonBlanks';
import type {SnippetLookup} from '../conversion/convertSnippets';
import {convertStrftime} from '../conversion/convertStrftime';
import {appendDateBlank} from '../conversion/dateBlanks';
import {SkippedEntryError} from '../importResult';
import type {EspansoField, EspansoMatch, EspansoSnippet, EspansoVariable} from './espansoSchema';

const NAME = '[\\p{L}\\p{M}\\p{N}_-]+';
/** Captures the variable name and the form field name. */
const REFERENCE = `\\{\\{\\s*(${NAME})(?:\\.(${NAME}))?\\s*\\}\\}`;
const CURSOR = '\\$\\|\\$';
const ESCAPED_BRACES = '\\\\\\{\\\\\\{|\\\\\\}\\\\\\}';
const REFERENCE_PATTERN = new RegExp(REFERENCE, 'u');
const REPLACE_PATTERN = new RegExp(`${REFERENCE}|(${CURSOR})|${ESCAPED_BRACES}`, 'gu');
const FORM_PATTERN = new RegExp(`${REPLACE_PATTERN.source}|\\[\\[\\s*(${NAME})\\s*\\]\\]`, 'gu');

type EspansoFile = {
  globalVariables: ReadonlyMap<string, EspansoVariable>;
  findSnippet: SnippetLookup<EspansoSnippet>;
};
type Scope = {builder: BodyBuilder; match: EspansoMatch; file: EspansoFile};
/** `name` is the form field if the macro has one, and otherwise the variable. */
type Reference = {macro: string; name: string};

function findVariable({match, file}: Scope, name: string): EspansoVariable | undefined {
  // The type `global` only sets the evaluation order of a global variable.
  const localVariable = match.vars?.find(
    variable => variable.name === name && variable.type !== 'global',
  );
  return localVariable ?? file.globalVariables.get(name);
}

function appendField(scope: Scope, {macro, name}: Reference, field: EspansoField = {}): void {
  const {builder} = scope;
  if (field.values?.some(value => REFERENCE_PATTERN.test(value))) {
    return appendManualBlank(builder, macro, {name});
  }
  const [defaultMacro, variableName = ''] = REFERENCE_PATTERN.exec(field.default ?? '') ?? [];
  const isClipboard =
    defaultMacro === field.default && findVariable(scope, variableName)?.type === 'clipboard';
  if (defaultMacro && !isClipboard) {
    builder.addNote('macroRemoved', field.default);
  }
  const defaultValue = defaultMacro ? undefined : field.default || undefined;
  const type = field.multiline?.toLowerCase() === 'true' ? 'multiline' : 'text';
  builder.appendBlank(
    field.values
      ? createChoiceRequest(name, field.values, defaultValue)
      : {name, type, source: isClipboard ? 'clipboard' : 'none', defaultValue},
    // A nested match has its own variables.
    `field:${scope.match.trigger ?? scope.match.triggers?.[0]}:${macro.replace(/\s/g, '')}`,
  );
}

function appendDate({builder}: Scope, macro: string, params: EspansoVariable['params'] = {}): void {
  const {format, offset = '0', locale, tz} = params;
  const isConvertible = format && !tz && !REFERENCE_PATTERN.test(format);
  if (locale) {
    builder.addNote('optionIgnored', `locale: ${locale}`);
  }
  appendDateBlank(builder, {
    macro,
    dateFormat: isConvertible ? convertStrftime(format) : undefined,
    offsetSeconds: Number(offset),
  });
}

function appendVariable(scope: Scope, reference: Reference, variable?: EspansoVariable): void {
  const {builder, file} = scope;
  const {macro, name} = reference;
  const params = variable?.params ?? {};

  switch (variable?.type) {
    case 'shell':
    case 'script':
      throw new SkippedEntryError('script');
    case 'clipboard':
      return appendClipboardBlank(builder);
    case 'date':
      return appendDate(scope, macro, params);
    case 'form':
      return appendField(scope, reference, params.fields?.[name]);
    case 'choice':
      return appendField(scope, reference, {values: params.values});
    case 'random':
      builder.addNote('randomAsChoice', macro);
      return appendField(scope, reference, {values: params.choices});
    case 'echo':
    case 'dummy':
      return variable.inject_vars === 'false'
        ? builder.appendText(params.echo ?? '')
        : appendEspansoText(scope, params.echo ?? '', REPLACE_PATTERN);
    case 'match': {
      const snippet = file.findSnippet(params.trigger ?? '');
      return snippet
        ? appendEspansoSnippet(builder, snippet, file)
        : appendManualBlank(builder, macro, {name});
    }
    default:
      return appendManualBlank(builder, macro, {name});
  }
}

function appendEspansoText(scope: Scope, text: string, macroPattern: RegExp): void {
  const {builder, match} = scope;
  builder.appendSource(
    text,
    macroPattern,
    ([macro, variableName, fieldName, cursor, formFieldName]) => {
      if (variableName) {
        appendVariable(
          scope,
          {macro, name: fieldName ?? variableName},
          findVariable(scope, variableName),
        );
      } else if (formFieldName) {
        appendField(scope, {macro, name: formFieldName}, match.form_fields?.[formFieldName]);
      } else if (cursor) {
        builder.addNote('cursorRemoved');
      } else {
        builder.appendText(macro.replaceAll('\\', ''));
      }
    },
  );
}

export function appendEspansoSnippet(
  builder: BodyBuilder,
  {text, match}: EspansoSnippet,
  file: EspansoFile,
): void {
  appendEspansoText(
    {builder, match, file},
    text,
    match.replace === undefined ? FORM_PATTERN : REPLACE_PATTERN,
  );
}
