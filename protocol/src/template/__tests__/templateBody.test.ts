import fc from 'fast-check';
import {escapeBodyText, getTokenKeys, parseTemplateBody} from '../templateBody';

const bodyArbitrary = fc.string({
  unit: fc.constantFrom('{', '}', '{{', '}}', '\\', ' ', '\n', 'a', 'ä', '名', '-', '😀'),
});

it.each([
  ['a repeated token', '{{name}} and {{name}}', ['name']],
  ['spaces next to the braces', '{{  name }}', ['name']],
  ['an inner space', '{{my name}}', ['my name']],
  ['a non-Latin key', '{{名前}} {{नाम}}', ['名前', 'नाम']],
  ['a key in NFD', '{{iga\u030ar}}', ['igår']],
  ['escaped braces', '\\{{name}}', []],
  ['an empty token', '{{ }}', []],
  ['punctuation between the braces', '{{a.b}}', []],
])('returns the token keys of a body with %s', (_name, body, expectedKeys) => {
  expect(getTokenKeys(body)).toEqual(expectedKeys);
});

it('parses any escaped text back to that text', () => {
  fc.assert(
    fc.property(bodyArbitrary, text => {
      expect(parseTemplateBody(escapeBodyText(text))).toEqual(text ? [{kind: 'text', text}] : []);
    }),
    {seed: 1, numRuns: 2000},
  );
});

it('reports offsets that enclose exactly the token in any body', () => {
  fc.assert(
    fc.property(bodyArbitrary, bodyArbitrary, (prefix, suffix) => {
      const start = prefix.length + 1;

      const segments = parseTemplateBody(`${prefix}.{{key}}${suffix}`);

      expect(segments).toContainEqual({kind: 'token', key: 'key', start, end: start + 7});
    }),
    {seed: 1, numRuns: 2000},
  );
});
