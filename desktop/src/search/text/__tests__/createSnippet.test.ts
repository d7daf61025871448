import {createSnippet} from '../createSnippet';
import {buildHighlightPattern, parseQuery} from '../parseQuery';

function getSnippet(query: string, source: Partial<Parameters<typeof createSnippet>[0]>): string {
  const pattern = buildHighlightPattern(parseQuery(query));
  return createSnippet({title: '', text: '', metadata: '', ...source}, pattern);
}

it('returns only the paragraph that has the match', () => {
  expect(getSnippet('lisbon', {text: 'Hi,\n\nHost · Lisbon\n\n+44 7700'})).toBe('Host · Lisbon');
});

it('includes the previous paragraph when the match is a one-word paragraph', () => {
  expect(getSnippet('tom', {text: 'See you there.\n\nTom'})).toBe('See you there. Tom');
});

it('returns the start of the text when the title matches', () => {
  const source = {title: 'Priya', metadata: 'Priya', text: 'Host\n\n+44 7700'};

  expect(getSnippet('priya', source)).toBe('Host · +44 7700');
});

it('puts the matching metadata value before the text when nothing else matches', () => {
  expect(getSnippet('marek', {metadata: 'Ana\n\nMarek', text: 'At 7?'})).toBe('Marek · At 7?');
});

it('removes the quote markers of a reply', () => {
  expect(getSnippet('lisbon', {text: '> Flight to\n> > Lisbon'})).toBe('Flight to Lisbon');
});

it('truncates a long paragraph at a word boundary', () => {
  expect(getSnippet('lisbon', {text: `Lisbon ${'sardines '.repeat(50)}`})).toMatch(/ sardines…$/);
});
