import type {TemplateSnapshot} from './buildTemplateSnapshot';

/** `JSON.stringify` escapes a surrogate only if it is unpaired. */
const BACKSLASH_OR_SURROGATE_ESCAPE = /\\\\|\\ud[89a-f][0-9a-f]{2}/g;

/** Replaces unpaired surrogates, for which Swift's decoder rejects the whole value. */
function stringifyWellFormed(value: object): string {
  return JSON.stringify(value).replace(BACKSLASH_OR_SURROGATE_ESCAPE, escape =>
    escape === '\\\\' ? escape : '\ufffd',
  );
}

/**
 * Returns JSON with each template on a line of its own, between the first line and the last. The iOS
 * keyboard maps the file and decodes single lines, so its memory use is independent of body lengths.
 */
export function serializeSnapshot({templates, ...header}: TemplateSnapshot): string {
  const headerProperties = stringifyWellFormed(header).slice(1, -1);
  const templateLines = templates.map(stringifyWellFormed).join(',\n');
  return `{${headerProperties},"templates":[\n${templateLines}\n]}`;
}
