import type {BlankRequest, BodyBuilder} from '../conversion/BodyBuilder';
import {createChoiceRequest} from '../conversion/commonBlanks';

const UNESCAPED_COLON = /(?<!\\):/;
/** A default value can itself contain colons, as in a URL or a time. */
const COLON_BEFORE_ATTRIBUTE = /:(?=(?:name|default|width|height)=)/;

function splitItems(argument: string, separator: RegExp): string[] {
  return argument.split(separator).map(item => item.replace(/\\([:%])/g, '$1'));
}

function findAttribute(items: string[], name: string): string | undefined {
  return items.find(item => item.startsWith(`${name}=`))?.slice(name.length + 1) || undefined;
}

/** Fields with the same name share their value; an unnamed field never does. */
function appendField(builder: BodyBuilder, items: string[], request: BlankRequest): void {
  const name = findAttribute(items, 'name');
  builder.appendBlank({...request, name: name ?? request.name}, name && `field:${name}`);
}

export function appendTextField(
  builder: BodyBuilder,
  argument: string,
  type: 'text' | 'multiline',
): void {
  const items = splitItems(argument, COLON_BEFORE_ATTRIBUTE);
  appendField(builder, items, {name: 'text', type, defaultValue: findAttribute(items, 'default')});
}

export function appendPopupField(builder: BodyBuilder, argument: string): void {
  const items = splitItems(argument, UNESCAPED_COLON);
  const options = items
    .filter(item => !item.startsWith('name='))
    .map(item => item.replace(/^default=/, ''));
  appendField(
    builder,
    items,
    createChoiceRequest('choice', options, findAttribute(items, 'default')),
  );
}

/** An optional section of plain `text` is a choice between that text and nothing. */
export function appendOptionalSection(builder: BodyBuilder, argument: string, text: string): void {
  const items = splitItems(argument, COLON_BEFORE_ATTRIBUTE);
  const name = findAttribute(items, 'name') ?? 'optional part';
  const defaultValue = findAttribute(items, 'default') === 'yes' ? text : undefined;
  builder.appendBlank(createChoiceRequest(name, [text, ''], defaultValue));
}
