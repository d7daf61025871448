import {parseTemplateBody, type TemplateDraft} from '@keychime/protocol';

/** The text of each blank by key. The value of a photo blank is its file URI. */
export type BlankValues = ReadonlyMap<string, string>;

const STARTS_WITH_BOUNDARY = /^($|[ \n,.;:!?)])/;

/** Joins the text on both sides of an empty blank without leaving a stray space. */
function joinAcrossEmptyBlank(before: string, after: string): string {
  if (before.endsWith(' ') && STARTS_WITH_BOUNDARY.test(after)) {
    return before.slice(0, -1) + after;
  }
  const isAtLineStart = before === '' || before.endsWith('\n');
  return isAtLineStart && after.startsWith(' ') ? before + after.slice(1) : before + after;
}

/** Renders in one pass, so a value is never expanded again. A photo renders as nothing. */
export function renderTemplate(
  {body, blanks}: Pick<TemplateDraft, 'body' | 'blanks'>,
  values: BlankValues,
): string {
  const photoKeys = blanks.filter(blank => blank.type === 'photo').map(blank => blank.key);
  const getText = (key: string) => (photoKeys.includes(key) ? undefined : values.get(key));

  let message = '';
  let followsEmptyBlank = false;
  for (const segment of parseTemplateBody(body)) {
    const text = segment.kind === 'text' ? segment.text : getText(segment.key);
    if (text) {
      message = followsEmptyBlank ? joinAcrossEmptyBlank(message, text) : message + text;
    }
    followsEmptyBlank = !text;
  }
  return followsEmptyBlank ? joinAcrossEmptyBlank(message, '') : message;
}
