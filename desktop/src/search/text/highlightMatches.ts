import type {HighlightRange} from '@keychime/protocol';
import {foldText, tokenizeText, UNSPACED_CHARACTER_CLASS} from './foldText';
import type {Phrase} from './parseQuery';
import {sliceText} from './sliceText';

const SNIPPET_LENGTH = 140;
const SNIPPET_LEAD_LENGTH = 30;
/** Long text is searched in overlapping blocks, so that only a candidate block is tokenized. */
const BLOCK_LENGTH = 400;
const BLOCK_OVERLAP = 100;

const VOICED_SOUND_MARK_CLASS = '[\\u3099\\u309a\\uff9e\\uff9f]';
const WORD_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER_CLASS}${VOICED_SOUND_MARK_CLASS}?` +
    `|(?:(?!${UNSPACED_CHARACTER_CLASS})[\\p{L}\\p{N}\\p{M}])+`,
  'gu',
);

type Token = HighlightRange & {value: string};

function locateTokens(text: string): Token[] {
  const tokens: Token[] = [];
  for (const {0: word, index: start} of text.matchAll(WORD_PATTERN)) {
    for (const value of tokenizeText(word)) {
      tokens.push({value, start, end: start + word.length});
    }
  }
  return tokens;
}

function isPhraseAt(tokens: Token[], startIndex: number, phrase: Phrase): boolean {
  return phrase.every((expected, index) => {
    const actual = tokens[startIndex + index]?.value;
    return index === phrase.length - 1 ? actual?.startsWith(expected) : actual === expected;
  });
}

/** Returns the ranges of the whole words in `text` that match one of `phrases`. */
export function findHighlights(text: string, phrases: Phrase[]): HighlightRange[] {
  const foldedText = foldText(text).toLowerCase();
  const candidates = phrases.filter(phrase => phrase.every(token => foldedText.includes(token)));
  const tokens = candidates.length > 0 ? locateTokens(text) : [];
  const ranges: HighlightRange[] = [];
  tokens.forEach(({start}, index) => {
    for (const phrase of candidates) {
      const lastToken = tokens[index + phrase.length - 1];
      if (!lastToken || !isPhraseAt(tokens, index, phrase)) {
        continue;
      }
      const previousRange = ranges.at(-1);
      if (previousRange && start <= previousRange.end) {
        previousRange.end = Math.max(previousRange.end, lastToken.end);
      } else {
        ranges.push({start, end: lastToken.end});
      }
    }
  });
  return ranges;
}

function findFirstMatchOffset(text: string, phrases: Phrase[]): number | undefined {
  for (let blockStart = 0; blockStart < text.length; blockStart += BLOCK_LENGTH) {
    const block = text.slice(blockStart, blockStart + BLOCK_LENGTH + BLOCK_OVERLAP);
    // A later block can start inside a word; the previous block has covered that offset.
    const range = findHighlights(block, phrases).find(({start}) => start > 0 || blockStart === 0);
    if (range) {
      return blockStart + range.start;
    }
  }
  return undefined;
}

function extractExcerpt(text: string, matchOffset: number): string {
  const start = Math.max(0, matchOffset - SNIPPET_LEAD_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const lead = sliceText(text, start, matchOffset);
  const excerpt = [
    start > 0 ? `…${lead.replace(/^\S*\s+/, '')}` : lead,
    sliceText(text, matchOffset, end).trimEnd(),
    end < text.length ? '…' : '',
  ];
  return excerpt.join('').replace(/\s+/g, ' ').trim();
}

/** Returns one line around the first match in `texts`, or the start of the first non-empty one. */
export function createSnippet(texts: string[], phrases: Phrase[]): string {
  for (const text of texts) {
    const matchOffset = findFirstMatchOffset(text, phrases);
    if (matchOffset !== undefined) {
      return extractExcerpt(text, matchOffset);
    }
  }
  return extractExcerpt(texts.find(Boolean) ?? '', 0);
}
