import type {BlankDraft, TemplateDraft} from '@keychime/protocol';
import type {AppStore} from '../../src/app';
import {updateSettings} from '../../src/entities/settings';
import {addTemplates, selectTemplates, setFavorite} from '../../src/entities/template';

const FAVORITE_TITLES = ['Running late', 'Signature', 'Log expense'];

function createBlank(key: string, label: string, fields: Partial<BlankDraft> = {}): BlankDraft {
  return {key, label, type: 'text', source: 'none', required: true, ...fields};
}

function createDraft(title: string, body: string, fields: Partial<TemplateDraft>): TemplateDraft {
  return {title, body, blanks: [], shareTypes: [], isAction: false, ...fields};
}

const NAME_BLANK = createBlank('my name', 'Signed', {source: 'userName'});
const NOTE_ACTION = {isAction: true, desktopAction: 'Append to a note'};

const SAMPLE_TEMPLATES = [
  createDraft(
    'Running late',
    'Hi {{name}}, I’m {{minutes}} min late. See you at {{place}}.\n{{my name}}',
    {
      keyword: ';late',
      blanks: [
        createBlank('name', 'Who is it for?', {source: 'clipboard'}),
        createBlank('minutes', 'How many minutes?', {
          type: 'choice',
          options: ['5', '10', '15', '30'],
          defaultValue: '10',
        }),
        createBlank('place', 'Where?', {source: 'shared'}),
        NAME_BLANK,
      ],
      shareTypes: ['text'],
    },
  ),
  createDraft('Signature', 'Best regards, {{my name}}', {keyword: ';sig', blanks: [NAME_BLANK]}),
  createDraft('Log expense', '{{date}} · {{amount}} · {{category}}', {
    ...NOTE_ACTION,
    keyword: ';exp',
    blanks: [
      createBlank('date', 'When?', {type: 'date', source: 'today', dateFormat: 'short'}),
      createBlank('amount', 'How much?', {type: 'number'}),
      createBlank('category', 'What for?', {type: 'choice', options: ['Food', 'Travel', 'Office']}),
    ],
  }),
  createDraft('Clock in', 'Started work on {{now}}', {
    ...NOTE_ACTION,
    blanks: [
      createBlank('now', 'When?', {type: 'date', source: 'today', dateFormat: 'd MMM, HH:mm'}),
    ],
  }),
  createDraft('Delivery address', '14 Harbour Lane, Flat 3, Bristol BS1 4QA', {keyword: ';addr'}),
  createDraft(
    'Invoice reminder',
    'Invoice {{number}} was due on {{date}}. Could you take a look? {{my name}}',
    {
      keyword: ';inv',
      blanks: [
        createBlank('number', 'Which invoice?', {type: 'number'}),
        createBlank('date', 'When was it due?', {type: 'date'}),
        NAME_BLANK,
      ],
    },
  ),
  createDraft('Read later', '{{link}} saved on {{today}}', {
    ...NOTE_ACTION,
    blanks: [
      createBlank('link', 'Link', {source: 'shared'}),
      createBlank('today', 'Date', {type: 'date', source: 'today'}),
    ],
    shareTypes: ['link'],
  }),
  createDraft('Split the bill', 'Your share is {{share}}. {{receipt}}', {
    keyword: ';bill',
    blanks: [
      createBlank('share', 'Their share', {
        type: 'currency',
        fromCurrency: 'EUR',
        toCurrency: 'GBP',
        amount: 20,
      }),
      createBlank('receipt', 'Receipt', {type: 'photo', source: 'shared', required: false}),
    ],
    shareTypes: ['image'],
  }),
  createDraft('Weekend plan', 'It’s {{weather}} in Lisbon. Beach?', {
    keyword: ';wknd',
    blanks: [createBlank('weather', 'Weather', {type: 'weather', location: 'Lisbon'})],
  }),
];

/** Skips onboarding as the user Sam, and adds the sample templates that are absent. */
export async function loadSampleTemplates({dispatch, getState}: AppStore): Promise<void> {
  const findTemplate = (title: string) =>
    selectTemplates(getState()).find(template => template.title === title);
  await dispatch(addTemplates(SAMPLE_TEMPLATES.filter(({title}) => !findTemplate(title))));
  for (const template of FAVORITE_TITLES.flatMap(title => findTemplate(title) ?? [])) {
    await dispatch(setFavorite(template.id, true));
  }
  await dispatch(updateSettings({userName: 'Sam', isOnboardingComplete: true}));
}
