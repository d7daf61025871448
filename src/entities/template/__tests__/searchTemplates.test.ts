import {createTemplate} from '@keychime/protocol';
import {buildDraft} from '../../../../test/templateBuilders';
import {createId} from '../../../shared/lib';
import {createTemplateSearch} from '../model/searchTemplates';

const searchTemplates = createTemplateSearch(
  [
    {title: 'Address', body: 'Above the café in Bristol'},
    {title: 'Café order', body: 'One flat white'},
    {title: 'Signature', keyword: ';brgds', body: 'Best (regards)'},
  ].map(fields => createTemplate(buildDraft(fields), {now: 0, createId})),
);

it.each([
  ['a title in another case', 'SIGNA', ['Signature']],
  ['a keyword', ';brg', ['Signature']],
  ['a body word', 'bristol', ['Address']],
  ['a query without accents, title matches first', 'cafe', ['Café order', 'Address']],
  ['words in any order', 'white order', ['Café order']],
  ['regular expression syntax as text', '(reg', ['Signature']],
  ['a word that no template has', 'cafe zebra', []],
])('returns the matching templates for a search by %s', (_name, query, expectedTitles) => {
  expect(searchTemplates(query).map(({title}) => title)).toEqual(expectedTitles);
});
