import type {HighlightRange} from '@keychime/protocol';
import {foldText, getSourceOffset} from './foldText';
import {sliceText} from './sliceText';

const SNIPPET_LENGTH = 140;
const SNIPPET_LEAD_LENGTH = 30;
/** Long text is searched in overlapping blocks, so that an early match folds little of it. */
const BLOCK_LENGTH = 2000;
const BLOCK_OVERLAP = 200;

function* findMatches(text: string, pattern: RegExp): Generator<HighlightRange> {
  for (const {0: match, index} of foldText(text).toLowerCase().matchAll(pattern)) {
    yield {
      start: getSourceOffset(text, index, 'start'),
      end: getSourceOffset(text, index + match.length, 'end'),
    };
  }
}

/** Returns the ranges of `text` that match `pattern`, from `buildHighlightPattern`. */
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

function findFirstMatchOffset(text: string, pattern: RegExp): number | undefined {
  for (let blockStart = 0; blockStart < text.length; blockStart += BLOCK_LENGTH) {
    const block = text.slice(blockStart, blockStart + BLOCK_LENGTH + BLOCK_OVERLAP);
    for (const {start} of findMatches(block, pattern)) {
      // A later block can start inside a word; the previous block has covered that offset.
      if (start > 0 || blockStart === 0) {
        return blockStart + start;
      }
    }
  }
  return undefined;
}

function extractExcerpt(text: string, matchOffset: number): string {
  const start = Math.max(0, matchOffset - SNIPPET_LEAD_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const lead = sliceText(text, start, matchOffset);
  const excerpt = [
    start > 0 ? `…${lead.replace(/^[^\s/]*[\s/·]+/, '')}` : lead,
    sliceText(text, matchOffset, end).trimEnd(),
    end < text.length ? '…' : '',
  ];
  return excerpt.join('').replace(/\s+/g, ' ').trim();
}

/** Returns one line around the first match in `texts`, or the start of the first non-empty one. */
export function createSnippet(texts: string[], pattern: RegExp): string {
  for (const text of texts) {
    const matchOffset = findFirstMatchOffset(text, pattern);
    if (matchOffset !== undefined) {
      return extractExcerpt(text, matchOffset);
    }
  }
  return extractExcerpt(texts.find(Boolean) ?? '', 0);
}
