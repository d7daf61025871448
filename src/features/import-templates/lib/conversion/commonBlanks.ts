import type {BlankRequest, BodyBuilder} from './BodyBuilder';

/** Replaces `macro`, whose value Keychime cannot compute, with a blank that the user fills in. */
export function appendManualBlank(
  builder: BodyBuilder,
  macro: string,
  request: BlankRequest,
): void {
  builder.addNote('manualBlank', macro);
  builder.appendBlank(request, `manual:${macro}`);
}

export function appendClipboardBlank(builder: BodyBuilder): void {
  builder.appendBlank({name: 'clipboard', source: 'clipboard'}, 'clipboard');
}

/** An empty value makes the blank optional. Without any other value it is a text blank. */
export function createChoiceRequest(
  name: string,
  values: string[],
  defaultValue?: string,
): BlankRequest {
  const options = [...new Set([...values, defaultValue ?? ''])].filter(Boolean);
  if (options.length === 0) {
    return {name};
  }
  return {
    name,
    type: 'choice',
    options,
    defaultValue: defaultValue || undefined,
    required: !values.includes(''),
  };
}
