import type {SearchKind} from '@keychime/protocol';
import {TOKEN_CHARACTERS, tokenizeText} from './foldText';

/** Tokens that must be adjacent. The last one matches as a prefix. */
type Phrase = string[];

/** Returns one phrase per word of `query`. Punctuation only separates tokens. */
export function parseQuery(query: string): Phrase[] {
  return [...new Set(query.split(/\s+/))].map(tokenizeText).filter(tokens => tokens.length > 0);
}

/** Tokens contain no ASCII punctuation, so inside quotes none can act as FTS5 syntax. */
export function buildMatchExpression(phrases: Phrase[], kind?: SearchKind): string {
  const terms = phrases.map(tokens => `text : "${tokens.join(' ')}" *`);
  return (kind ? [...terms, `kind : ${kind}`] : terms).join(' AND ');
}

/** Returns a pattern for the whole words of lower-case folded text that match one of `phrases`. */
export function buildHighlightPattern(phrases: Phrase[]): RegExp {
  const alternatives = phrases
    .toSorted((left, right) => right.length - left.length)
    .map(tokens => tokens.join(`[^${TOKEN_CHARACTERS}]+`));
  return new RegExp(
    `(?<![${TOKEN_CHARACTERS}])(?:${alternatives.join('|')})[${TOKEN_CHARACTERS}]*`,
    'g',
  );
}
