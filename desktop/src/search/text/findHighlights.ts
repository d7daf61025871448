import type {HighlightRange} from '@keychime/protocol';
import {foldText, getSourceOffset} from './foldText';

/** Yields the ranges of `text` that match `pattern`, from `buildHighlightPattern`. */
export function* findMatches(text: string, pattern: RegExp): Generator<HighlightRange> {
  for (const {0: match, index} of foldText(text).toLowerCase().matchAll(pattern)) {
    yield {
      start: getSourceOffset(text, index, 'start'),
      end: getSourceOffset(text, index + match.length, 'end'),
    };
  }
}

/** Returns the matches of `pattern` in `text`, with adjacent ones merged. */
export function findHighlights(text: string, pattern: RegExp): HighlightRange[] {
  const ranges: HighlightRange[] = [];
  for (const range of findMatches(text, pattern)) {
    const previousRange = ranges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = range.end;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}
