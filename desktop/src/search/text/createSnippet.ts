import {findMatches} from './findHighlights';
import {sliceText} from './sliceText';

const SNIPPET_LENGTH = 140;
const SNIPPET_LEAD_LENGTH = 30;
/** Long text is searched in overlapping blocks, so that an early match folds little of it. */
const BLOCK_LENGTH = 2000;
const BLOCK_OVERLAP = 200;
const PARAGRAPH_BREAK_PATTERN = /\n[ \t>]*\n/;
const UNPUNCTUATED_BREAK_PATTERN = /(?<=[\p{L}\p{N}])[ \t]*\n\s*\n(?=[\p{L}\p{N}+(])/gu;
const QUOTE_PREFIX_PATTERN = /^>[> ]*/gm;

/** The values of `metadata` are separated by blank lines. */
type SnippetSource = {title: string; text: string; metadata: string};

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

function hasMatch(text: string, pattern: RegExp): boolean {
  return findFirstMatchOffset(text, pattern) !== undefined;
}

/** Joins the lines of `text` and truncates it at a word boundary. */
function formatLine(text: string): string {
  const line = sliceText(text, 0, BLOCK_LENGTH)
    .replace(QUOTE_PREFIX_PATTERN, '')
    .replace(UNPUNCTUATED_BREAK_PATTERN, ' · ')
    .replace(/\s+/g, ' ')
    .trim();
  return line.length > SNIPPET_LENGTH
    ? `${sliceText(line, 0, SNIPPET_LENGTH).replace(/( [·•])? \S{0,20}$/, '')}…`
    : line;
}

/** Cuts the text around a match at its paragraph, unless that is one word, such as a signature. */
function limitToParagraph(textBefore: string, textAfter: string): {lead: string; tail: string} {
  const lead = textBefore.split(PARAGRAPH_BREAK_PATTERN).at(-1) ?? '';
  const [tail = ''] = textAfter.split(PARAGRAPH_BREAK_PATTERN, 1);
  return /\s/.test((lead + tail).trim()) ? {lead, tail} : {lead: textBefore, tail: textAfter};
}

/** Returns the paragraph of the first match, starting a few words before that match. */
function extractMatchContext(text: string, pattern: RegExp): string | undefined {
  const matchOffset = findFirstMatchOffset(text, pattern);
  if (matchOffset === undefined) {
    return undefined;
  }
  const textBefore = sliceText(text, Math.max(0, matchOffset - SNIPPET_LENGTH), matchOffset);
  const textAfter = sliceText(text, matchOffset, matchOffset + BLOCK_LENGTH);
  const {lead, tail} = limitToParagraph(textBefore, textAfter);
  if (lead.length <= SNIPPET_LEAD_LENGTH) {
    return lead + tail;
  }
  const truncatedLead = sliceText(lead, lead.length - SNIPPET_LEAD_LENGTH, lead.length);
  return `…${truncatedLead.replace(/^[^\s/]*[\s/·>]+/, '')}${tail}`;
}

/**
 * Returns one line that shows why an item matches: the match in its text; or else the start of
 * its text, after the matching metadata value if the title has no match either.
 */
export function createSnippet({title, text, metadata}: SnippetSource, pattern: RegExp): string {
  const textContext = extractMatchContext(text, pattern);
  if (textContext !== undefined) {
    return formatLine(textContext);
  }
  if (hasMatch(title, pattern)) {
    return formatLine(text || metadata);
  }
  const metadataValue = metadata.split('\n\n').find(value => hasMatch(value, pattern)) ?? '';
  const metadataContext = extractMatchContext(metadataValue, pattern);
  return formatLine([metadataContext, text].filter(Boolean).join(' ·\n'));
}
