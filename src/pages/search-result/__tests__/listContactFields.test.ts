import {listContactFields} from '../model/listContactFields';
import type {DetailOf} from '../model/useSearchResult';

const CONTACT: DetailOf<'contact'> = {
  kind: 'contact',
  title: 'Inês',
  organization: '',
  jobTitle: '',
  phones: [],
  emails: [],
  addresses: [],
  note: '',
};

it.each([
  ['phones', '+44 (0)7700 900-417', 'tel:+447700900417'],
  ['phones', '(+351) 21 000 0000', 'tel:+351210000000'],
  ['phones', '(0117) 496 0000 ext. 12', 'tel:01174960000'],
  ['phones', 'ask reception', undefined],
  ['emails', 'ines@example.com?bcc=x', 'mailto:ines@example.com%3Fbcc%3Dx'],
])('gives the %s value "%s" the url %s', (groupName, value, expectedUrl) => {
  const fields = listContactFields({...CONTACT, [groupName]: [{label: '', value}]});

  expect(fields.map(({url}) => url)).toEqual([expectedUrl]);
});
