import {
  formatToken,
  parseTemplateBody,
  type BlankDraft,
  type TemplateDraft,
} from '@keychime/protocol';

export type TextSelection = {start: number; end: number};

export function createBlank(key: string): BlankDraft {
  return {key, label: '', type: 'text', source: 'none', required: true};
}

/** Replaces each token of `key` in `body`. Escaped braces stay as they are. */
function replaceTokens(body: string, key: string, replacement: string): string {
  // From the right, so that a replacement does not move the offsets of the remaining tokens.
  return parseTemplateBody(body).reduceRight(
    (text, segment) =>
      segment.kind === 'token' && segment.key === key
        ? text.slice(0, segment.start) + replacement + text.slice(segment.end)
        : text,
    body,
  );
}

/** Moves an `offset` inside a token to the end of that token, which would otherwise be split. */
function skipEnclosingToken(body: string, offset: number): number {
  const tokens = parseTemplateBody(body).filter(segment => segment.kind === 'token');
  return tokens.find(({start, end}) => start < offset && offset < end)?.end ?? offset;
}

/** Replaces `selection` with the token of `key`. Without a selection the token is appended. */
export function insertToken(
  draft: TemplateDraft,
  key: string,
  selection?: TextSelection,
): TemplateDraft {
  const {body} = draft;
  if (!selection) {
    const separator = /\S$/.test(body) ? ' ' : '';
    return {...draft, body: body + separator + formatToken(key)};
  }
  const textBefore = body.slice(0, skipEnclosingToken(body, selection.start));
  const textAfter = body.slice(skipEnclosingToken(body, selection.end));
  return {...draft, body: textBefore + formatToken(key) + textAfter};
}

/** Returns the cursor at the end of the token that `insertToken` inserts with the same arguments. */
export function getSelectionAfterInsertion(
  {body}: TemplateDraft,
  key: string,
  selection: TextSelection,
): TextSelection {
  const offset = skipEnclosingToken(body, selection.start) + formatToken(key).length;
  return {start: offset, end: offset};
}

export function addBlank(draft: TemplateDraft, blank: BlankDraft): TemplateDraft {
  return {...draft, blanks: [...draft.blanks, blank]};
}

/** Replaces the blank of `previousKey` and renames its tokens. */
export function replaceBlank(
  draft: TemplateDraft,
  previousKey: string,
  blank: BlankDraft,
): TemplateDraft {
  return {
    ...draft,
    body: replaceTokens(draft.body, previousKey, formatToken(blank.key)),
    blanks: draft.blanks.map(existingBlank =>
      existingBlank.key === previousKey ? blank : existingBlank,
    ),
  };
}

/** Removes the blank of `key` and its tokens. */
export function removeBlank(draft: TemplateDraft, key: string): TemplateDraft {
  return {
    ...draft,
    body: replaceTokens(draft.body, key, ''),
    blanks: draft.blanks.filter(blank => blank.key !== key),
  };
}
