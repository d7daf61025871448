// The Kotlin and Swift suites read the same cases, which keeps their rules equal to these.
import {blankDraftSchema, getTokenKeys} from '@keychime/protocol';
import {z} from 'zod';
import renderCases from '../../../../test/cases/render.json';
import sourceValueCases from '../../../../test/cases/source-value.json';
import {buildBlank} from '../../../../test/templateBuilders';
import {getSourceValue, renderTemplate} from '../../../entities/template';
import {buildTemplateSnapshot} from '../model/buildTemplateSnapshot';
import {createInput, createStoredTemplate} from './snapshotFixtures';

describe.each(renderCases)('render: $name', ({body, segments, photoKeys, values, expectedText}) => {
  it('renders the body as expectedText', () => {
    const blanks = getTokenKeys(body).map(key =>
      buildBlank(key, {type: new Set(photoKeys).has(key) ? 'photo' : 'text'}),
    );
    const valueEntries = Object.entries(z.record(z.string(), z.string()).parse(values));

    expect(renderTemplate({body, blanks}, new Map(valueEntries))).toBe(expectedText);
  });

  it('publishes the body as segments', () => {
    const input = createInput({templates: [createStoredTemplate('id', {body})]});

    expect(buildTemplateSnapshot(input).templates[0]?.segments).toEqual(segments);
  });
});

it.each(sourceValueCases)(
  'returns the expected source value for the case: $name',
  ({blank, now, timeZone, locale, clipboardText = '', expectedValue}) => {
    const draft = blankDraftSchema.parse({...buildBlank('key'), ...blank});
    const regionalSettings = {locale, timeZone, is24HourClock: true};

    const value = getSourceValue(draft, {
      now: Date.parse(now),
      regionalSettings,
      userName: 'Sam',
      clipboardText,
    });

    expect(value).toBe(expectedValue);
  },
);
