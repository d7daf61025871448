import type {BlankDraft, ShareType, TemplateDraft} from '@keychime/protocol';
import {t} from '../../../shared/i18n';

type StarterText = {
  title: string;
  keyword: string;
  body: string;
  questions: Record<string, string>;
};

/** A blank is required text unless `blankFields` overrides it. */
function createStarter(
  {questions, ...text}: StarterText,
  blankFields: Record<string, Partial<BlankDraft>>,
  shareTypes: ShareType[] = [],
): TemplateDraft {
  const blanks = Object.entries(questions).map(([key, label]): BlankDraft => ({
    key,
    label,
    type: 'text',
    source: 'none',
    required: true,
    ...blankFields[key],
  }));
  return {...text, blanks, shareTypes, isAction: false};
}

const texts = t('starters.templates', {returnObjects: true, skipInterpolation: true});

export const STARTER_TEMPLATES = [
  createStarter(
    texts.late,
    {
      minutes: {type: 'choice', options: ['5', '10', '15', '30'], defaultValue: '10'},
      event: {source: 'shared'},
    },
    ['text'],
  ),
  createStarter(texts.signature, {name: {source: 'userName'}}),
  createStarter(texts.meeting, {
    day: {type: 'date', source: 'today', dayOffset: 1, dateFormat: 'full'},
  }),
  createStarter(texts.followUp, {note: {type: 'multiline', required: false}}),
  createStarter(texts.invoice, {number: {type: 'number'}, date: {type: 'date'}}),
  createStarter(texts.away, {
    date: {type: 'date', source: 'today', dayOffset: 7, dateFormat: 'long'},
    name: {source: 'userName'},
  }),
  createStarter(texts.link, {link: {source: 'shared'}}, ['link']),
  createStarter(texts.parcel, {date: {type: 'date', source: 'today'}, code: {source: 'clipboard'}}),
  createStarter(texts.weather, {weather: {type: 'weather'}}),
  createStarter(
    texts.bill,
    {
      share: {type: 'currency', fromCurrency: 'EUR', toCurrency: 'USD', amount: 20},
      receipt: {type: 'photo', source: 'shared', required: false},
    },
    ['image'],
  ),
];
