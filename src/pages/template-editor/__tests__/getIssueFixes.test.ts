import {validateTemplate} from '@keychime/protocol';
import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import {getIssueFixes} from '../model/getIssueFixes';

const USED_KEYWORDS = new Set([';sig']);

it.each([
  ['an empty title', {title: ''}],
  ['a long title', {title: 'a'.repeat(61)}],
  ['a keyword without a semicolon', {keyword: 's ig'}],
  ['a bare semicolon', {keyword: ';'}],
  ['a used keyword', {keyword: ';sig'}],
  ['an empty body', {body: ''}],
  ['a long body', {body: 'a'.repeat(10_001)}],
  ['a missing action', {isAction: true}],
  ['an unmatched token', {body: '{{a}}', blanks: []}],
  ['an unused blank', {blanks: [buildBlank('a')]}],
  ['a duplicated blank', {body: '{{a}}', blanks: [buildBlank('a'), buildBlank('a')]}],
  ['a choice without options', {body: '{{a}}', blanks: [buildBlank('a', {type: 'choice'})]}],
])('offers only fixes that make a draft with %s valid', (_name, fields) => {
  const draft = buildDraft(fields);
  const [issue] = validateTemplate(draft, USED_KEYWORDS);

  const fixes = getIssueFixes(issue, draft, USED_KEYWORDS);

  const remainingIssueCounts = fixes.map(
    ({fixedDraft}) => validateTemplate(fixedDraft, USED_KEYWORDS).length,
  );
  expect(new Set(remainingIssueCounts)).toEqual(new Set([0]));
});
