import fc from 'fast-check';
import expectedSnapshot from '../../../../test/cases/template-snapshot.json';
import {buildBlank} from '../../../../test/templateBuilders';
import {buildTemplateSnapshot, type SnapshotInput} from '../model/buildTemplateSnapshot';
import {serializeSnapshot} from '../model/serializeSnapshot';
import {createInput, createStoredTemplate} from './snapshotFixtures';

const FAVORITES = [
  createStoredTemplate('late', {
    title: 'Running late',
    keyword: ';late',
    body: 'Hi {{name}}, {{minutes}} min late.',
    blanks: [
      buildBlank('name', {label: 'Name', required: false}),
      buildBlank('minutes', {
        label: 'Minutes',
        type: 'choice',
        options: ['5', '10'],
      }),
    ],
  }),
  createStoredTemplate('signature', {
    title: 'Signature',
    keyword: ';sig',
    body: 'Best regards, {{me}}',
    blanks: [buildBlank('me', {source: 'userName'})],
  }),
].map(template => ({...template, isFavorite: true}));

const OTHER_TEMPLATES = [
  createStoredTemplate('cafe', {
    title: 'Café order',
    body: 'One {{drink}}',
    blanks: [buildBlank('drink', {label: 'Drink', defaultValue: 'espresso'})],
  }),
  createStoredTemplate('due', {
    title: 'Due date',
    keyword: ';due',
    body: 'Due {{day}}',
    blanks: [
      buildBlank('day', {
        label: 'Day',
        type: 'date',
        source: 'today',
        dateFormat: 'short',
        dayOffset: 1,
      }),
    ],
  }),
  createStoredTemplate('formal', {
    title: 'Formal signature',
    keyword: ';sig2',
    body: 'Yours faithfully,\nS. Reed',
  }),
  createStoredTemplate('link', {
    title: 'Read later',
    keyword: ';link',
    body: 'Read {{url}}',
    blanks: [buildBlank('url', {label: 'Link', source: 'clipboard'})],
    shareTypes: ['link'],
  }),
  createStoredTemplate('weather', {
    title: 'Weather',
    keyword: ';wx',
    body: 'It is {{sky}}',
    blanks: [buildBlank('sky', {label: 'Weather', type: 'weather', location: 'Lisbon'})],
  }),
  createStoredTemplate('yesterday', {title: 'Yesterday', keyword: ';igår', body: 'I går'}),
];

const LISBON_WEATHER = {
  key: 'weather:lisbon',
  value: JSON.stringify({placeName: 'Lisbon', temperatureCelsius: 18, weatherCode: 0}),
  fetchedAt: Date.parse('2027-01-11T09:00Z'),
};

const buildJson = (fields: Partial<SnapshotInput>) =>
  serializeSnapshot(buildTemplateSnapshot(createInput(fields)));

it('produces the snapshot that the Kotlin and Swift suites read', () => {
  const json = buildJson({
    templates: [...FAVORITES, ...OTHER_TEMPLATES],
    cachedValues: [LISBON_WEATHER],
  });

  expect(JSON.parse(json)).toEqual(expectedSnapshot);
});

it('orders blanks by their first token in the body', () => {
  const template = createStoredTemplate('id', {
    body: '{{first}} {{second}} {{first}}',
    blanks: [buildBlank('second'), buildBlank('first')],
  });

  const snapshot = buildTemplateSnapshot(createInput({templates: [template]}));

  expect(snapshot.templates).toMatchObject([{blanks: [{key: 'first'}, {key: 'second'}]}]);
});

it('omits a date format that the native formatters would reject', () => {
  const template = createStoredTemplate('id', {
    blanks: [buildBlank('day', {dateFormat: 'YYYY-jj'})],
  });

  expect(buildJson({templates: [template]})).not.toContain('dateFormat');
});

it('omits the cached value of another location', () => {
  const template = createStoredTemplate('id', {
    blanks: [buildBlank('sky', {type: 'weather', location: 'Oslo'})],
  });

  expect(buildJson({templates: [template], cachedValues: [LISBON_WEATHER]})).not.toContain(
    'cachedValue',
  );
});

it('replaces an unpaired surrogate and keeps text that only resembles its escape', () => {
  const json = buildJson({userName: '\ud83d 😀 \\ud83d'});

  expect(JSON.parse(json).userName).toBe('\ufffd 😀 \\ud83d');
});

it('writes each template on its own line for any bodies', () => {
  const bodyArbitrary = fc.string({
    unit: fc.constantFrom('\n', '\r', '"', '\\', ',', '{', '}', 'a', '\u2028'),
  });

  fc.assert(
    fc.property(fc.array(bodyArbitrary), bodies => {
      const json = buildJson({templates: bodies.map(body => createStoredTemplate('id', {body}))});

      const templateLines = json.split('\n').slice(1, -1).filter(Boolean);

      expect(templateLines.map(line => JSON.parse(line.replace(/,$/, '')))).toEqual(
        JSON.parse(json).templates,
      );
    }),
    {seed: 1},
  );
});
