import {createTemplate} from '@keychime/protocol';
import fc from 'fast-check';
import {findLinkedTemplate, parseAppLink} from '..';

const RUN_OPTIONS = {seed: 4, numRuns: 500};

describe('parseAppLink', () => {
  it.each([
    ['keychime://templates', {kind: 'templates'}],
    ['KEYCHIME://Templates/New/', {kind: 'templates/new'}],
    [' keychime://agenda?utm=1#top\n', {kind: 'agenda'}],
    ['keychime://pair?v=1', {kind: 'pair'}],
    ['keychime://pause/?period=nextEvent', {kind: 'pause', period: 'nextEvent'}],
    ['keychime://fill?id=a%26b', {kind: 'fill', template: {id: 'a&b'}}],
    [
      'keychime://run?name=Read+later&text=100%',
      {kind: 'run', template: {name: 'Read later'}, content: {text: '100%'}},
    ],
  ])('parses %j', (url, expectedLink) => {
    expect(parseAppLink(url)).toEqual(expectedLink);
  });

  it.each([
    'https://alarms',
    'keychime://settings',
    'keychime://alarms.example.com',
    'keychime://fill?name=+',
    'keychime://pause',
    'keychime://pause?period=week',
  ])('returns undefined for %j', url => {
    expect(parseAppLink(url)).toBeUndefined();
  });

  it('decodes any percent-encoded text unchanged', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', minLength: 1}), text => {
        expect(parseAppLink(`keychime://fill?id=a&text=${encodeURIComponent(text)}`)).toMatchObject(
          {content: {text}},
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('never lets the query change the kind of a link', () => {
    const fragment = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.constantFrom('&', '%', '#', 'id=', 'keychime://pause?period=hour'),
    );
    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        expect(['fill', undefined]).toContain(
          parseAppLink(`keychime://fill?${fragments.join('')}`)?.kind,
        );
      }),
      RUN_OPTIONS,
    );
  });
});

describe('findLinkedTemplate', () => {
  const templates = [
    ['Café', ';order'],
    ['Order', ';o'],
    ['Note', ';n1'],
    ['Note', ';n2'],
  ].map(([title, keyword]) =>
    createTemplate(
      {title, keyword, body: 'a', blanks: [], shareTypes: [], isAction: false},
      {now: 0, createId: () => keyword},
    ),
  );

  it.each([
    ['cafe', ';order'],
    [';ORDER', ';order'],
    ['order', ';o'],
    ['n2', ';n2'],
  ])('resolves the name %j to the template with the keyword %j', (name, keyword) => {
    expect(findLinkedTemplate(templates, {name}).template?.keyword).toBe(keyword);
  });

  it('returns no template for a title that two templates share', () => {
    expect(findLinkedTemplate(templates, {name: 'Note'})).toEqual({
      failureText: expect.stringContaining('More than one'),
    });
  });
});
