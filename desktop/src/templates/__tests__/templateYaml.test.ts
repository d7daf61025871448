import {writeFileSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {createTestDirectory} from '../../__tests__/support/testResources';
import {readYamlFile} from '../../config/readYamlFile';
import {formatTemplateYaml, templateYamlSchema} from '../templateYaml';

const textArbitrary = fc.string({
  unit: fc.constantFrom(
    'a',
    '7',
    ' ',
    '\n',
    '\r\n',
    '\t',
    ' #',
    ': ',
    '"',
    '\\',
    '{{',
    '---',
    '😀',
  ),
  minLength: 1,
});

it('reads a formatted template with any title and body to the same draft', () => {
  const filePath = path.join(createTestDirectory(), 'template.yaml');
  const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
    const draft = {title, body, blanks: [], shareTypes: [], isAction: false};

    writeFileSync(filePath, formatTemplateYaml(draft));

    expect(readYamlFile(filePath, templateYamlSchema)).toEqual(draft);
  });

  fc.assert(property, {seed: 12, numRuns: 1000});
});
