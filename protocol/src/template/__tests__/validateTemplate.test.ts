import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import {validateTemplate} from '../validateTemplate';

const USED_KEYWORDS = new Set([';igår']);

it('accepts a draft at the length limits', () => {
  const draft = buildDraft({title: 'a'.repeat(60), body: 'a'.repeat(10_000), keyword: ';a'});

  expect(validateTemplate(draft, USED_KEYWORDS)).toEqual([]);
});

it.each([
  ['a white-space title', {title: ' '}, {code: 'titleMissing'}],
  ['a title of 61 characters', {title: 'a'.repeat(61)}, {code: 'titleTooLong'}],
  ['a keyword without a semicolon', {keyword: 'sig'}, {code: 'keywordInvalid'}],
  ['a bare semicolon as keyword', {keyword: ';'}, {code: 'keywordInvalid'}],
  ['a keyword with a space', {keyword: ';my sig'}, {code: 'keywordInvalid'}],
  ['a used keyword in upper case and NFD', {keyword: ';IGA\u030aR'}, {code: 'keywordInUse'}],
  ['an empty body', {body: ''}, {code: 'bodyMissing'}],
  ['a body of 10,001 characters', {body: 'a'.repeat(10_001)}, {code: 'bodyTooLong'}],
  ['an acting flag without an action', {isAction: true}, {code: 'actionMissing'}],
  [
    'a token without a blank',
    {body: '{{city}}', blanks: []},
    {code: 'tokenUnmatched', key: 'city'},
  ],
  ['a blank without a token', {blanks: [buildBlank('city')]}, {code: 'blankUnused', key: 'city'}],
  [
    'two blanks for one token',
    {body: '{{a}}', blanks: [buildBlank('a'), buildBlank('a')]},
    {code: 'blankDuplicated', key: 'a'},
  ],
  [
    'a choice without options',
    {body: '{{a}}', blanks: [buildBlank('a', {type: 'choice'})]},
    {code: 'optionsMissing', key: 'a'},
  ],
])('rejects %s', (_name, fields, expectedIssue) => {
  expect(validateTemplate(buildDraft(fields), USED_KEYWORDS)).toEqual([expectedIssue]);
});
