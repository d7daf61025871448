import type {BlankDraft} from '@keychime/protocol';
import {isNumberText} from './blankSources';

/** Returns the reason why `value` blocks the output of a template, if there is one. */
export function findValueIssue(
  blank: BlankDraft,
  value = '',
): 'valueMissing' | 'numberInvalid' | undefined {
  if (!value.trim()) {
    return blank.required ? 'valueMissing' : undefined;
  }
  return blank.type === 'number' && !isNumberText(value) ? 'numberInvalid' : undefined;
}
