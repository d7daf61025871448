import type {ParsedTemplateFile} from '..';
import {parseText, SNIPPET_PARSERS} from './parserSupport';

/** The expected body, the expected fields of each blank and the expected note codes. */
type Expectation = [body: string, blanks?: object[], noteCodes?: string[]];

const MANUAL_BLANK = {type: 'text', source: 'none'};
const CLIPBOARD: Expectation = ['{{clipboard}}', [{source: 'clipboard'}]];

const createToday = (dateFormat: string, dayOffset?: number) => ({
  type: 'date',
  source: 'today',
  dateFormat,
  dayOffset,
});

function summarizeFirstTemplate({templates: [template]}: ParsedTemplateFile) {
  return [template?.body, template?.blanks, template?.importNotes?.map(({code}) => code) ?? []];
}

function completeExpectation([body, blanks = [], noteCodes = []]: Expectation) {
  return [body, blanks, noteCodes];
}

it.each<[string, Expectation]>([
  ['%filltext:name=Who?% %fill:Who?%', ['{{Who}} {{Who}}', [{label: 'Who?', type: 'text'}]]],
  ['%filltext%%filltext%', ['{{text}}{{text 2}}', [{}, {}]]],
  ['%filltext:default=10:30:width=5:name=At%', ['{{At}}', [{defaultValue: '10:30'}]]],
  ['%filltop%%fillarea:name=Notes%', ['{{Notes}}', [{type: 'multiline'}]]],
  [
    '%fillpopup:name=Size:S:default=M:L%',
    ['{{Size}}', [{options: ['S', 'M', 'L'], defaultValue: 'M'}]],
  ],
  ['%fillpopup::please%', ['{{choice}}', [{options: ['please'], required: false}]]],
  [
    '%fillpart:name=PS:default=yes% PS%fillpartend%',
    ['{{PS}}', [{options: [' PS'], defaultValue: ' PS', required: false}]],
  ],
  ['%fillpart%Hi %fill:who%%fillpartend%', ['Hi {{who}}', [{}], ['sectionAlwaysIncluded']]],
  ['%clipboard', CLIPBOARD],
  ['%pasteboard', CLIPBOARD],
  [
    '%A, %e %B %Y at %1I:%M %p',
    ['{{date}} at {{time}}', [createToday('EEEE, d MMMM yyyy'), createToday('h:mm a')]],
  ],
  ['%@-1D%Y-%m-%d', ['{{date}}', [createToday('yyyy-MM-dd', -1)]]],
  ['%date:d MMM%', ['{{date}}', [createToday('d MMM')]]],
  ['%@+3h%H:%M', ['{{time}}', [MANUAL_BLANK], ['manualBlank']]],
  ['%%d is 50% off', ['%d is 50% off']],
  ['<b>%|</b>', ['<b></b>', [], ['cursorRemoved']]],
  ['100%</td>', ['100%</td>', [], ['keptAsText']]],
  ['a%key:enter%b%key:esc%', ['a\nb', [], ['keyPressAsText', 'macroRemoved']]],
  ['%snippet:sig% %snippet:other%', ['Sam {{other}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{{name}}', ['\\{{name}}']],
])('converts the TextExpander text %j', (text, expected) => {
  expect(summarizeFirstTemplate(SNIPPET_PARSERS.textExpander(text))).toMatchObject(
    completeExpectation(expected),
  );
});

it.each<[string, Expectation]>([
  [
    `{argument name="tag"} {argument name='tag'} {argument name=tag}`,
    ['{{tag}} {{tag}} {{tag}}', [MANUAL_BLANK]],
  ],
  [
    '{argument name="tone" options="warm, dry" default="dry"}',
    ['{{tone}}', [{options: ['warm', 'dry'], defaultValue: 'dry'}]],
  ],
  ['{clipboard | raw}', CLIPBOARD],
  ['{clipboard | trim | uppercase}', ['{{clipboard}}', [{source: 'clipboard'}], ['optionIgnored']]],
  ['{clipboard offset=1}', ['{{clipboard}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{date} {day +4d}', ['{{date}} {{date 2}}', [createToday('medium'), createToday('EEEE', 4)]]],
  [`{date format="d 'of' MMMM" offset="+2d -24h"}`, ['{{date}}', [createToday("d 'of' MMMM", 1)]]],
  ['{date offset="+1M"}', ['{{date}}', [{type: 'date', source: 'none'}], ['manualBlank']]],
  ['{date +7d "w"}', ['{{date}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{selection}', ['{{selection}}', [{source: 'shared'}]]],
  ['{uuid}', ['{{uuid}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{snippet name="sig"}', ['Sam']],
  ['{#if {cursor}} {date, time}', ['{#if } {date, time}', [], ['cursorRemoved']]],
  ['{{cursor}{x}}', ['\\{{x}}', [], ['cursorRemoved']]],
  [
    'C:\\{clipboard}',
    ['C:{{backslash}}{{clipboard}}', [{defaultValue: '\\'}, {source: 'clipboard'}]],
  ],
])('converts the Raycast text %j', (text, expected) => {
  expect(summarizeFirstTemplate(SNIPPET_PARSERS.raycast(text))).toMatchObject(
    completeExpectation(expected),
  );
});

it.each<[string, Expectation]>([
  ['{date:long} {time:short}', ['{{date}} {{time}}', [createToday('long'), createToday('HH:mm')]]],
  ['{date +1D:EEEE}', ['{{date}}', [createToday('EEEE', 1)]]],
  ['{isodate}', ['{{date}}', [createToday('yyyy-MM-dd')]]],
  ['{time -3h -30m}', ['{{time}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{clipboard:0}', CLIPBOARD],
  ['{clipboard:uppercase}', ['{{clipboard}}', [{source: 'clipboard'}], ['optionIgnored']]],
  ['{clipboard:1}', ['{{clipboard}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{random:a,b}', ['{{choice}}', [{options: ['a', 'b']}], ['randomAsChoice']]],
  ['{random:1..10}', ['{{random}}', [MANUAL_BLANK], ['manualBlank']]],
  ['{snippet:sig}{cursor}', ['Sam', [], ['cursorRemoved']]],
])('converts the Alfred text %j', (text, expected) => {
  expect(summarizeFirstTemplate(SNIPPET_PARSERS.alfred(text))).toMatchObject(
    completeExpectation(expected),
  );
});

it.each<[string, object, Expectation]>([
  ['clipboard', {}, CLIPBOARD],
  ['echo', {echo: 'Hi {{other}}'}, ['Hi {{other}}', [MANUAL_BLANK], ['manualBlank']]],
  ['match', {trigger: 'sig'}, ['Sam']],
  ['date', {format: '%-d of %B', offset: 86400}, ['{{date}}', [createToday("d 'of' MMMM", 1)]]],
  ['date', {format: '%H:%M', offset: 3600}, ['{{time}}', [MANUAL_BLANK], ['manualBlank']]],
  ['date', {format: '%V'}, ['{{date}}', [MANUAL_BLANK], ['manualBlank']]],
  ['date', {format: '%R', tz: 'Asia/Tokyo'}, ['{{date}}', [MANUAL_BLANK], ['manualBlank']]],
  ['choice', {values: ['a', {label: 'Bee', id: 'b'}]}, ['{{value}}', [{options: ['a', 'b']}]]],
  ['random', {choices: ['a', 'b']}, ['{{value}}', [{options: ['a', 'b']}], ['randomAsChoice']]],
  ['choice', {values: '{{files}}'}, ['{{value}}', [MANUAL_BLANK], ['manualBlank']]],
])('converts an espanso %s variable with params %j', (type, params, expected) => {
  const file = SNIPPET_PARSERS.espanso('{{ value }}', [{name: 'value', type, params}]);

  expect(summarizeFirstTemplate(file)).toMatchObject(completeExpectation(expected));
});

it('keeps escaped espanso braces and form brackets in replace as text', () => {
  expect(summarizeFirstTemplate(SNIPPET_PARSERS.espanso('\\{\\{name}} [[link]]'))).toEqual([
    '\\{{name}} [[link]]',
    [],
    [],
  ]);
});

it('converts each field of an espanso short form to a blank', () => {
  const yaml = `
global_vars: [{name: copied, type: clipboard}]
matches:
  - trigger: ":order"
    form: "[[size]] [[notes]] [[code]] [[link]]"
    form_fields:
      size: {type: list, values: "S\\nM\\n"}
      notes: {multiline: true}
      code: {default: 007}
      link: {default: "{{copied}}"}`;

  expect(parseText('a.yml', yaml).templates[0]?.blanks).toMatchObject([
    {key: 'size', type: 'choice', options: ['S', 'M']},
    {key: 'notes', type: 'multiline'},
    {key: 'code', defaultValue: '007'},
    {key: 'link', source: 'clipboard', defaultValue: undefined},
  ]);
});

it('gives equally named fields of two espanso forms separate blanks', () => {
  const file = SNIPPET_PARSERS.espanso('{{from.city}}-{{to.city}}', [
    {name: 'from', type: 'form', params: {fields: {city: {default: 'Leeds'}}}},
    {name: 'to', type: 'form'},
  ]);

  expect(summarizeFirstTemplate(file)).toMatchObject([
    '{{city}}-{{city 2}}',
    [{defaultValue: 'Leeds'}, {}],
    [],
  ]);
});
