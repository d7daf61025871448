import {buildBlank} from '../../../../test/templateBuilders';
import {toBlankDraft, toBlankForm, validateBlankForm} from '../model/blankForm';

const FORM = toBlankForm(buildBlank('name'), 'en-GB');

it.each([
  [{key: ' '}, 'key'],
  [{key: 'a.b'}, 'key'],
  [{key: 'other'}, 'key'],
  [{type: 'choice', options: '\n '}, 'options'],
  [{type: 'choice', options: 'a', defaultValue: 'b'}, 'defaultValue'],
  [{type: 'number', defaultValue: 'ten'}, 'defaultValue'],
  [{type: 'date', dateFormat: 'YYYY'}, 'dateFormat'],
  [{type: 'date', source: 'today', dayOffset: '1.5'}, 'dayOffset'],
  [{type: 'currency', amount: '1..5'}, 'amount'],
  [{type: 'currency', toCurrency: 'E'}, 'toCurrency'],
])('reports %j at the field %s', (fields, expectedField) => {
  const errors = validateBlankForm({...FORM, ...fields}, ['other'], 'en-GB');

  expect(errors).toEqual({[expectedField]: expect.any(String)});
});

it('drops empty and repeated options', () => {
  expect(toBlankDraft({...FORM, type: 'choice', options: 'a\n\nb\na'}, 'en-GB').options).toEqual([
    'a',
    'b',
  ]);
});

it('trims a typed option', () => {
  expect(toBlankDraft({...FORM, type: 'choice', options: 'Yes '}, 'en-GB').options).toEqual([
    'Yes',
  ]);
});

it('keeps an unedited option that spans several lines', () => {
  const blank = buildBlank('closing', {type: 'choice', options: [' Thanks,\nSam']});

  expect(toBlankDraft(toBlankForm(blank, 'en-GB'), 'en-GB')).toEqual(blank);
});

it('omits the fields of other types', () => {
  expect(toBlankDraft({...FORM, options: 'a', location: 'Oslo', amount: '2'}, 'en-GB')).toEqual(
    buildBlank('name'),
  );
});
